import type { ReactElement } from 'react';

import { ImproveBulletSheet } from '@/components/writer/ImproveBulletSheet';

import { useEditor, useViewValue } from '../scope/useEditor';

/** Shows the Improve sheet while the view store names a bullet for it. */
export function BulletImprover(): ReactElement | null {
  const { resumeId, updateView } = useEditor();
  const location = useViewValue((view) => view.improvedBullet);
  return (
    location && (
      <ImproveBulletSheet
        resumeId={resumeId}
        target={location}
        onDismiss={() => updateView({ improvedBullet: null })}
      />
    )
  );
}
