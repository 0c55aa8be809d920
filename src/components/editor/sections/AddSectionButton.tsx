import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionMenu, Button, TextPromptDialog, type IconName } from '@/components/common';
import { DEFAULT_SECTION_TITLES } from '@/data/sectionTypes';
import { addEntry } from '@/domain/editing/entryEdits';
import { findEntry } from '@/domain/editing/resumeLookup';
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
  const { resumeId, getResume, editResume } = useEditor();
  const { createId } = useServices();
  const openResumeField = useOpenResumeField();
  const sectionTypes = useResumeValue(getAddableSectionTypes);
  const [isNamingSection, setIsNamingSection] = useState(false);

  /** Opens the section's first entry or, for skills and languages, its input. */
  function handleAdd(type: SectionType, title = ''): void {
    const location = { sectionId: createId(), entryId: createId() };
    const { sectionId } = location;
    setIsNamingSection(false);
    editResume((draft) => {
      addSection(draft, sectionId, type);
      renameSection(draft, sectionId, title);
      addEntry(draft, location, createId);
    });
    openResumeField(
      resumeId,
      findEntry(getResume(), location)
        ? { kind: 'entry', ...location, field: 'title' }
        : { kind: 'section', sectionId },
    );
  }

  return (
    <View style={styles.container}>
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
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
