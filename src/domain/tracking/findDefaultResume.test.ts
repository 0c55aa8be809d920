import { buildJob, buildResume } from '@test/fixtures/builders';

import { findDefaultResume } from './findDefaultResume';

const original = buildResume({ updatedAt: '2027-01-01T12:00:00Z' });
const copy = buildResume({ parentId: original.id, updatedAt: '2027-01-02T12:00:00Z' });
const job = buildJob({ resumeId: copy.id });

test('skips a copy that was tailored for another job', () => {
  expect(findDefaultResume([original, copy], [job])).toBe(original);
});

test('returns a later copy that several jobs link', () => {
  expect(findDefaultResume([original, copy], [job, buildJob({ resumeId: copy.id })])).toBe(copy);
});

test('returns a tailored copy when it is the only resume', () => {
  expect(findDefaultResume([copy], [job])).toBe(copy);
});
