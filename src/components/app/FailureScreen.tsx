import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState, type EmptyStateProps } from '@/components/common';

/** Replaces the whole app, so it needs neither the navigator nor the records. */
export function FailureScreen(props: EmptyStateProps): ReactElement {
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <EmptyState headingLevel={1} {...props} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
