import { listMonthWeeks } from './calendarMonth';

test.each([
  ['starts on a Monday', new Date(2027, 1, 14), 0, 28],
  ['starts on a Sunday', new Date(2027, 7, 31), 6, 31],
  ['has a leap day', new Date(2028, 1, 1), 1, 29],
])('lists every day of a month that %s', (_description, month, firstDayIndex, dayCount) => {
  const cells = listMonthWeeks(month).flat();
  expect(cells.findIndex(Boolean)).toBe(firstDayIndex);
  expect(cells.flatMap((day) => day?.getDate() ?? [])).toEqual(
    Array.from({ length: dayCount }, (_, index) => index + 1),
  );
});
