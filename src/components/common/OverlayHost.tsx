import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { OverlayHostProps } from './overlay.types';
import { useOverlayRegistration } from './useOverlayRegistration';

/**
 * Draws above the whole app while mounted. It is a portal and not a native modal, because iOS
 * cannot present a dialog or the share sheet while another modal is closing.
 */
export function OverlayHost({ onDismiss, children }: OverlayHostProps): ReactElement {
  const { isCovered } = useOverlayRegistration();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  // Registered once, so that the overlay opened last receives the back press first.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
