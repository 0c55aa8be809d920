import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A label and a Material 3 switch in one touch target. */
export function SwitchRow({ label, isOn, onChange, leading, style }: SwitchRowProps): ReactElement {
  const { colors } = useVitaeTheme();
  const trackColors = {
    backgroundColor: isOn ? colors.primary : colors.surfaceVariant,
    borderColor: isOn ? colors.primary : colors.outline,
  };
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      style={[styles.row, style]}
    >
      {leading}
      <AppText weight="medium" style={styles.label}>
        {label}
      </AppText>
      <View style={[styles.track, trackColors]}>
        <View
          style={[
            isOn ? styles.thumbOn : styles.thumbOff,
            { backgroundColor: isOn ? colors.onPrimary : colors.outline },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.full,
  },
  thumbOn: { width: 24, height: 24, marginLeft: 22, borderRadius: RADII.full },
  thumbOff: { width: 16, height: 16, marginLeft: 6, borderRadius: RADII.full },
});
