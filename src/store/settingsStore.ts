import { createStore, type StoreApi } from 'zustand/vanilla';

import { createNextRevision } from '@/domain/records/revisions';
import type { Revision } from '@/types/common.types';
import { SETTINGS_ID } from '@/types/records.types';
import type { Settings } from '@/types/settings.types';

import { selectSettings } from './recordSelectors';
import type { BaseDependencies } from './stores.types';

type Appearance = Pick<Settings, 'theme' | 'accent'>;

export interface SettingsState {
  /** Changes the settings that sync, and so their revision. */
  setAppearance: (changes: Partial<Appearance>) => void;
  /** Changes settings that belong to this device alone. */
  updateDeviceSettings: (
    changes: Partial<Omit<Settings, keyof Appearance | keyof Revision>>,
  ) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore({ services, recordStore }: BaseDependencies): SettingsStore {
  const getSettings = (): Settings => selectSettings(recordStore.getState());

  return createStore<SettingsState>(() => ({
    setAppearance(changes) {
      const settings = {
        ...getSettings(),
        ...changes,
        ...createNextRevision(getSettings(), services.getNow()),
      };
      recordStore.getState().writeRecords({ settings: { [SETTINGS_ID]: settings } }, 'user');
    },
    updateDeviceSettings(changes) {
      recordStore
        .getState()
        .writeRecords({ settings: { [SETTINGS_ID]: { ...getSettings(), ...changes } } }, 'derived');
    },
  }));
}
