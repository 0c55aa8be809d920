import { createEmptyRecordSet, indexById } from '@/domain/records/recordSets';
import { buildJob } from '@test/fixtures/builders';
import { createTestStores } from '@test/support/createTestStores';

const job = buildJob({ stage: 'applied', followUpDate: '2027-03-01' });

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 20, 23, 59, 30) }));
afterEach(() => jest.useRealTimers());

async function startSchedule() {
  const stores = await createTestStores({ jobs: [job] }, { getNow: () => new Date() });
  stores.jobTrackerStore.getState().startFollowUpSchedule();
  async function listReminderIds() {
    await jest.advanceTimersByTimeAsync(0);
    return stores.services.notifications.reminders.map((reminder) => reminder.id);
  }
  return { ...stores, listReminderIds, getToday: () => stores.jobTrackerStore.getState().today };
}

test('advances the date at local midnight and not before', async () => {
  const { getToday } = await startSchedule();
  jest.advanceTimersByTime(29_999);
  expect(getToday()).toBe('2027-02-20');
  jest.advanceTimersByTime(1);
  expect(getToday()).toBe('2027-02-21');
});

test('advances the date on return to the foreground', async () => {
  const { getToday, services } = await startSchedule();
  jest.setSystemTime(new Date(2027, 2, 3, 8));
  services.device.emitActivity('foreground');
  expect(getToday()).toBe('2027-03-03');
});

test('schedules stored follow-ups at launch without asking for permission', async () => {
  const { listReminderIds, services } = await startSchedule();
  expect(await listReminderIds()).toEqual(['follow-up-2027-03-01']);
  expect(services.notifications.permissionRequestCount).toBe(0);
});

test('cancels the reminder of a rejected job', async () => {
  const { listReminderIds, jobTrackerStore } = await startSchedule();
  jobTrackerStore.getState().moveJob(job.id, 'rejected');
  expect(await listReminderIds()).toEqual([]);
});

test('replaces the reminders after a restore', async () => {
  const { listReminderIds, recordStore } = await startSchedule();
  const jobs = indexById([buildJob({ stage: 'interview', followUpDate: '2027-04-02' })]);
  await recordStore.getState().replaceRecords({ ...createEmptyRecordSet(), jobs });
  expect(await listReminderIds()).toEqual(['follow-up-2027-04-02']);
});

test('moves a reminder whose date sync changed', async () => {
  const { listReminderIds, recordStore } = await startSchedule();
  const jobs = indexById([{ ...job, followUpDate: '2027-03-09' }]);
  recordStore.getState().writeRecords({ jobs }, 'sync');
  expect(await listReminderIds()).toEqual(['follow-up-2027-03-09']);
});

test('retries on return to the foreground after the system refuses', async () => {
  const { listReminderIds, services, jobTrackerStore } = await startSchedule();
  await listReminderIds();
  jest.spyOn(services.notifications, 'replaceReminders').mockRejectedValueOnce(new Error('Busy'));
  jobTrackerStore.getState().deleteJob(job.id);
  expect(await listReminderIds()).toHaveLength(1);
  services.device.emitActivity('foreground');
  expect(await listReminderIds()).toEqual([]);
});
