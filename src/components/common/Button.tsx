import { use, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { VitaeTheme } from '@/config/theme';
import { MAX_BAR_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { CondensedButtonContext } from './ActionBar';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const COMPACT_INSET = 6;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'filled' | 'tonal' | 'text' | 'destructive';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Drawn after the label, such as a score. */
  accessory?: ReactNode;
  /** Draws the button 36 high inside its 48 touch target. */
  isCompact?: boolean;
  isLoading?: boolean;
}

function getButtonColors(
  { colors }: VitaeTheme,
  variant: ButtonProps['variant'],
): { color: string; backgroundColor?: string } {
  if (variant === 'filled') return { color: colors.onPrimary, backgroundColor: colors.primary };
  if (variant === 'tonal')
    return { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer };
  return { color: variant === 'destructive' ? colors.error : colors.primary };
}

export function Button({
  label,
  variant = 'filled',
  icon,
  trailingIcon,
  accessory,
  isCompact,
  isLoading,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const { color, backgroundColor } = getButtonColors(useVitaeTheme(), variant);
  const isCondensed = use(CondensedButtonContext);
  const iconSize = isCompact ? 18 : 20;

  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      verticalInset={isCompact ? COMPACT_INSET : 0}
      style={[styles.target, isCondensed && styles.condensedTarget, style]}
      {...props}
    >
      <View
        style={[
          styles.shape,
          isCompact && styles.compact,
          isCondensed && styles.condensed,
          !backgroundColor && styles.textOnly,
          { backgroundColor },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator size={iconSize} color={color} aria-hidden />
        ) : (
          icon && !isCondensed && <Icon name={icon} size={iconSize} color={color} />
        )}
        <AppText
          variant="label"
          maxFontSizeMultiplier={isCondensed ? MAX_BAR_FONT_SCALE : undefined}
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={color} />}
        {accessory}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  shape: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE - 2 * COMPACT_INSET, gap: 6, paddingHorizontal: 14 },
  condensedTarget: { flexGrow: 1 },
  condensed: { paddingHorizontal: 14 },
  textOnly: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
