import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/common';
import { useStoreActions } from '@/hooks/useStores';
import type { JobKeyword } from '@/types/keyword.types';

import { KeywordCard } from './KeywordCard';
import { KeywordDialog } from './KeywordDialog';

export interface MissingKeywordsProps {
  resumeId: string;
  jobId: string;
  keywords: readonly JobKeyword[];
}

export function MissingKeywords({ resumeId, jobId, keywords }: MissingKeywordsProps): ReactElement {
  const { addKeyword, dismissKeyword } = useStoreActions('matchStore');
  const [selected, setSelected] = useState<JobKeyword | null>(null);

  return (
    <>
      <KeywordCard
        title="Missing"
        count={keywords.length}
        hint={
          keywords.length > 0
            ? 'Tap to add. Only add skills you truly have.'
            : 'Your resume has every keyword in this posting.'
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
        <KeywordDialog
          keyword={selected}
          title={`Add “${selected.term}” to Skills?`}
          message="Only add skills you truly have"
          quoteSource="The posting says"
          quote={selected.sentence}
          confirmLabel="Add"
          onConfirm={() => {
            setSelected(null);
            addKeyword(resumeId, selected.term);
          }}
          onDismissKeyword={() => {
            setSelected(null);
            dismissKeyword(jobId, selected.term);
          }}
          onDismiss={() => setSelected(null)}
        />
      )}
    </>
  );
}
