import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { Button, EmptyState, Screen } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';

export function ImportProgress(): ReactElement {
  const { cancelImport } = useStoreActions('importStore');
  const sourceName = useStoreValue('importStore', (state) => state.sourceName);
  const progress = useStoreValue('importStore', (state) => state.progress ?? 1);
  return (
    <Screen title="Import resume" subtitle={sourceName} navigation="close">
      <EmptyState
        icon="text-box-search-outline"
        title="Reading your resume"
        message="It stays on this device."
      >
        <View style={styles.track}>
          <ProgressBar
            aria-label="Import progress"
            progress={progress}
            indeterminate={progress === 0}
            style={styles.bar}
          />
        </View>
        <Button label="Cancel" variant="text" onPress={cancelImport} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginBottom: SPACING.sm },
  bar: { height: 6, borderRadius: RADII.full },
});
