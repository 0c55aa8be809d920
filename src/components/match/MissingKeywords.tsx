import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/common';
import type { JobKeyword } from '@/types/keyword.types';

import { AddKeywordDialog } from './AddKeywordDialog';
import { KeywordCard } from './KeywordCard';

export interface MissingKeywordsProps {
  resumeId: string;
  jobId: string;
  keywords: readonly JobKeyword[];
}

export function MissingKeywords({ resumeId, jobId, keywords }: MissingKeywordsProps): ReactElement {
  const [selected, setSelected] = useState<JobKeyword | null>(null);

  return (
    <>
      <KeywordCard
        title="Missing"
        count={keywords.length}
        hint={
          keywords.length > 0
            ? 'Tap to add. Only add skills you truly have.'
            : 'Your resume has every keyword that counts for this job.'
        }
        keywords={keywords}
        renderChip={(keyword) => (
          <Chip
            key={keyword.term}
            label={keyword.term}
            aria-label={`Add ${keyword.term}`}
            icon="plus"
            tone={keyword.importance === 'required' ? 'red' : 'orange'}
            onPress={() => setSelected(keyword)}
          />
        )}
      />
      {selected && (
        <AddKeywordDialog
          resumeId={resumeId}
          jobId={jobId}
          keyword={selected}
          onDismiss={() => setSelected(null)}
        />
      )}
    </>
  );
}
