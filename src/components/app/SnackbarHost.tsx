import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Entrance, KeyboardStickyView, Touchable } from '@/components/common';
import { RADII, SHADOWS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

export const SNACKBAR_DURATION_MS = 5000;

/** The height of the tab bar or a one-row action bar, without the safe area. */
const BOTTOM_BAR_HEIGHT = 72;

export function SnackbarHost(): ReactElement {
  const { colors } = useVitaeTheme();
  const insets = useSafeAreaInsets();
  const snackbar = useStoreValue('snackbarStore', (state) => state.snackbar);
  const floatingButtonHeight = useStoreValue(
    'snackbarStore',
    (state) => state.floatingButtonHeight,
  );
  const bottomBarHeight = useStoreValue('snackbarStore', (state) =>
    Math.max(BOTTOM_BAR_HEIGHT, state.footerHeight),
  );
  const { dismissSnackbar } = useStoreActions('snackbarStore');

  useEffect(() => {
    if (!snackbar) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(dismissSnackbar, SNACKBAR_DURATION_MS);
    return () => clearTimeout(timer);
  }, [snackbar, dismissSnackbar]);

  function handleAction(): void {
    dismissSnackbar();
    snackbar?.action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.host,
        { bottom: insets.bottom + bottomBarHeight + floatingButtonHeight + SPACING.sm },
      ]}
    >
      <View role="status" aria-live="polite" style={styles.region}>
        {snackbar && (
          <Entrance
            key={snackbar.id}
            style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
          >
            <AppText style={[styles.message, { color: colors.inverseOnSurface }]}>
              {snackbar.message}
            </AppText>
            {snackbar.action && (
              <Touchable onPress={handleAction} style={styles.action}>
                <AppText variant="label" style={{ color: colors.inversePrimary }}>
                  {snackbar.action.label}
                </AppText>
              </Touchable>
            )}
          </Entrance>
        )}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  region: { width: '100%', maxWidth: 480 },
  snackbar: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, minWidth: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
  },
});
