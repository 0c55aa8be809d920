import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices, useStoreActions } from '@/hooks/useStores';

/** Keeps reminders current and opens the job of a tapped one. Call it once, beside the navigator. */
export function useFollowUpSchedule(): void {
  const { notifications } = useServices();
  const { startFollowUpSchedule } = useStoreActions('jobTrackerStore');

  useEffect(() => startFollowUpSchedule(), [startFollowUpSchedule]);
  useEffect(
    () =>
      notifications.subscribeToReminderTaps((id) =>
        router.navigate(id ? { pathname: '/jobs/[id]', params: { id } } : '/jobs'),
      ),
    [notifications],
  );
}
