import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/designTokens';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { Backdrop } from './Backdrop';
import { Entrance } from './Entrance';
import { KeyboardAvoidingView } from './keyboardViews';
import type { OverlayHostProps } from './overlay.types';
import { OverlayHost } from './OverlayHost';

export interface OverlayProps extends OverlayHostProps {
  hasScrim?: boolean;
  /** Positions `children` in the area above the keyboard. */
  style?: StyleProp<ViewStyle>;
}

/** The base of sheets, dialogs and menus: a scrim that dismisses, and keyboard avoidance. */
export function Overlay({
  label,
  onDismiss,
  hasScrim = true,
  style,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useVitaeTheme();
  const insets = useSafeAreaInsets();
  return (
    <OverlayHost label={label} onDismiss={onDismiss}>
      {hasScrim && (
        <Entrance style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]} />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.content, { paddingTop: insets.top + SPACING.xl }, style]}>
          <Backdrop onPress={onDismiss} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center' },
});
