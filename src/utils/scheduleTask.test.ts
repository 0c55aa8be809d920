import { scheduleTask } from './scheduleTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs tasks in order and skips a cancelled one', () => {
  const completedNames: string[] = [];
  const [, cancelSecond] = ['first', 'second', 'third'].map((name) =>
    scheduleTask(() => completedNames.push(name)),
  );
  cancelSecond?.();
  jest.runAllTimers();
  expect(completedNames).toEqual(['first', 'third']);
});

test('yields to other timers after a time slice', () => {
  const completedNames: string[] = [];
  const getTime = jest.spyOn(performance, 'now').mockReturnValue(0);
  scheduleTask(() => getTime.mockReturnValue(10));
  scheduleTask(() => completedNames.push('task'));
  setTimeout(() => completedNames.push('input'));
  jest.runAllTimers();
  expect(completedNames).toEqual(['input', 'task']);
});
