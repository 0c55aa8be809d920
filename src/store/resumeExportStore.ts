import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  exportDocument,
  type ExportFormat,
  type ExportRequest,
} from '@/services/documentWriters/exportDocument';
import { getErrorMessage } from '@/utils/getErrorMessage';

import type { BaseDependencies } from './stores.types';

export type ExportStatus =
  | { state: 'idle' }
  | { state: 'running'; format: ExportFormat }
  | { state: 'failed'; format: ExportFormat; reason: string };

export interface ResumeExportState {
  status: ExportStatus;
  /** Does nothing while another export is running. */
  startExport: (request: ExportRequest) => Promise<void>;
  /** Returns to `idle`. The result of an export that is still running is ignored. */
  resetExport: () => void;
}

export type ResumeExportStore = StoreApi<ResumeExportState>;

const IDLE_STATUS: ExportStatus = { state: 'idle' };

export function createResumeExportStore({ services }: BaseDependencies): ResumeExportStore {
  return createStore<ResumeExportState>((set, get) => ({
    status: IDLE_STATUS,
    async startExport(request) {
      if (get().status.state === 'running') return;
      const { format } = request;
      const runningStatus: ExportStatus = { state: 'running', format };
      set({ status: runningStatus });
      const finalStatus = await exportDocument(services, request).then(
        () => IDLE_STATUS,
        (error: unknown): ExportStatus => ({
          state: 'failed',
          format,
          reason: getErrorMessage(error),
        }),
      );
      if (get().status === runningStatus) set({ status: finalStatus });
    },
    resetExport: () => set({ status: IDLE_STATUS }),
  }));
}
