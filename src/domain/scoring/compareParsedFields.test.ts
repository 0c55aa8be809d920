import { buildEntry } from '@test/fixtures/builders';
import { buildCompleteResume } from '@test/fixtures/scoringFixtures';

import type { Contact } from '@/types/resume.types';

import { compareParsedFields } from './compareParsedFields';

const resume = buildCompleteResume();

test.each<[Partial<Contact>, string]>([
  [{ name: 'PRIYA RAMAN' }, 'correct'],
  [{ name: 'Priya Raman Summary' }, 'misread'],
  [{ name: '' }, 'missed'],
])('the parsed contact %j has the status %s', (contact, status) => {
  const parsed = { ...resume, contact: { ...resume.contact, ...contact } };
  expect(compareParsedFields(resume, parsed)[0]).toMatchObject({ label: 'Name', status });
});

test('a field that the resume lacks is absent', () => {
  const content = buildCompleteResume([]);
  expect(compareParsedFields(content, content)[3]).toMatchObject({
    label: 'Last job',
    status: 'absent',
  });
});

test('the last job is the latest one, whatever the order', () => {
  const jobs = [buildEntry(), buildEntry({ title: 'Lead', org: 'Acme', endDate: 'present' })];
  const content = buildCompleteResume(jobs);
  expect(compareParsedFields(content, content)[3]?.value).toBe('Lead, Acme');
});
