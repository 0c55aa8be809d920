import { buildJob, buildResume } from '@test/fixtures/builders';

import { findOriginalResume, findTailoredCopy, isExclusiveTailoredCopy } from './tailoredCopies';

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
  expect(findTailoredCopy(original, job, resumes, [job])).toBe(copy);
});

test('ignores the tailored copy of another resume', () => {
  expect(findTailoredCopy(buildResume(), job, resumes, [job])).toBeUndefined();
});

test('a copy that one job links is exclusive', () => {
  expect(isExclusiveTailoredCopy(copy, job, [job])).toBe(true);
});

test('a copy that a second job links is not exclusive', () => {
  const secondJob = { ...job, id: 'second' };
  expect(isExclusiveTailoredCopy(copy, secondJob, [job, secondJob])).toBe(false);
});

describe('a copy that is tailored from a tailored copy', () => {
  const secondCopy = buildResume({ parentId: copy.id, createdAt: copy.createdAt });
  const secondJob = buildJob({ resumeId: secondCopy.id, createdAt: job.createdAt });
  const allResumes = [...resumes, secondCopy];
  const jobs = [job, secondJob];

  test('has the first source as its original', () => {
    expect(findOriginalResume(secondCopy, allResumes, jobs)).toBe(original);
  });

  test('is found from the first source', () => {
    expect(findTailoredCopy(original, secondJob, allResumes, jobs)).toBe(secondCopy);
  });

  test('ends the search at a parentId cycle', () => {
    const cyclicCopy = { ...copy, parentId: secondCopy.id };
    expect(findOriginalResume(secondCopy, [cyclicCopy, secondCopy], jobs)).toBe(cyclicCopy);
  });
});
