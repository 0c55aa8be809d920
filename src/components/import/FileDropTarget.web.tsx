import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { useStores } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useResumeImport } from './useResumeImport';

const DRAG_EVENT_TYPES = ['dragover', 'dragleave', 'drop'] as const;

/** Imports a file that is dropped anywhere on the page, and covers the page while one is dragged. */
export function FileDropTarget(): ReactElement | null {
  const { importStore, snackbarStore } = useStores();
  const { importResume } = useResumeImport();
  const { colors } = useVitaeTheme();
  const [isDragging, setIsDragging] = useState(false);

  function importDroppedFiles([file, secondFile]: File[]): void {
    const { showSnackbar } = snackbarStore.getState();
    if (secondFile) showSnackbar('Drop one file at a time');
    else if (importStore.getState().review?.hasChanges)
      showSnackbar('Confirm or cancel your open import first');
    else if (file)
      importResume({ name: file.name, size: file.size, uri: URL.createObjectURL(file) });
  }

  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser leaves the app and opens the file.
    event.preventDefault();
    setIsDragging(
      event.type === 'dragover' || (event.type === 'dragleave' && event.relatedTarget !== null),
    );
    if (event.type === 'drop') importDroppedFiles([...event.dataTransfer.files]);
  });

  useEffect(() => {
    const listener = (event: DragEvent): void => handleDragEvent(event);
    DRAG_EVENT_TYPES.forEach((type) => window.addEventListener(type, listener));
    return () => DRAG_EVENT_TYPES.forEach((type) => window.removeEventListener(type, listener));
  }, []);

  if (!isDragging) return null;
  return (
    <View
      role="status"
      style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.background }]}
    >
      <View
        style={[
          styles.frame,
          { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
        ]}
      >
        <Icon name="tray-arrow-down" size={56} tone="primary" />
        <AppText variant="headline">Drop to import</AppText>
        <AppText variant="bodyLarge">PDF, Word, text or JSON</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { padding: SPACING.xl, pointerEvents: 'none', zIndex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.sheet,
  },
});
