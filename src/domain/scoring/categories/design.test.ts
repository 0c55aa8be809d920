import { buildCompleteResume, buildTemplate, scoreResume } from '@test/fixtures/scoringFixtures';

function scoreDesign(sizePt: number, singleColumn: boolean): number {
  const resume = buildCompleteResume();
  const template = buildTemplate(singleColumn);
  return scoreResume({ ...resume, style: { ...resume.style, sizePt } }, { template }).categories
    .design;
}

test('a multi-column template caps the score at 50', () => {
  expect(scoreDesign(10, false)).toBe(50);
});

test('text under 9.5 pt costs 15', () => {
  expect([scoreDesign(9, true), scoreDesign(9.5, true)]).toEqual([85, 100]);
});
