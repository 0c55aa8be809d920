import type { Reminder } from '@/domain/tracking/planReminders';

export interface NotificationService {
  /** Prompts when the system still allows it. Resolves to whether reminders can be shown. */
  requestPermission(): Promise<boolean>;
  /**
   * Makes `reminders` the only scheduled ones. One whose `time` has passed is kept if it is still
   * pending, and is never scheduled again. Calls must not overlap.
   */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Reports a tap on a reminder, also the one that launched the app. Returns the unsubscriber. */
  subscribeToReminderTaps(listener: (jobId: string | null) => void): () => void;
}
