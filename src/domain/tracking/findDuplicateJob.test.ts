import { buildJob } from '@test/fixtures/builders';

import { findDuplicateJob } from './findDuplicateJob';

const savedJob = buildJob({
  role: 'Senior Data Analyst',
  company: 'Müller & Finch Ltd',
  url: 'https://www.example.com/view?jk=81a2',
  description: 'Turn claims data into reports for clinic directors. '.repeat(3).trim(),
});
const EMPTY_FIELDS = { role: '', company: '', url: '', description: '' };

test.each([
  ['another spelling of the names', { role: 'Data Analyst, Sr.', company: 'muller and finch' }],
  ['the URL with tracking parameters', { url: 'example.com/view?utm_source=mail&jk=81a2' }],
  ['the same text', { description: `${savedJob.description}\n` }],
])('finds a duplicate by %s', (_reason, fields) => {
  expect(findDuplicateJob({ ...EMPTY_FIELDS, ...fields }, [savedJob])).toBe(savedJob);
});

test.each([
  ['another role at the company', { role: 'Data Engineer', company: savedJob.company }],
  ['the role at another company', { role: savedJob.role, company: 'Rowan Labs' }],
  ['another posting on the site', { url: 'https://www.example.com/view?jk=99f0' }],
])('ignores %s', (_reason, fields) => {
  expect(findDuplicateJob({ ...EMPTY_FIELDS, ...fields }, [savedJob])).toBeUndefined();
});

test('does not match on empty fields', () => {
  expect(findDuplicateJob(EMPTY_FIELDS, [buildJob(EMPTY_FIELDS)])).toBeUndefined();
});

test('does not match on a shared careers page', () => {
  const url = 'https://example.com/careers';
  expect(findDuplicateJob({ ...EMPTY_FIELDS, url }, [buildJob({ url })])).toBeUndefined();
});
