import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetExit } from '@/components/common/SheetExit';
import { FileDropTarget } from '@/components/import/FileDropTarget';
import { useFollowUpSchedule } from '@/components/jobs/useFollowUpSchedule';
import { useLayout } from '@/hooks/useLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useStoreValue } from '@/hooks/useStores';
import { useUnloadWarning } from '@/hooks/useUnloadWarning';

import { Sidebar } from './Sidebar';
import { SnackbarHost } from './SnackbarHost';

/** The navigator, with the parts that stay on screen beside every route. */
export function AppFrame(): ReactElement {
  const { isWide } = useLayout();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const hasOpenOverlay = useStoreValue('overlayStore', (state) => state.overlayIds.length > 0);
  useFollowUpSchedule();
  useUnloadWarning(useStoreValue('recordStore', (state) => state.saveStatus === 'failed'));

  return (
    <View
      importantForAccessibility={hasOpenOverlay ? 'no-hide-descendants' : 'auto'}
      style={styles.frame}
    >
      {isWide && <Sidebar />}
      <View role="main" style={styles.content}>
        <Stack screenOptions={{ headerShown: false, animation }} />
        <SnackbarHost />
      </View>
      <SheetExit />
      <FileDropTarget />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
