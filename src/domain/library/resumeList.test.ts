import { buildResume } from '@test/fixtures/builders';

import { createCopyTitle, formatUpdatedDate, searchResumes, sortResumes } from './resumeList';

const analyst = buildResume({ title: 'Analyst', lastScore: 40, updatedAt: '2027-01-02T00:00:00Z' });
const designer = buildResume({
  title: 'Diseño gráfico',
  lastScore: 90,
  updatedAt: '2027-01-01T00:00:00Z',
});
const nurse = buildResume({ title: 'nurse', lastScore: 60, updatedAt: '2027-01-03T00:00:00Z' });

test.each([
  ['updated', [nurse, analyst, designer]],
  ['title', [analyst, designer, nurse]],
  ['score', [designer, nurse, analyst]],
])('sorts by %s', (sortOrder, expected) => {
  expect(sortResumes([designer, nurse, analyst], sortOrder)).toEqual(expected);
});

test('search ignores case, accents and word order', () => {
  expect(searchResumes([analyst, designer], 'GRAFICO diseno')).toEqual([designer]);
});

test('a copy of a copy gets the next free number', () => {
  const copy = buildResume({ title: 'Analyst (copy)' });
  expect(createCopyTitle(copy, [analyst, copy])).toBe('Analyst (copy 2)');
});

test.each([
  [new Date(2027, 0, 11, 0, 1), 'today'],
  [new Date(2027, 0, 10, 23, 59), 'yesterday'],
  [new Date(2027, 0, 4), '4 Jan'],
  [new Date(2026, 10, 12), '12 Nov 2026'],
])('formats an update at %s as "%s"', (updatedAt, expected) => {
  expect(formatUpdatedDate(updatedAt.toISOString(), new Date(2027, 0, 11, 9))).toBe(expected);
});
