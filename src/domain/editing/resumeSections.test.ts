import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import { getOrderedSections, getSectionTitle, getVisibleSections } from './resumeSections';

const experience = buildSection('experience', [buildEntry()]);
const skills = buildSkillSection(['SQL']);

test('orders sections by id', () => {
  expect(
    getOrderedSections({
      sections: [experience, skills],
      sectionOrder: [skills.id, experience.id],
    }),
  ).toEqual([skills, experience]);
});

test('orders sections by type', () => {
  expect(
    getOrderedSections({ sections: [experience, skills], sectionOrder: ['skills', 'experience'] }),
  ).toEqual([skills, experience]);
});

test('puts a section that sectionOrder omits last', () => {
  expect(getOrderedSections({ sections: [experience, skills], sectionOrder: [skills.id] })).toEqual(
    [skills, experience],
  );
});

test('omits a hidden section', () => {
  expect(
    getVisibleSections(buildResume({ sections: [{ ...experience, hidden: true }, skills] })),
  ).toEqual([skills]);
});

test('omits a section whose entries are all hidden or blank', () => {
  const entries = [
    buildEntry({ hidden: true }),
    buildEntry({ title: '', org: ' ', bullets: [''] }),
  ];
  expect(
    getVisibleSections(buildResume({ sections: [buildSection('experience', entries)] })),
  ).toEqual([]);
});

test('uses the default heading when the title is blank', () => {
  expect(getSectionTitle({ type: 'experience', title: ' ' })).toBe('Experience');
});
