import { buildEntry, buildResume, buildSkillSection } from '@test/fixtures/builders';
import { buildCompleteResume, buildResumeWithBullets } from '@test/fixtures/scoringFixtures';

import { createBlankContent } from '@/domain/editing/resumeFactories';
import type { Resume } from '@/types/resume.types';

import { calculateCompleteness } from './calculateCompleteness';

const complete = buildCompleteResume();
const undatedJob = buildEntry({ startDate: null, endDate: null, bullets: ['Led 5 audits'] });

function listFailedChecks(resume: Resume) {
  return calculateCompleteness(resume).filter(({ passed }) => !passed);
}

function removeSection(type: string): Resume {
  return { ...complete, sections: complete.sections.filter((section) => section.type !== type) };
}

test('a complete resume passes every check', () => {
  expect(calculateCompleteness(complete).filter(({ passed }) => passed)).toHaveLength(10);
});

test('a blank resume fails every check', () => {
  const blank = buildResume({ ...createBlankContent([], () => 'id'), title: '' });
  expect(listFailedChecks(blank)).toHaveLength(10);
});

test.each<[string, Resume]>([
  ['Resume title', { ...complete, title: ' ' }],
  ['Name', { ...complete, contact: { ...complete.contact, name: '' } }],
  ['Email', { ...complete, contact: { ...complete.contact, email: 'priya@' } }],
  ['Phone number', { ...complete, contact: { ...complete.contact, phone: '555' } }],
  ['Summary', { ...complete, summary: '' }],
  ['Education', removeSection('education')],
  [
    'At least 5 skills',
    {
      ...complete,
      sections: [...removeSection('skills').sections, buildSkillSection(['A', 'B', 'C', 'D'])],
    },
  ],
  ['Dates on every entry', buildCompleteResume([undatedJob])],
  ['A bullet with a number', buildResumeWithBullets(['Joined in 2021'])],
])('fails only the check "%s"', (label, resume) => {
  expect(listFailedChecks(resume)).toMatchObject([{ label }]);
});

test('a hidden job is no experience', () => {
  const resume = buildCompleteResume([buildEntry({ hidden: true })]);
  expect(listFailedChecks(resume).map(({ label }) => label)).toContain('Work experience');
});

test('the date check targets the first entry without dates', () => {
  expect(listFailedChecks(buildCompleteResume([buildEntry(), undatedJob]))).toMatchObject([
    { target: { kind: 'entry', entryId: undatedJob.id, field: 'startDate' } },
  ]);
});
