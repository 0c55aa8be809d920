import type { Job, JobEvent } from '@/types/job.types';

import { STAGE_LABELS } from './jobStages';

/** Each job's events, newest first. */
export type JobHistories = ReadonlyMap<string, readonly JobEvent[]>;

/** The `created` event stays last, also when a later event is corrected to an earlier date. */
function compareEvents(left: JobEvent, right: JobEvent): number {
  return (
    Number(left.type === 'created') - Number(right.type === 'created') ||
    Date.parse(right.at) - Date.parse(left.at)
  );
}

export function groupEventsByJob(events: readonly JobEvent[]): JobHistories {
  const histories = new Map<string, JobEvent[]>();
  for (const event of events) {
    const history = histories.get(event.jobId) ?? [];
    history.unshift(event);
    histories.set(event.jobId, history);
  }
  histories.forEach((history) => history.sort(compareEvents));
  return histories;
}

/** The timestamp at which `job` entered its current stage. */
export function getStageTimestamp(job: Job, history: readonly JobEvent[]): string {
  return history.find((event) => event.to === job.stage)?.at ?? job.createdAt;
}

export function describeJobEvent(event: JobEvent): { title: string; detail: string } {
  const note = event.note ?? '';
  switch (event.type) {
    case 'created':
      return {
        title: 'Job added',
        detail: note || `Saved to ${STAGE_LABELS[event.to ?? 'wishlist']}`,
      };
    case 'stageChange':
      return {
        title: event.to ? `Moved to ${STAGE_LABELS[event.to]}` : 'Moved',
        detail: note || (event.from ? `From ${STAGE_LABELS[event.from]}` : ''),
      };
    case 'note':
      return { title: 'Note added', detail: note };
    case 'followUpDone':
      return { title: 'Followed up', detail: note };
  }
}
