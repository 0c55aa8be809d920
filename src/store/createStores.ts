import type { Services } from '@/services/services.types';

import { createEditorStore } from './editorStore';
import { createJobTrackerStore } from './jobTrackerStore';
import { watchLastScores } from './lastScores';
import { createOverlayStore } from './overlayStore';
import { createRecordStore } from './recordStore';
import { createResumeLibraryStore } from './resumeLibraryStore';
import { createSettingsStore } from './settingsStore';
import { createSnackbarStore } from './snackbarStore';
import type { StoreDependencies } from './stores.types';

export interface Stores extends StoreDependencies {
  jobTrackerStore: ReturnType<typeof createJobTrackerStore>;
  overlayStore: ReturnType<typeof createOverlayStore>;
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
  watchLastScores(base);

  return {
    ...dependencies,
    jobTrackerStore: createJobTrackerStore(dependencies),
    overlayStore: createOverlayStore(),
  };
}
