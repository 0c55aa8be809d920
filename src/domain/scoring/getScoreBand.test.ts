import { getScoreBand } from './getScoreBand';

test.each([
  [75, 'strong'],
  [74, 'fair'],
  [50, 'fair'],
  [49, 'needsWork'],
])('a score of %i is %s', (score, expectedBand) => {
  expect(getScoreBand(score)).toBe(expectedBand);
});
