import * as Notifications from 'expo-notifications';

import type { Reminder } from '@/domain/tracking/planReminders';

import type { NotificationService } from './notifications.types';

const CHANNEL_ID = 'follow-ups';

/** Android 13 shows the permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Follow-up reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Differs whenever the time or the text differs, so that a changed reminder is rescheduled. */
function createIdentifier({ time, title, body, jobId }: Reminder): string {
  return [time, title, body, jobId].join('|');
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  const { title, body, jobId, time } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: createIdentifier(reminder),
    content: { title, body, data: jobId ? { jobId } : {} },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: time,
      channelId: CHANNEL_ID,
    },
  });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a reminder that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // A force stop on Android cancels the alarms but keeps the stored requests, so a request
  // counts as scheduled only when this process scheduled it.
  const scheduledIds = new Set<string>();

  return {
    async requestPermission() {
      await createChannel();
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted || !canAskAgain) return granted;
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    async replaceReminders(reminders) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const expectedIds = new Set(reminders.map(createIdentifier));
      for (const { identifier } of requests) {
        if (!expectedIds.has(identifier)) {
          await Notifications.cancelScheduledNotificationAsync(identifier);
        }
      }
      for (const id of scheduledIds) if (!expectedIds.has(id)) scheduledIds.delete(id);

      const unscheduled = reminders.filter(
        (reminder) => reminder.time > Date.now() && !scheduledIds.has(createIdentifier(reminder)),
      );
      if (unscheduled.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;
      await createChannel();
      for (const reminder of unscheduled) {
        await scheduleReminder(reminder);
        scheduledIds.add(createIdentifier(reminder));
      }
    },

    subscribeToReminderTaps(listener) {
      const handleResponse = (response: Notifications.NotificationResponse): void => {
        const jobId = response.notification.request.content.data?.jobId;
        Notifications.clearLastNotificationResponse();
        listener(typeof jobId === 'string' ? jobId : null);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
