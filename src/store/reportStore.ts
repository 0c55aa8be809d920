import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getActiveRecord } from '@/domain/records/recordSets';
import { createReportRecord, type ReportSubject } from '@/domain/scoring/createReportRecord';
import type { AutomaticEdit, ScoreReport } from '@/domain/scoring/scoring.types';
import type { AtsReport } from '@/types/report.types';

import { selectResume } from './recordSelectors';
import type { StoreDependencies } from './stores.types';

export interface ReportState {
  /** Replaces the stored report of `subject`. Writes nothing when the result is unchanged. */
  saveReport: (subject: ReportSubject, report: ScoreReport) => void;
  /** Makes `edit` as one undo step and offers to undo it. */
  applyAutomaticEdit: (resumeId: string, edit: AutomaticEdit) => void;
}

export type ReportStore = StoreApi<ReportState>;

function getResult({ total, categories, matched, missing, fixes }: AtsReport): Partial<AtsReport> {
  return { total, categories, matched, missing, fixes };
}

export function createReportStore({
  services,
  recordStore,
  editorStore,
  snackbarStore,
}: StoreDependencies): ReportStore {
  return createStore<ReportState>(() => ({
    saveReport(subject, report) {
      const { records, saveRecords } = recordStore.getState();
      const record = createReportRecord(report, subject, services.getNow());
      const storedRecord = getActiveRecord(records.reports, record.id);
      if (storedRecord && isEqual(getResult(storedRecord), getResult(record))) return;
      saveRecords({ reports: [record] });
    },
    applyAutomaticEdit(resumeId, { apply, confirmation }) {
      const { editResume, undoEdit } = editorStore.getState();
      const getRevision = (): number | undefined =>
        selectResume(recordStore.getState(), resumeId)?.rev;
      editResume(resumeId, apply);
      const editedRevision = getRevision();
      const { showSnackbar } = snackbarStore.getState();
      showSnackbar(confirmation, {
        label: 'Undo',
        onPress: () => {
          // After a further edit, the latest undo step is no longer this one.
          if (getRevision() === editedRevision) undoEdit(resumeId);
          else showSnackbar('This resume has changed since. Use Undo in the editor.');
        },
      });
    },
  }));
}
