import type { Resume } from '@/types/resume.types';
import { buildResume, buildSkillSection } from '@test/fixtures/builders';

import { rankResumes } from './rankResumes';

const JOB = { description: 'SQL and Tableau are required. Python is a plus.' };

const buildResumeWithSkills = (skills: string[]) =>
  buildResume({ title: skills.join(' '), sections: [buildSkillSection(skills)] });
const listTitles = (resumes: Resume[]) =>
  rankResumes(resumes, JOB).map(({ resume }) => resume.title);

test('puts the best match first', () => {
  expect(listTitles([['Yoga'], ['SQL', 'Tableau'], ['SQL']].map(buildResumeWithSkills))).toEqual([
    'SQL Tableau',
    'SQL',
    'Yoga',
  ]);
});

test('breaks a tie by required keywords', () => {
  expect(listTitles([['Python'], ['SQL']].map(buildResumeWithSkills))).toEqual(['SQL', 'Python']);
});
