import type { Reminder } from '@/domain/tracking/planReminders';
import type { NotificationService } from '@/services/notifications/notifications.types';

export interface FakeNotificationService extends NotificationService {
  /** The answer that the user gives to the permission prompt. */
  isPermitted: boolean;
  permissionRequestCount: number;
  reminders: readonly Reminder[];
  tapReminder(jobId: string | null): void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const tapListeners = new Set<(jobId: string | null) => void>();
  const service: FakeNotificationService = {
    isPermitted: true,
    permissionRequestCount: 0,
    reminders: [],
    tapReminder: (jobId) => tapListeners.forEach((listener) => listener(jobId)),
    async requestPermission() {
      service.permissionRequestCount += 1;
      return service.isPermitted;
    },
    async replaceReminders(reminders) {
      service.reminders = reminders;
    },
    subscribeToReminderTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return service;
}
