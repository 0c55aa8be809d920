import { getMillisecondsUntilMidnight, toCalendarDate } from '@/domain/dates/calendarDates';
import { planReminders } from '@/domain/tracking/planReminders';

import { selectJobs } from './recordSelectors';
import type { BaseDependencies } from './stores.types';

/** A timeout stalls while the device sleeps, so the date is also checked at this interval. */
const MAX_DATE_CHECK_INTERVAL_MS = 60_000;

export interface FollowUpSchedule {
  /** Makes the scheduled reminders match the stored jobs. */
  reconcileReminders: () => void;
  /** Keeps the date and the reminders current until the returned function is called. */
  start: () => () => void;
}

export function createFollowUpSchedule(
  { services, recordStore, snackbarStore }: BaseDependencies,
  setToday: (today: string) => void,
): FollowUpSchedule {
  let reconciliation = Promise.resolve();
  let dateTimer: ReturnType<typeof setTimeout> | undefined;

  async function replaceReminders(): Promise<void> {
    const state = recordStore.getState();
    if (state.loadStatus !== 'ready') return;
    try {
      const reminders = planReminders(selectJobs(state), services.getNow());
      await services.notifications.replaceReminders(reminders);
    } catch {
      snackbarStore
        .getState()
        .showSnackbar('Reminders could not be set. Check Jobs for follow-ups.');
    }
  }

  function reconcileReminders(): void {
    reconciliation = reconciliation.then(replaceReminders);
  }

  function refreshToday(): void {
    const now = services.getNow();
    setToday(toCalendarDate(now));
    clearTimeout(dateTimer);
    const delay = Math.min(getMillisecondsUntilMidnight(now), MAX_DATE_CHECK_INTERVAL_MS);
    dateTimer = setTimeout(refreshToday, delay);
  }

  function start(): () => void {
    const unsubscribeFromRecords = recordStore.subscribe((state, previousState) => {
      if (state.records.jobs !== previousState.records.jobs) reconcileReminders();
    });
    // The time zone or the notification permission may have changed in the background.
    const unsubscribeFromActivity = services.device.subscribeToActivity((activity) => {
      if (activity !== 'foreground') return;
      refreshToday();
      reconcileReminders();
    });
    refreshToday();
    reconcileReminders();
    return () => {
      clearTimeout(dateTimer);
      unsubscribeFromRecords();
      unsubscribeFromActivity();
    };
  }

  return { reconcileReminders, start };
}
