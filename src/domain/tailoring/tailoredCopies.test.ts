import { buildJob, buildResume } from '@test/fixtures/builders';

import { findOriginalResume, findTailoredCopy } from './tailoredCopies';

const original = buildResume();
const copy = buildResume({ parentId: original.id, createdAt: '2026-03-02T00:00:00.000Z' });
const job = buildJob({ resumeId: copy.id, createdAt: '2026-03-01T00:00:00.000Z' });
const resumes = [original, copy];

test('finds the source of a tailored copy', () => {
  expect(findOriginalResume(copy, resumes, [job])).toBe(original);
});

test('treats a duplicate that is older than its job as an original', () => {
  const laterJob = { ...job, createdAt: '2026-03-03T00:00:00.000Z' };
  expect(findOriginalResume(copy, resumes, [laterJob])).toBe(copy);
});

test('treats a copy whose source is deleted as an original', () => {
  expect(findOriginalResume(copy, [copy], [job])).toBe(copy);
});

test('finds the tailored copy that a job links', () => {
  expect(findTailoredCopy(original, job, resumes)).toBe(copy);
});

test('ignores the tailored copy of another resume', () => {
  expect(findTailoredCopy(buildResume(), job, resumes)).toBeUndefined();
});
