import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_JOB_COUNT } from '@/constants/limits';
import { replaceCalendarDate, toCalendarDate } from '@/domain/dates/calendarDates';
import { getActiveRecord, listActiveRecords } from '@/domain/records/recordSets';
import {
  createJobFormValues,
  type EventFormValues,
  type JobFormValues,
} from '@/domain/tracking/jobFormSchema';
import { getJobTitle } from '@/domain/tracking/jobLabels';
import {
  changeJobStage,
  createJob,
  createJobEvent,
  linkJobResume,
  restoreTrackingFields,
} from '@/domain/tracking/jobRecords';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import type { Job, JobEvent, JobStage } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { createFollowUpSchedule } from './followUpSchedule';
import { selectJob, selectJobs, selectResume } from './recordSelectors';
import type { RecordLists } from './recordStore';
import type { BaseDependencies } from './stores.types';

type EventValues = Pick<EventFormValues, 'date' | 'note'>;

export interface JobTrackerState {
  /** The local calendar date. It advances at midnight and on return to the foreground. */
  today: string;
  /** Keeps `today` and the reminders current. Returns the function that stops it. */
  startFollowUpSchedule: () => () => void;
  /** Returns the new job's id, or null when the tracker already holds `MAX_JOB_COUNT` jobs. */
  addJob: (values: Partial<JobFormValues>) => string | null;
  updateJob: (jobId: string, changes: Partial<Omit<JobFormValues, 'stage' | 'resumeId'>>) => void;
  linkResume: (jobId: string, resumeId: string | null) => void;
  /** Replaces the sent copy with the linked resume as it is now. */
  replaceSentResume: (jobId: string) => void;
  moveJob: (jobId: string, stage: JobStage) => void;
  /** Deletes the job with its events, reports and documents. */
  deleteJob: (jobId: string) => void;
  /** Sets, snoozes or, with null, removes the follow-up. */
  setFollowUpDate: (jobId: string, date: string | null) => Promise<void>;
  /** Returns the function that undoes it, or undefined when the job has no follow-up. */
  completeFollowUp: (jobId: string) => (() => void) | undefined;
  addNote: (jobId: string, values: EventValues) => void;
  correctEvent: (eventId: string, values: EventValues) => void;
  /** Deletes history entries or saved documents, and shows `message` with an Undo action. */
  deleteWithUndo: (lists: RecordLists, message: string) => void;
}

export type JobTrackerStore = StoreApi<JobTrackerState>;

export function createJobTrackerStore(dependencies: BaseDependencies): JobTrackerStore {
  const { services, recordStore, snackbarStore } = dependencies;
  const { saveRecords, deleteRecords } = recordStore.getState();
  const { showSnackbar, dismissSnackbar } = snackbarStore.getState();
  const getJob = (jobId: string): Job | undefined => selectJob(recordStore.getState(), jobId);
  const getResume = (resumeId: Job['resumeId']): Resume | undefined =>
    selectResume(recordStore.getState(), resumeId);

  function editJob(jobId: string, applyEdit: (job: Job) => Job): void {
    const job = getJob(jobId);
    if (job) saveRecords({ jobs: [applyEdit(job)] });
  }

  function saveEvent(event: JobEvent, { date, note }: EventValues): void {
    saveRecords({ jobEvents: [{ ...event, note, at: replaceCalendarDate(event.at, date) }] });
  }

  function saveWithUndo(job: Job, changedJob: Job, event: JobEvent, message: string): () => void {
    function undoChange(): void {
      dismissSnackbar();
      editJob(job.id, (currentJob) => restoreTrackingFields(currentJob, job));
      deleteRecords({ jobEvents: [event] });
    }
    saveRecords({ jobs: [changedJob], jobEvents: [event] });
    showSnackbar(message, { label: 'Undo', onPress: undoChange });
    return undoChange;
  }

  function deleteWithUndo(lists: RecordLists, message: string): void {
    deleteRecords(lists);
    showSnackbar(message, { label: 'Undo', onPress: () => saveRecords(lists) });
  }

  return createStore<JobTrackerState>((set, get) => {
    const schedule = createFollowUpSchedule(dependencies, (today) => {
      if (today !== get().today) set({ today });
    });

    return {
      today: toCalendarDate(services.getNow()),
      startFollowUpSchedule: schedule.start,
      deleteWithUndo,
      addJob(values) {
        if (selectJobs(recordStore.getState()).length >= MAX_JOB_COUNT) return null;
        const job = createJob(createJobFormValues(values), services);
        saveRecords({
          jobs: [linkJobResume(job, getResume(job.resumeId))],
          jobEvents: [createJobEvent({ jobId: job.id, type: 'created', to: job.stage }, services)],
        });
        return job.id;
      },
      updateJob: (jobId, changes) => editJob(jobId, (job) => ({ ...job, ...changes })),
      linkResume: (jobId, resumeId) =>
        editJob(jobId, (job) => linkJobResume(job, getResume(resumeId))),
      replaceSentResume: (jobId) =>
        editJob(jobId, (job) => ({
          ...job,
          sentResume: getResume(job.resumeId) ?? job.sentResume,
        })),
      moveJob(jobId, stage) {
        const job = getJob(jobId);
        if (!job || job.stage === stage) return;
        const event = createJobEvent(
          { jobId, type: 'stageChange', from: job.stage, to: stage },
          services,
        );
        const movedJob = changeJobStage(job, stage, getResume(job.resumeId));
        saveWithUndo(job, movedJob, event, `Moved to ${STAGE_LABELS[stage]}`);
        services.device.playHaptic('drop');
      },
      deleteJob(jobId) {
        const job = getJob(jobId);
        if (!job) return;
        const { jobEvents, reports, documents } = recordStore.getState().records;
        const belongsToJob = (record: { jobId?: string | null }): boolean => record.jobId === jobId;
        const lists = {
          jobs: [job],
          jobEvents: listActiveRecords(jobEvents).filter(belongsToJob),
          reports: listActiveRecords(reports).filter(belongsToJob),
          documents: listActiveRecords(documents).filter(belongsToJob),
        };
        deleteWithUndo(lists, `Deleted “${getJobTitle(job)}”`);
      },
      async setFollowUpDate(jobId, followUpDate) {
        editJob(jobId, (job) => ({ ...job, followUpDate }));
        if (followUpDate === null) return;
        const isPermitted = await services.notifications.requestPermission().catch(() => false);
        if (isPermitted) schedule.reconcileReminders();
        else showSnackbar('Follow-up set. Notifications are off, so look for it in Jobs.');
      },
      completeFollowUp(jobId) {
        const job = getJob(jobId);
        if (!job?.followUpDate) return undefined;
        const event = createJobEvent({ jobId, type: 'followUpDone' }, services);
        return saveWithUndo(job, { ...job, followUpDate: null }, event, 'Follow-up done');
      },
      addNote: (jobId, values) =>
        saveEvent(createJobEvent({ jobId, type: 'note' }, services), values),
      correctEvent(eventId, values) {
        const event = getActiveRecord(recordStore.getState().records.jobEvents, eventId);
        if (event) saveEvent(event, values);
      },
    };
  });
}
