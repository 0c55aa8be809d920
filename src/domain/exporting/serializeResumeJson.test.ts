import { resumeSchema } from '@/types/resume.types';
import { buildEntry, buildResume, buildSection, buildSkillSection } from '@test/fixtures/builders';

import { serializeResumeJson } from './serializeResumeJson';

test('parses back to an equal resume', () => {
  const resume = buildResume({
    title: 'Diseño / 简历: v2?',
    sections: [
      buildSection('experience', [buildEntry({ bullets: ['Kept "R&D" waste <2%'] })]),
      buildSection('awards', []),
      buildSkillSection(['SQL']),
    ],
  });
  expect(resumeSchema.parse(JSON.parse(serializeResumeJson(resume)))).toEqual(resume);
});

test('omits a hidden entry', () => {
  const entries = [buildEntry({ org: 'Hidden Ltd', hidden: true })];
  const resume = buildResume({ sections: [buildSection('experience', entries)] });
  expect(serializeResumeJson(resume)).not.toContain('Hidden Ltd');
});

test('omits a hidden section and its id', () => {
  const resume = buildResume({
    sections: [buildSection('awards', [buildEntry()], { hidden: true })],
  });
  expect(JSON.parse(serializeResumeJson(resume))).toMatchObject({ sections: [], sectionOrder: [] });
});
