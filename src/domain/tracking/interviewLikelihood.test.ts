import { estimateInterviewLikelihood } from './interviewLikelihood';

test.each([
  [70, 60, 'high'],
  [69, 60, 'medium'],
  [40, 60, 'medium'],
  [39, 100, 'low'],
  [70, 59, 'medium'],
  [40, 59, 'low'],
  [0, 0, 'low'],
])('a match of %i with a total of %i is %s', (matchPercentage, atsTotal, expected) => {
  expect(estimateInterviewLikelihood(matchPercentage, atsTotal)).toBe(expected);
});
