import { produce } from 'immer';

import { buildResume, buildSkillSection, createTestId } from '@test/fixtures/builders';

import { addSkills, groupSkills } from './skillEdits';

const section = {
  ...buildSkillSection([]),
  entries: [
    { id: 'sql', name: 'SQL' },
    { id: 'excel', name: 'Excel', hidden: true },
  ],
};

function addNames(names: string[]) {
  let duplicateNames: string[] = [];
  const edited = produce(buildResume({ sections: [section] }), (draft) => {
    duplicateNames = addSkills(
      draft,
      section.id,
      names.map((name) => ({ id: createTestId(), name })),
    );
  });
  return { entries: edited.sections[0]?.entries, duplicateNames };
}

test('appends a skill that is repeated in the input once', () => {
  expect(addNames(['Python', 'python']).entries).toMatchObject([
    { name: 'SQL' },
    { name: 'Excel' },
    { name: 'Python' },
  ]);
});

test('reports a listed skill in any case as a duplicate', () => {
  expect(addNames(['sql']).duplicateNames).toEqual(['SQL']);
});

test('shows a hidden skill that is added again', () => {
  expect(addNames(['excel']).entries?.[1]).toEqual({ id: 'excel', name: 'Excel', hidden: false });
});

test('groups skills in the order of the first skill of each group', () => {
  const groups = groupSkills([
    { id: '1', name: 'SQL', group: 'Data' },
    { id: '2', name: 'Mentoring' },
    { id: '3', name: 'dbt', group: 'Data ' },
  ]);
  expect(groups).toMatchObject([
    { name: 'Data', skills: [{ name: 'SQL' }, { name: 'dbt' }] },
    { name: '', skills: [{ name: 'Mentoring' }] },
  ]);
});
