import type { Services } from '@/services/services.types';

import { createAccountStore } from './accountStore';
import { createAiStore } from './aiStore';
import { createBackupStore } from './backupStore';
import { createEditorStore } from './editorStore';
import { createImportStore } from './importStore';
import { createJobTrackerStore } from './jobTrackerStore';
import { watchLastScores } from './lastScores';
import { createMatchStore } from './matchStore';
import { createOverlayStore } from './overlayStore';
import { createRecordStore } from './recordStore';
import { createReportStore } from './reportStore';
import { createResumeExportStore } from './resumeExportStore';
import { createResumeLibraryStore } from './resumeLibraryStore';
import { createSettingsStore } from './settingsStore';
import { createSnackbarStore } from './snackbarStore';
import type { StoreDependencies } from './stores.types';
import { createSyncStore } from './syncStore';
import { createWriterStore } from './writerStore';

export interface Stores extends StoreDependencies {
  accountStore: ReturnType<typeof createAccountStore>;
  aiStore: ReturnType<typeof createAiStore>;
  backupStore: ReturnType<typeof createBackupStore>;
  importStore: ReturnType<typeof createImportStore>;
  jobTrackerStore: ReturnType<typeof createJobTrackerStore>;
  matchStore: ReturnType<typeof createMatchStore>;
  overlayStore: ReturnType<typeof createOverlayStore>;
  reportStore: ReturnType<typeof createReportStore>;
  resumeExportStore: ReturnType<typeof createResumeExportStore>;
  syncStore: ReturnType<typeof createSyncStore>;
  writerStore: ReturnType<typeof createWriterStore>;
}

export function createStores(services: Services): Stores {
  const base = {
    services,
    recordStore: createRecordStore(services),
    snackbarStore: createSnackbarStore(),
  };
  const dependencies: StoreDependencies = {
    ...base,
    editorStore: createEditorStore(base),
    resumeLibraryStore: createResumeLibraryStore(base),
    settingsStore: createSettingsStore(base),
  };
  const syncStore = createSyncStore(dependencies);
  const accountStore = createAccountStore(dependencies, syncStore);
  watchLastScores(base);

  return {
    ...dependencies,
    jobTrackerStore: createJobTrackerStore(dependencies),
    backupStore: createBackupStore(dependencies, accountStore),
    reportStore: createReportStore(dependencies),
    resumeExportStore: createResumeExportStore(dependencies),
    aiStore: createAiStore(dependencies),
    writerStore: createWriterStore(dependencies),
    matchStore: createMatchStore(dependencies),
    importStore: createImportStore(dependencies),
    accountStore,
    syncStore,
    overlayStore: createOverlayStore(),
  };
}
