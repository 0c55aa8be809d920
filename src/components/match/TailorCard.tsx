import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText, Button, Card } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';
import type { TailoredCopy } from '@/store/matchStore';
import type { JobKeyword } from '@/types/keyword.types';

import { TailoredCopySheet } from './TailoredCopySheet';

export interface TailorCardProps {
  resumeId: string;
  jobId: string;
  keywords: readonly JobKeyword[];
}

export function TailorCard({ resumeId, jobId, keywords }: TailorCardProps): ReactElement {
  const { createTailoredCopy, discardTailoredCopy } = useStoreActions('matchStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const [copy, setCopy] = useState<TailoredCopy | null>(null);

  return (
    <Card title="Put your best evidence first">
      <AppText tone="neutral">
        Make a copy with the skills and bullets this job asks for at the top. Nothing is invented.
      </AppText>
      <Button
        variant="tonal"
        icon="auto-fix"
        label="Tailor for this job"
        // The button stays within reach while the sheet slides in.
        onPress={() => setCopy(copy ?? createTailoredCopy(resumeId, jobId))}
      />
      {copy && (
        <TailoredCopySheet
          copy={copy}
          keywords={keywords}
          onKeep={() => {
            setCopy(null);
            router.setParams({ id: copy.resumeId });
            showSnackbar('Showing this job’s copy');
          }}
          onDiscard={() => {
            setCopy(null);
            discardTailoredCopy(copy);
          }}
        />
      )}
    </Card>
  );
}
