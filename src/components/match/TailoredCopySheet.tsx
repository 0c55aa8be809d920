import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Notice, Sheet } from '@/components/common';
import type { TailoredCopy } from '@/store/matchStore';
import type { JobKeyword } from '@/types/keyword.types';

import { TailoringChangeList } from './TailoringChangeList';

export interface TailoredCopySheetProps {
  copy: TailoredCopy;
  keywords: readonly JobKeyword[];
  /** Also called when the sheet is dismissed. */
  onKeep: () => void;
  onDiscard: () => void;
}

export function TailoredCopySheet({
  copy,
  keywords,
  onKeep,
  onDiscard,
}: TailoredCopySheetProps): ReactElement {
  return (
    <Sheet
      title="What changed"
      onDismiss={onKeep}
      footer={
        <>
          <Button variant="text" label="Discard copy" onPress={onDiscard} />
          <Button label="Use copy" onPress={onKeep} style={styles.mainButton} />
        </>
      }
    >
      <Notice tone="green" icon="check-circle-outline">
        Saved as “{copy.title}” and linked to this job.
      </Notice>
      <AppText tone="neutral">
        {copy.changes.length > 0
          ? 'These moved up. No words were added or changed, and your original is as it was.'
          : 'Nothing needed to move. Edit the copy for this job, and your original stays as it is.'}
      </AppText>
      {copy.changes.map((change) => (
        <TailoringChangeList key={change.id} change={change} keywords={keywords} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ mainButton: { flexGrow: 1 } });
