import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices, useStoreActions } from '@/hooks/useStores';

/** A screen above the tabs may hold unsaved text, so the job opens on top of it. */
function openReminder(jobId: string | null): void {
  if (!jobId || !router.canDismiss()) router.navigate('/jobs');
  if (jobId) router.navigate({ pathname: '/jobs/[id]', params: { id: jobId } });
}

/** Keeps reminders current and opens the job of a tapped one. Call it once, beside the navigator. */
export function useFollowUpSchedule(): void {
  const { notifications } = useServices();
  const { startFollowUpSchedule } = useStoreActions('jobTrackerStore');

  useEffect(() => startFollowUpSchedule(), [startFollowUpSchedule]);
  useEffect(() => notifications.subscribeToReminderTaps(openReminder), [notifications]);
}
