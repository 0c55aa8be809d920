import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import {
  buildCompleteResume,
  buildFillerText,
  findFix,
  scoreResume,
} from '@test/fixtures/scoringFixtures';

function scoreLength(wordCount: number, startDate = '2022-01'): number {
  const jobs = [buildEntry({ startDate, endDate: '2025-12' })];
  const baseWordCount = scoreResume(buildCompleteResume(jobs, { summary: 'one' })).wordCount - 1;
  const summary = buildFillerText(wordCount - baseWordCount);
  return scoreResume(buildCompleteResume(jobs, { summary })).categories.length;
}

test.each([
  [200, 50],
  [399, 99],
  [400, 100],
  [900, 100],
  [901, 99],
  [1350, 50],
  [2000, 0],
])('%i words with under 10 years of experience score %i', (wordCount, expectedScore) => {
  expect(scoreLength(wordCount)).toBe(expectedScore);
});

test.each([
  [1300, 100],
  [1301, 99],
])('%i words with exactly 10 years of experience score %i', (wordCount, expectedScore) => {
  expect(scoreLength(wordCount, '2016-01')).toBe(expectedScore);
});

test('one month short of 10 years keeps the lower limit', () => {
  expect(scoreLength(1300, '2016-02')).toBeLessThan(100);
});

test('a short resume with only a degree is asked for bullets under experience', () => {
  const resume = buildResume({ sections: [buildSection('education', [buildEntry()])] });
  expect(findFix(resume, 'tooShort')?.target).toMatchObject({ sectionType: 'experience' });
});
