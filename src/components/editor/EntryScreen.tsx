import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, IconButton, Screen } from '@/components/common';
import { findEntry, findSectionOfEntry } from '@/domain/editing/resumeLookup';
import { getSectionTitle } from '@/domain/editing/resumeSections';
import { useGoBack } from '@/hooks/useGoBack';
import { useLayout } from '@/hooks/useLayout';

import { BulletImprover } from './bullets/BulletImprover';
import { BulletToolbar } from './bullets/BulletToolbar';
import { EditorScroll } from './EditorScroll';
import { EntryFields } from './entries/EntryFields';
import { EditorProvider } from './scope/EditorProvider';
import { useEditor, useResumeValue } from './scope/useEditor';
import { useFocusRequest } from './scope/useFocusRequest';
import { UndoButtons } from './UndoButtons';

export function EntryScreen(): ReactElement {
  const { id, entryId } = useLocalSearchParams<{ id: string; entryId: string }>();
  return (
    <EditorProvider resumeId={id}>
      <EntryLayout entryId={entryId} />
    </EditorProvider>
  );
}

function EntryLayout({ entryId }: { entryId: string }): ReactElement {
  const { resumeId } = useEditor();
  const { isNarrow } = useLayout();
  const editorPath = `/resumes/${resumeId}`;
  const goBack = useGoBack(editorPath);
  const section = useResumeValue((resume) => {
    const storedSection = findSectionOfEntry(resume, entryId);
    return (
      storedSection && {
        id: storedSection.id,
        type: storedSection.type,
        title: getSectionTitle(storedSection),
        org: findEntry(resume, { sectionId: storedSection.id, entryId })?.org,
      }
    );
  });
  useFocusRequest((target) => 'entryId' in target && target.entryId === entryId);

  return (
    <Screen
      title={section?.title ?? 'Entry'}
      subtitle={section?.org}
      background="surface"
      fallbackHref={editorPath}
      actions={
        <>
          <UndoButtons />
          {isNarrow ? (
            <IconButton icon="check" label="Done" tone="primary" onPress={goBack} />
          ) : (
            <Button label="Done" variant="text" onPress={goBack} />
          )}
        </>
      }
    >
      {section ? (
        <EditorScroll>
          <EntryFields sectionType={section.type} sectionId={section.id} entryId={entryId} />
        </EditorScroll>
      ) : (
        <EmptyState
          icon="file-question-outline"
          title="Entry not found"
          message="It was deleted, or adding it was undone."
        >
          <Button label="Back to the resume" onPress={goBack} />
        </EmptyState>
      )}
      <BulletToolbar />
      <BulletImprover />
    </Screen>
  );
}
