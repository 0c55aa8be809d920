import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** With enlarged text, the segments become separate buttons that wrap. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useVitaeTheme();
  const { hasLargeText, isNarrow } = useLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, hasLargeText && styles.wrappingGroup, style]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const shapeColors = {
          borderColor: colors.outline,
          backgroundColor: isSelected ? colors.primaryContainer : undefined,
        };
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            verticalInset={SPACING.xs}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              hasLargeText || isNarrow ? styles.contentSizedTarget : styles.equalTarget,
            ]}
          >
            <View
              style={[
                styles.shape,
                index === 0 && styles.first,
                index === options.length - 1 && styles.last,
                hasLargeText && styles.separateShape,
                shapeColors,
              ]}
            >
              <AppText
                variant="chip"
                weight={isSelected ? 'semibold' : 'medium'}
                style={[styles.label, isSelected && { color: colors.onPrimaryContainer }]}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  wrappingGroup: { flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { paddingVertical: SPACING.xs, borderRadius: RADII.control },
  equalTarget: { flex: 1 },
  contentSizedTarget: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  shape: {
    flexGrow: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderLeftWidth: 0,
  },
  first: { borderLeftWidth: 1, borderTopLeftRadius: 20, borderBottomLeftRadius: 20 },
  last: { borderTopRightRadius: 20, borderBottomRightRadius: 20 },
  separateShape: { paddingHorizontal: SPACING.md, borderLeftWidth: 1, borderRadius: 20 },
  label: { textAlign: 'center' },
});
