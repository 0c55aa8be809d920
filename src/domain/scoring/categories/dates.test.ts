import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import { buildCompleteResume, findFix, scoreResume } from '@test/fixtures/scoringFixtures';
import { produce } from 'immer';

import { listEntries } from '../collectResumeFacts';

type DateRange = [string | null, string | null];

const MONTHS: DateRange = ['2020-01', '2021-06'];
const YEARS: DateRange = ['2016', '2018'];
const REVERSED: DateRange = ['2023-03', '2022-01'];

function buildDatedResume(...ranges: DateRange[]) {
  return buildCompleteResume(
    ranges.map(([startDate, endDate]) => buildEntry({ startDate, endDate })),
  );
}

test.each<[string, DateRange[], number]>([
  ['ranges that all have months', [MONTHS, ['2021-07', 'present']], 100],
  ['ranges that all have years only', [YEARS, ['2019', 'present']], 100],
  ['a single year beside ranges with months', [MONTHS, [null, '2018']], 100],
  ['one range in the rarer format', [MONTHS, MONTHS, YEARS], 85],
  ['two ranges in the rarer format', [MONTHS, MONTHS, YEARS, YEARS, YEARS], 70],
  ['a range that mixes both formats', [['2020-06', '2020']], 85],
  ['an end before its start', [REVERSED], 85],
  ['a range that is both reversed and in the rarer format', [MONTHS, ['2018', '2016']], 85],
  ['seven reversed ranges', Array<DateRange>(7).fill(REVERSED), 0],
])('scores %s', (_, ranges, expectedScore) => {
  expect(scoreResume(buildDatedResume(...ranges)).categories.dates).toBe(expectedScore);
});

test('a resume without any date scores 0', () => {
  const sections = [buildSection('experience', [buildEntry({ startDate: null, endDate: null })])];
  expect(scoreResume(buildResume({ sections })).categories.dates).toBe(0);
});

test('a missing month is never added automatically', () => {
  const fix = findFix(buildDatedResume(MONTHS, YEARS), 'mixedDates');
  expect(fix?.detail).toBe('Add months to “2016 – 2018”, as in your other dates');
  expect(fix?.automaticEdit).toBeUndefined();
});

test('the automatic edit removes the months when most ranges have years only', () => {
  const resume = buildDatedResume(['2021-07', 'present'], YEARS, YEARS);
  const edited = produce(resume, (draft) =>
    findFix(resume, 'mixedDates')?.automaticEdit?.apply(draft),
  );
  expect(listEntries(edited.sections)[0]?.entry).toMatchObject({
    startDate: '2021',
    endDate: 'present',
  });
});
