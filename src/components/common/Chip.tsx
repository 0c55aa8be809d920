import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/config/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 32;
const CHIP_INSET = (TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2;

export interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Fills the chip. Without it the chip is outlined. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Makes the chip a filter that is on or off. */
  isSelected?: boolean;
}

/** A chip 32 high inside a 48 touch target. */
export function Chip({
  label,
  tone,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...props
}: ChipProps): ReactElement {
  const { colors, tones } = useVitaeTheme();
  const toneColors = isSelected ? tones.primary : tone && tones[tone];
  const color = toneColors?.text ?? colors.onSurface;
  const leadingIcon = isSelected ? 'check' : icon;
  const shapeColors = {
    backgroundColor: toneColors?.container ?? colors.surface,
    borderColor: toneColors?.container ?? colors.outlineVariant,
  };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      verticalInset={CHIP_INSET}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.shape, shapeColors]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <AppText variant="chip" numberOfLines={2} style={[styles.label, { color }]}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Wraps chips onto as many rows as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    paddingVertical: CHIP_INSET,
    borderRadius: RADII.control,
  },
  shape: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
