import { getVisibleSections, isSkillSection } from '@/domain/editing/resumeSections';
import type { Resume } from '@/types/resume.types';
import { buildResume, buildSkillSection, createTestId } from '@test/fixtures/builders';
import { DATA_ANALYST_POSTING } from '@test/fixtures/postings';

import { addKeywordToSkills } from './addKeywordToSkills';
import { extractJobKeywords } from './extractJobKeywords';
import { matchKeywords } from './matchKeywords';

const listVisibleSkills = (resume: Resume) =>
  getVisibleSections(resume)
    .filter(isSkillSection)
    .map(({ entries }) => entries.map(({ name }) => name));
const addSkill = (resume: Resume, term: string) => addKeywordToSkills(resume, term, createTestId);

test('appends to the skills section', () => {
  const resume = buildResume({ sections: [buildSkillSection(['SQL'])] });
  expect(listVisibleSkills(addSkill(resume, 'dbt'))).toEqual([['SQL', 'dbt']]);
});

test('creates the skills section when it is absent', () => {
  expect(listVisibleSkills(addSkill(buildResume(), 'dbt'))).toEqual([['dbt']]);
});

test('skips a skill that is listed in another case', () => {
  const resume = buildResume({ sections: [buildSkillSection(['sql'])] });
  expect(addSkill(resume, 'SQL')).toBe(resume);
});

test('shows a hidden skill again instead of adding it twice', () => {
  const section = { ...buildSkillSection([]), entries: [{ id: 'sql', name: 'SQL', hidden: true }] };
  expect(addSkill(buildResume({ sections: [section] }), 'SQL').sections[0]?.entries).toEqual([
    { id: 'sql', name: 'SQL', hidden: false },
  ]);
});

test('leaves a hidden section hidden', () => {
  const resume = buildResume({ sections: [{ ...buildSkillSection(['SQL']), hidden: true }] });
  expect(listVisibleSkills(addSkill(resume, 'dbt'))).toEqual([['dbt']]);
});

test('matches every keyword once it is added', () => {
  const keywords = extractJobKeywords(DATA_ANALYST_POSTING);
  const resume = keywords.reduce((edited, { term }) => addSkill(edited, term), buildResume());
  expect(matchKeywords(resume, keywords).percentage).toBe(100);
});
