import { produce } from 'immer';

import type { Resume } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';

import type { FieldTarget } from './fieldPath';
import { resolveFieldTarget } from './resolveFieldTarget';

function resolveTarget(resume: Resume, target: FieldTarget) {
  let idCount = 0;
  let resolvedTarget = target;
  const edited = produce(resume, (draft) => {
    resolvedTarget = resolveFieldTarget(draft, target, () => `new-${++idCount}`);
  });
  return { edited, resolvedTarget };
}

const EDUCATION: FieldTarget = { kind: 'sectionType', sectionType: 'education' };

test('creates an absent section with a first entry and targets its title', () => {
  expect(resolveTarget(buildResume(), EDUCATION)).toMatchObject({
    edited: { sections: [{ id: 'new-1', type: 'education', entries: [{ id: 'new-2' }] }] },
    resolvedTarget: { kind: 'entry', sectionId: 'new-1', entryId: 'new-2', field: 'title' },
  });
});

test('reuses the blank entry of an earlier request', () => {
  const { edited } = resolveTarget(buildResume(), EDUCATION);
  expect(resolveTarget(edited, EDUCATION).edited).toBe(edited);
});

test('targets a hidden section without changing it', () => {
  const section = buildSection('education', [], { hidden: true });
  const resume = buildResume({ sections: [section] });
  expect(resolveTarget(resume, EDUCATION)).toEqual({
    edited: resume,
    resolvedTarget: { kind: 'section', sectionId: section.id },
  });
});

test('creates a skills section without an entry', () => {
  const { edited } = resolveTarget(buildResume(), { kind: 'sectionType', sectionType: 'skills' });
  expect(edited.sections).toMatchObject([{ type: 'skills', entries: [] }]);
});

test('targets a new last bullet for the bullets of an entry', () => {
  const entry = buildEntry({ bullets: ['Built reports'] });
  const section = buildSection('experience', [entry]);
  const target: FieldTarget = {
    kind: 'entry',
    sectionId: section.id,
    entryId: entry.id,
    field: 'bullets',
  };
  expect(resolveTarget(buildResume({ sections: [section] }), target)).toMatchObject({
    edited: {
      sections: [{ entries: [{ bullets: [{ text: 'Built reports' }, { id: 'new-1' }] }] }],
    },
    resolvedTarget: { kind: 'bullet', bulletId: 'new-1' },
  });
});
