import { buildEntry } from '@test/fixtures/builders';
import { SCORING_DATE } from '@test/fixtures/scoringFixtures';

import { countCoveredYears } from './countCoveredYears';

test.each<[string, [string, string | null][], number]>([
  ['January to December as one year', [['2020-01', '2020-12']], 1],
  ['a range of years by their difference', [['2014', '2018']], 4],
  ['a current job up to today', [['2020-01', 'present']], 7],
  [
    'overlapping jobs once',
    [
      ['2018-01', '2021-12'],
      ['2019-01', '2022-12'],
    ],
    5,
  ],
  [
    'no gap between jobs',
    [
      ['2010-01', '2011-12'],
      ['2020-01', '2021-12'],
    ],
    4,
  ],
  ['no time after today', [['2026-01', '2030-12']], 1],
  [
    'nothing for a reversed or open range',
    [
      ['2022-01', '2015-01'],
      ['2010-01', null],
    ],
    0,
  ],
])('counts %s', (_, ranges, expectedYears) => {
  const jobs = ranges.map(([startDate, endDate]) => buildEntry({ startDate, endDate }));
  expect(countCoveredYears(jobs, SCORING_DATE)).toBe(expectedYears);
});
