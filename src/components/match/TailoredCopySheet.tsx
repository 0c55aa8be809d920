import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Notice, Sheet } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';
import type { TailoredCopy } from '@/store/matchStore';
import type { JobKeyword } from '@/types/keyword.types';

import { TailoringChangeList } from './TailoringChangeList';

export interface TailoredCopySheetProps {
  copy: TailoredCopy;
  keywords: readonly JobKeyword[];
  onDismiss: () => void;
}

export function TailoredCopySheet({
  copy,
  keywords,
  onDismiss,
}: TailoredCopySheetProps): ReactElement {
  const { discardTailoredCopy } = useStoreActions('matchStore');

  function discardCopy(): void {
    onDismiss();
    discardTailoredCopy(copy);
  }

  function openCopy(): void {
    onDismiss();
    router.push(`/resumes/${copy.resumeId}`);
  }

  return (
    <Sheet
      title="What changed"
      onDismiss={onDismiss}
      footer={
        <>
          <Button variant="text" label="Discard copy" onPress={discardCopy} />
          <Button label="Open copy" onPress={openCopy} style={styles.mainButton} />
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
