import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { Overlay } from './Overlay';

export interface DialogProps {
  visible?: boolean;
  title: string;
  message?: string;
  onDismiss: () => void;
  /** "Cancel" by default, or "OK" when the dialog has no `confirmLabel`. */
  dismissLabel?: string;
  confirmLabel?: string;
  onConfirm?: () => void;
  isDestructive?: boolean;
  /** Shows progress on the confirm button and blocks dismissal. */
  isBusy?: boolean;
  children?: ReactNode;
}

export function Dialog({
  visible = true,
  title,
  message,
  onDismiss,
  dismissLabel,
  confirmLabel,
  onConfirm,
  isDestructive,
  isBusy,
  children,
}: DialogProps): ReactElement | null {
  const { colors } = useVitaeTheme();
  const { isWide, hasLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  if (!visible) return null;

  return (
    <Overlay
      label={title}
      onDismiss={() => isBusy || onDismiss()}
      style={[styles.overlay, { paddingBottom: insets.bottom + SPACING.xl }]}
    >
      <Entrance
        style={[
          styles.dialog,
          (isWide || hasLargeText) && styles.wideDialog,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {/* Takes the initial focus on the web, so that Enter triggers no action by accident. */}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          style={styles.body}
        >
          <AppText variant="titleLarge" headingLevel={2} numberOfLines={4}>
            {title}
          </AppText>
          {message && <AppText tone="neutral">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant="text"
            label={dismissLabel ?? (confirmLabel ? 'Cancel' : 'OK')}
            disabled={isBusy}
            onPress={onDismiss}
          />
          {confirmLabel && (
            <Button
              variant={isDestructive ? 'destructive' : 'text'}
              label={confirmLabel}
              isLoading={isBusy}
              onPress={onConfirm}
            />
          )}
        </View>
      </Entrance>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: {
    width: '100%',
    maxWidth: 312,
    flexShrink: 1,
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  wideDialog: { maxWidth: 420 },
  body: { flexGrow: 0, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    padding: SPACING.md,
  },
});
