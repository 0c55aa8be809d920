import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { formatFieldPath, type FieldTarget } from '@/domain/editing/fieldPath';

/** Returns a function that opens the screen that edits `target` and focuses its field. */
export function useOpenResumeField(): (resumeId: string, target: FieldTarget) => void {
  const router = useRouter();
  return useCallback(
    (id, target) => {
      if (target.kind === 'template') {
        router.push({ pathname: '/resumes/[id]/templates', params: { id } });
      } else if (target.kind === 'style') {
        router.push({ pathname: '/resumes/[id]/preview', params: { id, sheet: 'style' } });
      } else {
        router.push({ pathname: '/resumes/[id]', params: { id, field: formatFieldPath(target) } });
      }
    },
    [router],
  );
}
