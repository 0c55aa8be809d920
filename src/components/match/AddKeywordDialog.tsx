import type { ReactElement } from 'react';

import { useStoreActions } from '@/hooks/useStores';
import type { JobKeyword } from '@/types/keyword.types';

import { KeywordDialog } from './KeywordDialog';

export interface AddKeywordDialogProps {
  resumeId: string;
  jobId: string;
  keyword: JobKeyword;
  onDismiss: () => void;
}

/** Asks before a missing keyword is added to the resume's skills. It is mounted while open. */
export function AddKeywordDialog({
  resumeId,
  jobId,
  keyword,
  onDismiss,
}: AddKeywordDialogProps): ReactElement {
  const { addKeyword } = useStoreActions('matchStore');
  return (
    <KeywordDialog
      jobId={jobId}
      keyword={keyword}
      title={`Add “${keyword.term}” to Skills?`}
      message="Only add skills you truly have"
      quoteSource="The posting says"
      quote={keyword.sentence}
      confirmLabel="Add"
      onConfirm={() => {
        onDismiss();
        addKeyword(resumeId, keyword.term);
      }}
      onDismiss={onDismiss}
    />
  );
}
