import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useStoreActions, useStoreValue } from '@/hooks/useStores';
import { formatCount } from '@/utils/formatCount';

import { Notice } from './Notice';

/** Reports a failed save, or records that could not be loaded. */
export function StorageNotice(): ReactElement | null {
  const hasSaveFailed = useStoreValue('recordStore', (state) => state.saveStatus === 'failed');
  const invalidRecordCount = useStoreValue('recordStore', (state) => state.invalidRecordCount);
  const { flushChanges, dismissInvalidRecords } = useStoreActions('recordStore');
  const { screenMargin } = useLayout();
  const style = [styles.notice, { marginHorizontal: screenMargin }];

  if (hasSaveFailed) {
    return (
      <Notice
        tone="red"
        action={{ label: 'Retry', onPress: () => void flushChanges() }}
        style={style}
      >
        Your latest changes aren’t saved yet. Keep the app open and free up some space.
      </Notice>
    );
  }
  if (invalidRecordCount === 0) return null;
  return (
    <Notice tone="orange" action={{ label: 'OK', onPress: dismissInvalidRecords }} style={style}>
      {formatCount(invalidRecordCount, 'saved item')} couldn’t be opened. Nothing was deleted: see
      Damaged items in Settings.
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.sm },
});
