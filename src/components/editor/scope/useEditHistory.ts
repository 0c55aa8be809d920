import { findBulletAboveRemoved } from '@/domain/editing/bulletEdits';
import { useStoreActions } from '@/hooks/useStores';

import { useBulletActions } from '../bullets/useBulletActions';
import { useEditor } from './useEditor';

interface EditHistoryActions {
  undoStep: () => void;
  redoStep: () => void;
}

/** When a step removes the active bullet, typing continues in the bullet above it. */
export function useEditHistory(): EditHistoryActions {
  const { resumeId, viewStore, getResume } = useEditor();
  const { undoEdit, redoEdit } = useStoreActions('editorStore');
  const { focusBullet } = useBulletActions();

  function applyStep(restoreSnapshot: (resumeId: string) => void): void {
    const { activeBullet } = viewStore.getState();
    const previousResume = getResume();
    restoreSnapshot(resumeId);
    const bullet =
      activeBullet && findBulletAboveRemoved(previousResume, getResume(), activeBullet);
    if (bullet) focusBullet({ ...activeBullet, bulletId: bullet.id }, bullet.text.length);
  }

  return { undoStep: () => applyStep(undoEdit), redoStep: () => applyStep(redoEdit) };
}
