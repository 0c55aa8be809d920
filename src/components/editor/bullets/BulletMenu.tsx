import { memo, type ReactElement } from 'react';

import { ActionMenu } from '@/components/common';
import { moveBullet } from '@/domain/editing/bulletEdits';
import { findEntry, type BulletLocation } from '@/domain/editing/resumeLookup';

import { createDeleteAction, createMoveActions } from '../menuActions';
import { useEditor, useResumeValue } from '../scope/useEditor';
import { useBulletActions } from './useBulletActions';

export const BulletMenu = memo(function BulletMenu(location: BulletLocation): ReactElement {
  const { editResume } = useEditor();
  const { removeBullet } = useBulletActions();
  const bulletIds = useResumeValue(
    (resume) => findEntry(resume, location)?.bullets.map(({ id }) => id) ?? [],
  );
  return (
    <ActionMenu
      title={`Bullet ${bulletIds.indexOf(location.bulletId) + 1}`}
      actions={[
        ...createMoveActions(bulletIds, location.bulletId, (targetId) =>
          editResume((draft) => moveBullet(draft, location, targetId)),
        ),
        createDeleteAction(() => removeBullet(location)),
      ]}
    />
  );
});
