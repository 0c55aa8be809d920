import type { Services } from '@/services/services.types';

import type { EditorStore } from './editorStore';
import type { RecordStore } from './recordStore';
import type { ResumeLibraryStore } from './resumeLibraryStore';
import type { SettingsStore } from './settingsStore';
import type { SnackbarStore } from './snackbarStore';

export interface BaseDependencies {
  services: Services;
  recordStore: RecordStore;
  snackbarStore: SnackbarStore;
}

/** What every feature store is created from. */
export interface StoreDependencies extends BaseDependencies {
  editorStore: EditorStore;
  resumeLibraryStore: ResumeLibraryStore;
  settingsStore: SettingsStore;
}
