import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, RADII, SHADOWS, SPACING } from '@/constants/designTokens';
import { useStoreActions } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_HEIGHT = 56;

/** The bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.lg;

export function FloatingButton({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  const { colors } = useVitaeTheme();
  const { setFloatingButtonHeight } = useStoreActions('snackbarStore');

  useFocusEffect(
    useCallback(() => {
      setFloatingButtonHeight(BUTTON_HEIGHT + SPACING.lg);
      return () => setFloatingButtonHeight(0);
    }, [setFloatingButtonHeight]),
  );

  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: colors.primary }]}>
      <Icon name={icon} color={colors.onPrimary} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={{ color: colors.onPrimary }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    height: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: 20,
    borderRadius: RADII.panel,
    boxShadow: SHADOWS.floating,
  },
});
