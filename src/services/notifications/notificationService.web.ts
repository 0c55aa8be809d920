import type { Reminder } from '@/domain/tracking/planReminders';

import type { NotificationService } from './notifications.types';

/** One long timeout would overflow after 24 days and stall while the computer sleeps. */
const POLL_INTERVAL_MS = 60_000;

/** A browser cannot schedule a notification, so reminders appear only while a tab is open. */
export function createNotificationService(): NotificationService {
  const isSupported = 'Notification' in window;
  const tapListeners = new Set<(jobId: string | null) => void>();
  let pendingReminders: readonly Reminder[] = [];
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  async function showReminder({ id, title, body, jobId }: Reminder): Promise<void> {
    // Notifications with one tag replace each other, so several tabs show a reminder once.
    const options = { body, tag: id };
    try {
      new Notification(title, options).onclick = () => {
        window.focus();
        tapListeners.forEach((listener) => listener(jobId));
      };
    } catch {
      // Mobile browsers reject the constructor and notify only through a service worker.
      await (await navigator.serviceWorker.ready).showNotification(title, options);
    }
  }

  function showDueReminders(): void {
    const now = Date.now();
    const dueReminders = pendingReminders.filter((reminder) => reminder.time <= now);
    pendingReminders = pendingReminders.filter((reminder) => reminder.time > now);
    if (Notification.permission === 'granted') dueReminders.forEach(showReminder);
    if (pendingReminders.length > 0) pollTimer = setTimeout(showDueReminders, POLL_INTERVAL_MS);
  }

  return {
    async requestPermission() {
      return isSupported && (await Notification.requestPermission()) === 'granted';
    },

    async replaceReminders(reminders) {
      if (!isSupported) return;
      clearTimeout(pollTimer);
      const pendingIds = new Set(pendingReminders.map(({ id }) => id));
      pendingReminders = reminders.filter(
        ({ id, time }) => time > Date.now() || pendingIds.has(id),
      );
      showDueReminders();
    },

    subscribeToReminderTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
