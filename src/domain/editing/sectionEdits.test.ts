import { produce } from 'immer';

import type { Resume } from '@/types/resume.types';
import { buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import { getOrderedSections, getSectionTitle } from './resumeSections';
import {
  addSection,
  deleteSection,
  getAddableSectionTypes,
  moveSection,
  renameSection,
} from './sectionEdits';

const experience = buildSection('experience', [], { title: 'Career' });
const education = buildSection('education', []);
const skills = buildSkillSection([]);
const resume = buildResume({ sections: [experience, education, skills] });

function listTitles(edited: Resume): string[] {
  return getOrderedSections(edited).map(getSectionTitle);
}

test('adds a section last, also when sectionOrder omits other sections', () => {
  const edited = produce({ ...resume, sectionOrder: [] as string[] }, (draft) =>
    addSection(draft, 'new', 'awards'),
  );
  expect(listTitles(edited)).toEqual(['Career', 'Education', 'Skills', 'Awards']);
});

test('moves a section to the index of its target', () => {
  const edited = produce(resume, (draft) => moveSection(draft, experience.id, skills.id));
  expect(listTitles(edited)).toEqual(['Education', 'Skills', 'Career']);
});

test('moves a section when sectionOrder names types', () => {
  const edited = produce(
    { ...resume, sectionOrder: ['skills', 'education', 'experience'] },
    (draft) => moveSection(draft, education.id, skills.id),
  );
  expect(listTitles(edited)).toEqual(['Education', 'Skills', 'Career']);
});

test('changes nothing when a section is dropped at its own index', () => {
  expect(produce(resume, (draft) => moveSection(draft, skills.id, skills.id))).toBe(resume);
});

test('restores the default heading for a blank title', () => {
  const edited = produce(resume, (draft) => renameSection(draft, experience.id, ' '));
  expect(listTitles(edited)[0]).toBe('Experience');
});

test('removes a deleted section from sectionOrder', () => {
  const edited = produce(resume, (draft) => deleteSection(draft, education.id));
  expect(edited.sectionOrder).toEqual([experience.id, skills.id]);
});

test('offers the absent section types, and custom sections without limit', () => {
  const edited = produce(resume, (draft) => addSection(draft, 'new', 'custom'));
  expect(getAddableSectionTypes(edited)).toEqual([
    'projects',
    'certifications',
    'awards',
    'volunteering',
    'publications',
    'languages',
    'custom',
  ]);
});
