import { buildResume } from '@test/fixtures/builders';
import {
  buildCompleteResume,
  buildFillerText,
  buildResumeWithBullets,
  findFix,
  scoreResume,
} from '@test/fixtures/scoringFixtures';

function scoreBullets(bullets: string[]): number {
  return scoreResume(buildResumeWithBullets(bullets)).categories.language;
}

test('each weak phrase costs 15', () => {
  expect(scoreBullets(['Responsible for payroll', 'Helped with audits'])).toBe(70);
});

test('each stuffed term costs 10', () => {
  expect(scoreBullets(['kafka redis '.repeat(7)])).toBe(80);
});

test('stuffing costs at most 30', () => {
  expect(scoreBullets(['kafka redis spark flink hive '.repeat(7)])).toBe(70);
});

test.each([
  [0, 0],
  [25, 50],
  [50, 100],
])('%i words of prose cap the score at %i', (wordCount, expectedScore) => {
  const resume = buildResume({ summary: buildFillerText(wordCount) });
  expect(scoreResume(resume).categories.language).toBe(expectedScore);
});

test('the automatic rewrite shows the text that it will write', () => {
  const resume = buildResumeWithBullets(['Responsible for training 12 analysts']);
  expect(findFix(resume, 'rewritableWeakPhrases')?.locations).toMatchObject([
    { text: 'Responsible for training 12 analysts', replacement: 'Trained 12 analysts' },
  ]);
});

test('a weak phrase in the summary has no automatic rewrite', () => {
  const resume = buildCompleteResume(undefined, { summary: 'Responsible for training analysts' });
  expect(findFix(resume, 'weakPhrases')).toMatchObject({ target: { kind: 'summary' } });
});

test('the manual and the automatic weak phrase fixes have distinct messages', () => {
  const resume = {
    ...buildResumeWithBullets(['Responsible for training 12 analysts']),
    summary: 'Responsible for training analysts',
  };
  expect(findFix(resume, 'weakPhrases')?.message).toBe('Reword 1 other weak phrase');
});
