import { trimBulletText } from './normalizeBulletText';

test.each([
  ['•5 launches.', '5 launches'],
  ['- 5 launches', '5 launches'],
  ['-Led a team', 'Led a team'],
  ['-5% churn', '-5% churn'],
  ['-$2M in annual costs', '-$2M in annual costs'],
])('trims "%s" to "%s"', (text, expected) => {
  expect(trimBulletText(text)).toBe(expected);
});
