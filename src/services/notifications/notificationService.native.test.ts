import * as Notifications from 'expo-notifications';

import type { Reminder } from '@/domain/tracking/planReminders';

import { createNotificationService } from './notificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mockModule = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const scheduledRequests = new Map<string, Notifications.NotificationRequestInput>();

const reminder: Reminder = {
  id: 'follow-up-2027-03-01',
  time: new Date(2027, 2, 1, 9).getTime(),
  title: 'Follow up today',
  body: 'Data Analyst at Larkspur Health',
  jobId: 'job-1',
};

function buildResponse(data: object): object {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: reminder.time - 60_000 });
  scheduledRequests.clear();
  mockModule.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  mockModule.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...scheduledRequests.values(),
  ]);
  mockModule.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.set(request.identifier, request),
  );
  mockModule.cancelScheduledNotificationAsync.mockImplementation(async (identifier) =>
    scheduledRequests.delete(identifier),
  );
});
afterEach(() => jest.useRealTimers());

test('creates the Android channel before the permission prompt', async () => {
  mockModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  mockModule.requestPermissionsAsync.mockImplementation(async () => ({
    granted: mockModule.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  await expect(createNotificationService().requestPermission()).resolves.toBe(true);
});

test('does not prompt after a permanent denial', async () => {
  mockModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await expect(createNotificationService().requestPermission()).resolves.toBe(false);
  expect(mockModule.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('schedules a reminder with a date trigger on the channel', async () => {
  await createNotificationService().replaceReminders([reminder]);
  expect([...scheduledRequests.values()]).toMatchObject([
    {
      content: { title: reminder.title, body: reminder.body, data: { jobId: 'job-1' } },
      trigger: { type: 'date', date: reminder.time, channelId: 'follow-ups' },
    },
  ]);
});

test('does not reschedule an unchanged reminder', async () => {
  const service = createNotificationService();
  await service.replaceReminders([reminder]);
  await service.replaceReminders([reminder]);
  expect(mockModule.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('reschedules after a relaunch, since a force stop cancels the alarms', async () => {
  await createNotificationService().replaceReminders([reminder]);
  await createNotificationService().replaceReminders([reminder]);
  expect(mockModule.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  expect(scheduledRequests.size).toBe(1);
});

test('neither cancels nor reschedules a delayed reminder after a relaunch', async () => {
  await createNotificationService().replaceReminders([reminder]);
  jest.setSystemTime(reminder.time + 60_000);
  await createNotificationService().replaceReminders([reminder]);
  expect(mockModule.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(scheduledRequests.size).toBe(1);
});

test('reschedules a cancelled reminder that is planned again', async () => {
  const service = createNotificationService();
  for (const reminders of [[reminder], [], [reminder]]) await service.replaceReminders(reminders);
  expect(scheduledRequests.size).toBe(1);
});

test('replaces a reminder whose time changed', async () => {
  const service = createNotificationService();
  const time = reminder.time + 3_600_000;
  await service.replaceReminders([reminder]);
  await service.replaceReminders([{ ...reminder, time }]);
  expect([...scheduledRequests.values()]).toMatchObject([{ trigger: { date: time } }]);
});

test('cancels a reminder that is no longer planned', async () => {
  const service = createNotificationService();
  await service.replaceReminders([reminder]);
  await service.replaceReminders([]);
  expect(scheduledRequests.size).toBe(0);
});

test('schedules nothing without permission', async () => {
  mockModule.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await createNotificationService().replaceReminders([reminder]);
  expect(scheduledRequests.size).toBe(0);
});

test('reports and clears the tap that launched the app', () => {
  mockModule.getLastNotificationResponse.mockReturnValue(buildResponse({ jobId: 'job-1' }));
  const listener = jest.fn();
  createNotificationService().subscribeToReminderTaps(listener);
  expect(listener.mock.calls).toEqual([['job-1']]);
  expect(mockModule.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports null for a tap on a reminder of several jobs', () => {
  const listener = jest.fn();
  createNotificationService().subscribeToReminderTaps(listener);
  mockModule.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse({}));
  expect(listener.mock.calls).toEqual([[null]]);
});
