import { useState, type ReactElement } from 'react';

import { ActionMenu, Button, TextPromptDialog, type IconName } from '@/components/common';
import { DEFAULT_SECTION_TITLES } from '@/data/sectionTypes';
import { addSection, getAddableSectionTypes, renameSection } from '@/domain/editing/sectionEdits';
import { useOpenResumeField } from '@/hooks/useOpenResumeField';
import { useServices } from '@/hooks/useStores';
import type { SectionType } from '@/types/resume.types';

import { useEditor, useResumeValue } from '../scope/useEditor';

const SECTION_ICONS: Record<SectionType, IconName> = {
  experience: 'briefcase-outline',
  education: 'school-outline',
  projects: 'hammer-wrench',
  certifications: 'certificate-outline',
  awards: 'trophy-outline',
  volunteering: 'hand-heart-outline',
  publications: 'book-open-outline',
  skills: 'star-outline',
  languages: 'translate',
  custom: 'shape-plus-outline',
};

export function AddSectionButton(): ReactElement {
  const { resumeId, editResume } = useEditor();
  const { createId } = useServices();
  const openResumeField = useOpenResumeField();
  const sectionTypes = useResumeValue(getAddableSectionTypes);
  const [isNamingSection, setIsNamingSection] = useState(false);

  function handleAdd(type: SectionType, title = ''): void {
    const sectionId = createId();
    setIsNamingSection(false);
    editResume((draft) => {
      addSection(draft, sectionId, type);
      renameSection(draft, sectionId, title);
    });
    openResumeField(resumeId, { kind: 'section', sectionId });
  }

  return (
    <>
      <ActionMenu
        title="Add a section"
        actions={sectionTypes.map((type) => ({
          label: type === 'custom' ? 'Custom section' : DEFAULT_SECTION_TITLES[type],
          icon: SECTION_ICONS[type],
          onPress: () => (type === 'custom' ? setIsNamingSection(true) : handleAdd(type)),
        }))}
        renderAnchor={(openMenu) => (
          <Button label="Add section" variant="text" icon="plus" onPress={openMenu} />
        )}
      />
      {isNamingSection && (
        <TextPromptDialog
          title="Custom section"
          fieldLabel="Heading"
          confirmLabel="Add"
          requiredMessage="Give it a heading, such as Interests"
          onConfirm={(title) => handleAdd('custom', title)}
          onDismiss={() => setIsNamingSection(false)}
        />
      )}
    </>
  );
}
