import type { Job } from '@/types/job.types';

import { createJobFormValues, getOpenableUrl, jobFormSchema } from './jobFormSchema';

function listErrors(fields: Partial<Job>): string[] {
  const { error } = jobFormSchema.safeParse(createJobFormValues(fields));
  return error?.issues.map((issue) => issue.message) ?? [];
}

test('accepts a description of 20,000 characters with no role or company', () => {
  expect(listErrors({ description: 'a'.repeat(20_000) })).toEqual([]);
});

test('says how many characters to remove from a longer description', () => {
  expect(listErrors({ description: 'a'.repeat(21_250) })).toEqual([
    'Too long: the limit is 20,000 characters. Remove 1,250 to save it.',
  ]);
});

test('refuses an empty form', () => {
  expect(listErrors({ role: ' ' })).toEqual(['Paste the posting, or enter a role or a company.']);
});

test.each([
  ['example.com/jobs/1', 'https://example.com/jobs/1'],
  ['http://example.com:8080?id=1', 'http://example.com:8080?id=1'],
  ['javascript:alert(document.title)', null],
  ['file:///notes.txt', null],
  ['ask Jo', null],
])('opens "%s" as %s', (url, expected) => {
  expect(getOpenableUrl(url)).toBe(expected);
});
