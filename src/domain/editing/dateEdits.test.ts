import { produce } from 'immer';

import { entrySchema, type Entry } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import {
  applyDateRangeDraft,
  findDateError,
  getDateText,
  setDateText,
  type DateField,
} from './dateEdits';
import { findEntry } from './resumeLookup';

/** Types `text` one character at a time into an entry dated Jan 2022 to Mar 2023, then blurs. */
function typeDate(field: DateField, text: string): Entry {
  const entry = buildEntry();
  const section = buildSection('experience', [entry]);
  const location = { sectionId: section.id, entryId: entry.id };
  const edited = produce(buildResume({ sections: [section] }), (draft) => {
    for (let length = 0; length <= text.length; length++) {
      setDateText(draft, location, field, text.slice(0, length));
    }
    applyDateRangeDraft(draft, location, field);
  });
  return entrySchema.parse(findEntry(edited, location));
}

test.each([
  ['March 2024', '2024-03'],
  ['3/2024', '2024-03'],
  ['2024', '2024'],
  ['Expected June 2027', '2027-06'],
  ['2027 (expected)', '2027'],
  ['now', 'present'],
  ['', null],
])('stores the end date "%s" as %s, with no draft left', (text, expectedDate) => {
  const { endDate, dateDrafts } = typeDate('endDate', text);
  expect({ endDate, dateDrafts }).toEqual({ endDate: expectedDate, dateDrafts: undefined });
});

test.each([
  ['startDate', 'Jun 2025 - Sep 2025', '2025-06', '2025-09'],
  ['startDate', 'june to sept 2025', '2025-06', '2025-09'],
  ['startDate', '2021-now', '2021', 'present'],
  ['endDate', '2019–2023', '2019', '2023'],
] as const)('a range in %s, "%s", sets both dates', (field, text, startDate, endDate) => {
  const entry = typeDate(field, text);
  expect([entry.startDate, entry.endDate, entry.dateDrafts]).toEqual([
    startDate,
    endDate,
    undefined,
  ]);
});

test.each([
  ['startDate', 'Feb 2021 -', '2021-02', '2023-03'],
  ['startDate', 'from 2021 –', '2021', '2023-03'],
  ['startDate', 'Feb 2021 - ', '2021-02', '2023-03'],
  ['startDate', '(2021-)', '2021', '2023-03'],
  ['endDate', 'Jun 2024 -', '2022-01', '2024-06'],
] as const)(
  'an incomplete range in %s, "%s", keeps the other date',
  (field, text, startDate, endDate) => {
    const entry = typeDate(field, text);
    expect([entry.startDate, entry.endDate, entry.dateDrafts]).toEqual([
      startDate,
      endDate,
      undefined,
    ]);
  },
);

test('keeps a range that is followed by other text as a draft', () => {
  expect(typeDate('startDate', '2019 - 2020 and 2022')).toMatchObject({
    endDate: '2023-03',
    dateDrafts: { startDate: '2019 - 2020 and 2022' },
  });
});

test('keeps text that is not a date', () => {
  expect(getDateText(typeDate('endDate', 'Mrach 2024'), 'endDate')).toBe('Mrach 2024');
});

test('does not keep the date that a prefix of invalid text spelled', () => {
  expect(typeDate('endDate', '2024-13').endDate).toBeNull();
});

test('reports text that is not a date', () => {
  expect(findDateError(typeDate('endDate', 'soon'), 'endDate')).toBe(
    'Write it like Mar 2023, 2023 or Present',
  );
});

test('refuses Present as a start date', () => {
  expect(findDateError(typeDate('startDate', 'Present'), 'startDate')).toBe(
    'Write it like Mar 2023 or 2023',
  );
});

test('reports an end date before the start date', () => {
  expect(findDateError(typeDate('endDate', 'Dec 2021'), 'endDate')).toBe(
    'This is before the start',
  );
});

test('accepts the year of the start date as the end date', () => {
  expect(findDateError(typeDate('endDate', '2022'), 'endDate')).toBeUndefined();
});
