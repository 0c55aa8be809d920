import { deleteBullet, insertBullets, setBulletText } from '@/domain/editing/bulletEdits';
import { formatFieldPath } from '@/domain/editing/fieldPath';
import { findItemIndex } from '@/domain/editing/listEdits';
import {
  findBullet,
  findEntry,
  type BulletLocation,
  type EntryLocation,
} from '@/domain/editing/resumeLookup';
import { splitBulletText } from '@/domain/editing/splitBulletText';
import { useServices } from '@/hooks/useStores';

import { useEditor } from '../scope/useEditor';
import { useUndoableDelete } from '../scope/useUndoableDelete';

interface BulletActions {
  focusBullet: (location: BulletLocation, caretIndex: number) => void;
  /** Adds a blank bullet after `previousId`, or last without it, and focuses it. */
  addBullet: (location: EntryLocation, previousId?: string) => void;
  /** Stores the text of a bullet's input. Line breaks in `text` make further bullets. */
  changeBulletText: (location: BulletLocation, text: string) => void;
  /** Deletes a bullet and, when it is blank, continues typing in the one above. */
  removeBullet: (location: BulletLocation) => void;
}

export function formatBulletPath(location: BulletLocation): string {
  return formatFieldPath({ kind: 'bullet', ...location });
}

export function useBulletActions(): BulletActions {
  const { getResume, editResume, updateView } = useEditor();
  const { createId } = useServices();
  const deleteWithUndo = useUndoableDelete();

  function focusBullet(location: BulletLocation, caretIndex: number): void {
    updateView({
      activeBullet: location,
      fieldRequest: { path: formatBulletPath(location), caretIndex },
    });
  }

  return {
    focusBullet,

    addBullet(location, previousId) {
      const bulletId = createId();
      editResume((draft) =>
        insertBullets(draft, location, [{ id: bulletId, text: '' }], previousId),
      );
      focusBullet({ ...location, bulletId }, 0);
    },

    changeBulletText(location, text) {
      const previousText = findBullet(getResume(), location)?.text ?? '';
      const {
        texts: [firstText = '', ...otherTexts],
        caretIndex,
      } = splitBulletText(previousText, text);
      const newBullets = otherTexts.map((otherText) => ({ id: createId(), text: otherText }));
      const lastBullet = newBullets[newBullets.length - 1];
      editResume(
        (draft) => {
          setBulletText(draft, location, firstText);
          if (lastBullet) insertBullets(draft, location, newBullets, location.bulletId);
        },
        { undoGroup: lastBullet ? undefined : formatBulletPath(location) },
      );
      if (lastBullet) focusBullet({ ...location, bulletId: lastBullet.id }, caretIndex);
    },

    removeBullet(location) {
      const bullets = findEntry(getResume(), location)?.bullets ?? [];
      const index = findItemIndex(bullets, location.bulletId);
      const previousBullet = bullets[index - 1];
      updateView({ activeBullet: null });
      if (bullets[index]?.text.trim()) {
        deleteWithUndo('Bullet deleted', (draft) => deleteBullet(draft, location));
        return;
      }
      editResume((draft) => deleteBullet(draft, location));
      if (previousBullet)
        focusBullet({ ...location, bulletId: previousBullet.id }, previousBullet.text.length);
    },
  };
}
