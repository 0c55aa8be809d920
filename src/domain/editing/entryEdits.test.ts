import { produce } from 'immer';

import { buildEntry, buildResume, buildSection, createTestId } from '@test/fixtures/builders';

import { addEntry, duplicateEntry, moveEntry, setEntryText } from './entryEdits';
import { findDetailSection, findEntry } from './resumeLookup';

const degree = buildEntry({ title: 'BSc', extra: { grade: '3.8' }, bullets: ['Wrote a thesis'] });
const diploma = buildEntry({ title: 'Diploma' });
const section = buildSection('education', [degree, diploma]);
const resume = buildResume({ sections: [section] });
const location = { sectionId: section.id, entryId: degree.id };

test.each([
  ['experience', ['']],
  ['education', []],
] as const)('a new %s entry starts with the bullets %j', (type, expectedTexts) => {
  const emptySection = buildSection(type, []);
  const newLocation = { sectionId: emptySection.id, entryId: 'new' };
  const edited = produce(buildResume({ sections: [emptySection] }), (draft) =>
    addEntry(draft, newLocation, createTestId),
  );
  expect(findEntry(edited, newLocation)?.bullets.map(({ text }) => text)).toEqual(expectedTexts);
});

test('inserts a duplicate after its source', () => {
  const edited = produce(resume, (draft) => duplicateEntry(draft, location, createTestId));
  expect(findDetailSection(edited, section.id)?.entries.map(({ title }) => title)).toEqual([
    'BSc',
    'BSc',
    'Diploma',
  ]);
});

test('gives a duplicate and its bullets new ids', () => {
  const newIds = ['entry-copy', 'bullet-copy'];
  const edited = produce(resume, (draft) =>
    duplicateEntry(draft, location, () => newIds.shift() ?? ''),
  );
  expect(findDetailSection(edited, section.id)?.entries[1]).toEqual({
    ...degree,
    id: 'entry-copy',
    bullets: [{ id: 'bullet-copy', text: 'Wrote a thesis' }],
  });
});

test('removes an extra field that is emptied', () => {
  const edited = produce(resume, (draft) => setEntryText(draft, location, 'grade', ''));
  expect(findEntry(edited, location)?.extra).toEqual({});
});

test('changes nothing when the target of a move was deleted', () => {
  expect(produce(resume, (draft) => moveEntry(draft, location, 'deleted'))).toBe(resume);
});
