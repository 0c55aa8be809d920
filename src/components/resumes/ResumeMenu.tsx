import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ActionMenu, Dialog, TextPromptDialog, type MenuAction } from '@/components/common';
import { ResumeExportSheet } from '@/components/export/ResumeExportSheet';
import { getResumeTitle } from '@/domain/library/resumeList';
import { useStoreActions } from '@/hooks/useStores';
import { RESUME_LIMIT_MESSAGE } from '@/store/resumeLibraryStore';
import type { Resume } from '@/types/resume.types';

export function ResumeMenu({ resume }: { resume: Resume }): ReactElement {
  const { duplicateResume, deleteResume } = useStoreActions('resumeLibraryStore');
  const { editResume } = useStoreActions('editorStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const [openDialog, setOpenDialog] = useState<'rename' | 'export' | 'delete' | 'limit'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const title = getResumeTitle(resume);

  function handleDuplicate(): void {
    const copyId = duplicateResume(resume);
    if (copyId === null) setOpenDialog('limit');
    else
      showSnackbar('Resume duplicated', {
        label: 'Open',
        onPress: () => router.push(`/resumes/${copyId}`),
      });
  }

  function handleRename(newTitle: string): void {
    closeDialog();
    editResume(resume.id, (draft) => {
      draft.title = newTitle;
    });
  }

  function handleDelete(): void {
    closeDialog();
    deleteResume(resume.id);
  }

  const actions: MenuAction[] = [
    {
      label: 'ATS report',
      icon: 'speedometer',
      onPress: () => router.push(`/resumes/${resume.id}/report`),
    },
    { label: 'Duplicate', icon: 'content-copy', onPress: handleDuplicate },
    { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenDialog('rename') },
    { label: 'Export', icon: 'export-variant', onPress: () => setOpenDialog('export') },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOpenDialog('delete'),
    },
  ];

  return (
    <>
      <ActionMenu title={title} actions={actions} />
      {openDialog === 'rename' && (
        <TextPromptDialog
          title="Rename resume"
          fieldLabel="Title"
          initialValue={resume.title}
          requiredMessage="Enter a title."
          onConfirm={handleRename}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'export' && (
        <ResumeExportSheet resumeId={resume.id} visible onDismiss={closeDialog} />
      )}
      {openDialog === 'delete' && (
        <Dialog
          title={`Delete “${title}”?`}
          message="Jobs you applied to keep the copy you sent."
          confirmLabel="Delete"
          isDestructive
          onConfirm={handleDelete}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'limit' && (
        <Dialog title="No room for a copy" message={RESUME_LIMIT_MESSAGE} onDismiss={closeDialog} />
      )}
    </>
  );
}
