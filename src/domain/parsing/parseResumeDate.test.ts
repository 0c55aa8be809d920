import fc from 'fast-check';

import { formatDateRange, formatResumeDate } from '@/domain/dates/resumeDates';

import { findDateRange } from './findDateRange';
import { parseResumeDate } from './parseResumeDate';

test.each([
  ['Mar 2023', '2023-03'],
  ['MARCH, 2023', '2023-03'],
  ['Sept. 2023', '2023-09'],
  ['03/2023', '2023-03'],
  ['3.2023', '2023-03'],
  ['2023-03-15', '2023-03'],
  ['15/03/2023', '2023-03'],
  ['15 March 2023', '2023-03'],
  ['Mar ’23', '2023-03'],
  ['Mar-98', '1998-03'],
  ['marzo de 2023', '2023-03'],
  ['2023', '2023'],
  ['Summer 2023', '2023'],
  ['03/04/2023', '2023'],
  [' Now ', 'present'],
  ['till date', 'present'],
  ['13/2023', null],
  ['2023-13', null],
  ['202', null],
  ['March', null],
  ['', null],
])('parses %j as %j', (text, expected) => {
  expect(parseResumeDate(text)).toBe(expected);
});

test.each([
  ['Chef, 2014 – 2018', '2014', '2018'],
  ['2019–21', '2019', '2021'],
  ['Jan – Mar 2020', '2020-01', '2020-03'],
  ['Nov – Feb 2020', '2019-11', '2020-02'],
  ['06/19 to 08/21', '2019-06', '2021-08'],
  ['2020-01 - 2021-02', '2020-01', '2021-02'],
  ['since May 2016', '2016-05', 'present'],
  ['2022 –', '2022', 'present'],
  ['Expected graduation: June 2028', null, '2028-06'],
  ['(Aug 2019—Current)', '2019-08', 'present'],
])('finds the dates of %j', (text, startDate, endDate) => {
  expect(findDateRange(text)).toMatchObject({ startDate, endDate });
});

test.each(['Office 2019 Specialist', 'Saved $2000', '(555) 010-2019'])(
  'finds no date in %j',
  (text) => {
    expect(findDateRange(text)).toBeNull();
  },
);

const dateArbitrary = fc
  .tuple(fc.integer({ min: 1950, max: 2049 }), fc.integer({ min: 0, max: 12 }))
  .map(([year, month]) => (month ? `${year}-${String(month).padStart(2, '0')}` : String(year)));

test('parses every date that the app formats', () => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      expect(parseResumeDate(formatResumeDate(date))).toBe(date);
    }),
    { seed: 1 },
  );
});

test('finds every date range that the app formats', () => {
  fc.assert(
    fc.property(dateArbitrary, dateArbitrary, (startDate, endDate) => {
      fc.pre(startDate !== endDate);
      expect(findDateRange(`Acme | ${formatDateRange({ startDate, endDate })}`)).toMatchObject({
        startDate,
        endDate,
      });
    }),
    { seed: 1 },
  );
});
