import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/designTokens';
import { ACCENT_PRESETS, BRAND_COLORS } from '@/constants/palettes';

import { Icon } from './Icon';
import { ROUND_TARGET_SHAPE } from './shapes';
import { Touchable } from './Touchable';

export interface AccentPickerProps {
  value: string;
  onChange: (accent: string) => void;
  /** Which of a preset's two colours is drawn. `onChange` always receives the light one. */
  shade?: 'light' | 'dark';
  style?: StyleProp<ViewStyle>;
}

export function AccentPicker({
  value,
  onChange,
  shade = 'light',
  style,
}: AccentPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Accent colour" style={[styles.group, style]}>
      {ACCENT_PRESETS.map((preset) => {
        const isSelected = preset.light === value.toUpperCase();
        return (
          <Touchable
            key={preset.name}
            role="radio"
            aria-label={preset.name}
            aria-checked={isSelected}
            onPress={() => onChange(preset.light)}
            style={ROUND_TARGET_SHAPE}
          >
            <View style={[styles.ring, isSelected && { borderColor: preset[shade] }]}>
              <View style={[styles.swatch, { backgroundColor: preset[shade] }]}>
                {isSelected && (
                  <Icon
                    name="check"
                    size={18}
                    color={shade === 'light' ? BRAND_COLORS.paper : BRAND_COLORS.ink}
                  />
                )}
              </View>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -6 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.full },
  swatch: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
});
