import { router } from 'expo-router';

import { useStores } from '@/hooks/useStores';
import type { PickedFile } from '@/services/files/files.types';

const IMPORT_PATH = '/resumes/import';

export interface ResumeImport {
  /** Opens the system picker, then the import screen. Does nothing when the picker is cancelled. */
  pickAndImportResume: () => Promise<void>;
  importResume: (file: PickedFile) => void;
}

export function useResumeImport(): ResumeImport {
  const { services, importStore, snackbarStore } = useStores();

  function importResume(file: PickedFile): void {
    void importStore.getState().importFile(file);
    router.navigate(IMPORT_PATH);
  }

  async function pickAndImportResume(): Promise<void> {
    try {
      const file = await services.filePicker.pickFile();
      if (file) importResume(file);
    } catch {
      snackbarStore.getState().showSnackbar('That file couldn’t be opened. Try again.');
    }
  }

  return { pickAndImportResume, importResume };
}
