import { buildEntry } from '@test/fixtures/builders';

import { countBulletHints, findBulletHint } from './findBulletHint';

test.each([
  ['Responsible for weekly dashboards', 'weakPhrase'],
  ['Weekly dashboards for 14 stores', 'noActionVerb'],
  ['Built weekly dashboards', 'noNumber'],
  ['Built weekly dashboards for 14 stores', undefined],
  [' ', undefined],
])('gives the work bullet "%s" the hint %s', (text, expectedKind) => {
  expect(findBulletHint(text, 'experience')?.kind).toBe(expectedKind);
});

test('asks for no verb or number outside work sections', () => {
  expect(findBulletHint('Thesis on survey sampling', 'education')).toBeUndefined();
});

test('accepts a bullet of 500 characters', () => {
  expect(findBulletHint('a'.repeat(500), 'education')).toBeUndefined();
});

test('states by how much a bullet exceeds the limit', () => {
  expect(findBulletHint('a'.repeat(501), 'education')?.title).toBe(
    '1 character over the limit of 500.',
  );
});

test('counts the bullets that have a hint', () => {
  const entry = buildEntry({
    bullets: ['Helped with audits', 'Cut costs by 12%', 'Built reports', ''],
  });
  expect(countBulletHints(entry, 'experience')).toBe(2);
});
