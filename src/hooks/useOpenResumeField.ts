import { router } from 'expo-router';
import { useCallback } from 'react';

import type { FieldTarget } from '@/domain/editing/fieldPath';
import { resolveFieldTarget } from '@/domain/editing/resolveFieldTarget';

import { useLayout } from './useLayout';
import { useServices, useStoreActions } from './useStores';

/** Returns a function that opens the screen that edits `target` and focuses its field. */
export function useOpenResumeField(): (resumeId: string, target: FieldTarget) => void {
  const { isWide } = useLayout();
  const { createId } = useServices();
  const { editResume, setFocusRequest } = useStoreActions('editorStore');

  return useCallback(
    (resumeId, requestedTarget) => {
      const editorPath = `/resumes/${resumeId}` as const;
      if (requestedTarget.kind === 'template') return router.push(`${editorPath}/templates`);
      if (requestedTarget.kind === 'style') return router.push(`${editorPath}/preview?sheet=style`);

      let target: FieldTarget = requestedTarget;
      editResume(resumeId, (draft) => {
        target = resolveFieldTarget(draft, requestedTarget, createId);
      });
      setFocusRequest({ resumeId, target });
      router.navigate(
        'entryId' in target && !isWide ? `${editorPath}/entries/${target.entryId}` : editorPath,
      );
    },
    [createId, editResume, isWide, setFocusRequest],
  );
}
