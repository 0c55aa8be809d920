import { useStoreActions } from '@/hooks/useStores';
import type { ResumeStyle } from '@/types/resume.types';

/** Returns a function that changes the resume's style in one undo step. */
export function useStyleEditor(resumeId: string): (changes: Partial<ResumeStyle>) => void {
  const { editResume } = useStoreActions('editorStore');
  return (changes) => editResume(resumeId, (draft) => Object.assign(draft.style, changes));
}
