import { useThrottledRecords } from '@/hooks/useThrottledRecords';
import { selectResume } from '@/store/recordSelectors';
import type { Resume } from '@/types/resume.types';

/** Like `useResume`, but renders only after a keystroke has painted its own field. */
export function useThrottledResume(resumeId: string): Resume | undefined {
  return useThrottledRecords((state) => selectResume(state, resumeId));
}
