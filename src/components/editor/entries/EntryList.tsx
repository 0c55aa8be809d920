import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { ENTRY_FORMS } from '@/data/entryForms';
import { addEntry, moveEntry } from '@/domain/editing/entryEdits';
import { findSection, type EntryLocation } from '@/domain/editing/resumeLookup';
import { useLayout } from '@/hooks/useLayout';
import { useOpenResumeField } from '@/hooks/useOpenResumeField';
import { useServices } from '@/hooks/useStores';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { DetailSectionType } from '@/types/resume.types';

import { useEditor, useResumeValue, useViewValue } from '../scope/useEditor';
import { SortableList } from '../sorting/SortableList';
import { EntryFields } from './EntryFields';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  sectionId: string;
  sectionType: DetailSectionType;
}

export function EntryList({ sectionId, sectionType }: EntryListProps): ReactElement {
  const { resumeId, editResume } = useEditor();
  const { createId } = useServices();
  const openResumeField = useOpenResumeField();
  const entryIds = useResumeValue(
    (resume) => findSection(resume, sectionId)?.entries.map(({ id }) => id) ?? [],
  );

  function handleAdd(): void {
    const location = { sectionId, entryId: createId() };
    editResume((draft) => addEntry(draft, location, createId));
    openResumeField(resumeId, { kind: 'entry', ...location, field: 'title' });
  }

  return (
    <View style={styles.list}>
      <SortableList
        ids={entryIds}
        gap={SPACING.xs}
        renderItem={(entryId) => (
          <EntryItem sectionId={sectionId} entryId={entryId} sectionType={sectionType} />
        )}
        onMove={(entryId, targetId) =>
          editResume((draft) => moveEntry(draft, { sectionId, entryId }, targetId))
        }
      />
      <Button
        label={ENTRY_FORMS[sectionType].addLabel}
        variant="text"
        icon="plus"
        style={styles.addButton}
        onPress={handleAdd}
      />
    </View>
  );
}

const EntryItem = memo(function EntryItem({
  sectionType,
  ...location
}: EntryListProps & EntryLocation): ReactElement {
  const { colors } = useVitaeTheme();
  const { isWide } = useLayout();
  const isOpen = useViewValue(({ openEntryId }) => isWide && openEntryId === location.entryId);
  return (
    <View style={[styles.item, { backgroundColor: colors.surface }]}>
      <EntryRow location={location} sectionType={sectionType} isOpen={isOpen} />
      {isOpen && (
        <View style={styles.fields}>
          <EntryFields sectionType={sectionType} {...location} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.sm },
  item: { borderRadius: RADII.control },
  fields: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  addButton: { alignSelf: 'flex-start' },
});
