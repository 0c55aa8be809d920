import type { ReactElement } from 'react';

import { SPACING } from '@/constants/designTokens';
import { getOrderedSections } from '@/domain/editing/resumeSections';
import { moveSection } from '@/domain/editing/sectionEdits';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { useEditor, useResumeValue } from '../scope/useEditor';
import { SortableList } from '../sorting/SortableList';
import { SectionCard } from './SectionCard';

export function SectionList(): ReactElement {
  const { editResume } = useEditor();
  const isMotionReduced = useReducedMotion();
  const sectionIds = useResumeValue((resume) => getOrderedSections(resume).map(({ id }) => id));
  return (
    <SortableList
      ids={sectionIds}
      gap={SPACING.sm}
      isResizeAnimated={!isMotionReduced}
      renderItem={(sectionId) => <SectionCard sectionId={sectionId} />}
      onMove={(sectionId, targetId) =>
        editResume((draft) => moveSection(draft, sectionId, targetId))
      }
    />
  );
}
