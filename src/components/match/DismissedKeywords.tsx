import type { ReactElement } from 'react';

import { Chip } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';
import type { JobKeyword } from '@/types/keyword.types';

import { KeywordCard } from './KeywordCard';

export interface DismissedKeywordsProps {
  jobId: string;
  keywords: readonly JobKeyword[];
}

export function DismissedKeywords({ jobId, keywords }: DismissedKeywordsProps): ReactElement {
  const { restoreKeyword } = useStoreActions('matchStore');
  return (
    <KeywordCard
      title="Dismissed"
      count={keywords.length}
      hint="Not counted for this job. Tap to restore."
      keywords={keywords}
      renderChip={({ term }) => (
        <Chip
          key={term}
          label={term}
          aria-label={`Restore ${term}`}
          icon="restore"
          onPress={() => restoreKeyword(jobId, term)}
        />
      )}
    />
  );
}
