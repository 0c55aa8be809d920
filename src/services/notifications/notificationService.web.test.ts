import { createNotificationService } from './notificationService.web';

const DAY_MS = 24 * 60 * 60 * 1000;
const reminder = {
  id: 'follow-up',
  time: 40 * DAY_MS,
  title: 'Follow up today',
  body: 'Data Analyst',
  jobId: 'job-1',
};

const notificationConstructor = Object.assign(jest.fn(), { permission: 'granted' });

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  notificationConstructor.mockClear();
  Object.assign(globalThis, {
    Notification: notificationConstructor,
    window: { Notification: notificationConstructor, focus: jest.fn() },
  });
});
afterEach(() => jest.useRealTimers());

function advanceToTime(time: number) {
  jest.setSystemTime(time - 60_000);
  jest.advanceTimersByTime(60_000);
}

test('shows a reminder once, at its time', async () => {
  await createNotificationService().replaceReminders([reminder]);
  advanceToTime(reminder.time - 1);
  expect(notificationConstructor).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(notificationConstructor.mock.calls).toEqual([
    [reminder.title, { body: reminder.body, tag: reminder.id }],
  ]);
});

test('shows a delayed reminder once when it is planned again', async () => {
  const service = createNotificationService();
  await service.replaceReminders([reminder]);
  jest.setSystemTime(reminder.time + 1);
  await service.replaceReminders([reminder]);
  await service.replaceReminders([reminder]);
  expect(notificationConstructor).toHaveBeenCalledTimes(1);
});

test('does not show a replaced reminder', async () => {
  const service = createNotificationService();
  await service.replaceReminders([reminder]);
  await service.replaceReminders([]);
  advanceToTime(reminder.time);
  expect(notificationConstructor).not.toHaveBeenCalled();
});

test('reports a click with the id of the job', async () => {
  const service = createNotificationService();
  const listener = jest.fn();
  service.subscribeToReminderTaps(listener);
  await service.replaceReminders([reminder]);
  advanceToTime(reminder.time);
  notificationConstructor.mock.instances[0].onclick();
  expect(listener.mock.calls).toEqual([['job-1']]);
});

test('refuses permission in a browser without notifications', async () => {
  Object.assign(globalThis, { window: {} });
  await expect(createNotificationService().requestPermission()).resolves.toBe(false);
});
