import { groupEventsByJob, type JobHistories } from '@/domain/tracking/jobHistory';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import { buildResume } from '@test/fixtures/builders';
import { buildTrackedJob, listTrackedRecords, type TrackedJob } from '@test/fixtures/sampleJobs';

import { calculateFunnel } from './calculateFunnel';
import { calculateResumeOutcomes } from './calculateResumeOutcomes';
import { countWeeklyApplications } from './countWeeklyApplications';
import { groupResumeOutcomes } from './groupResumeOutcomes';

const resume = buildResume();

function createInput(...trackedJobs: TrackedJob[]): [Job[], JobHistories] {
  const { jobs, jobEvents } = listTrackedRecords(trackedJobs);
  return [jobs, groupEventsByJob(jobEvents)];
}

describe('calculateFunnel', () => {
  test.each([
    [['wishlist'], { applied: 0, interview: 0, offer: 0 }],
    [['wishlist', 'rejected'], { applied: 1, interview: 0, offer: 0 }],
    [['applied', 'interview', 'rejected'], { applied: 1, interview: 1, offer: 0 }],
    [['applied', 'interview', 'applied', 'interview'], { applied: 1, interview: 1, offer: 0 }],
    [['applied', 'offer'], { applied: 1, interview: 1, offer: 1 }],
  ] as const)('counts the furthest stage of %j', (stages, expected) => {
    expect(calculateFunnel(...createInput(buildTrackedJob([...stages])))).toEqual({
      wishlist: 1,
      ...expected,
    });
  });

  test('counts the current stage of a job with no events', () => {
    expect(calculateFunnel([buildTrackedJob(['interview']).job], new Map()).interview).toBe(1);
  });
});

describe('calculateResumeOutcomes', () => {
  test('counts a rejection after an interview as an interview', () => {
    const input = createInput(
      buildTrackedJob(['applied', 'interview', 'rejected'], { resumeId: resume.id }),
      buildTrackedJob(['applied'], { resumeId: resume.id }),
      buildTrackedJob(['wishlist'], { resumeId: resume.id }),
    );
    expect(calculateResumeOutcomes([resume], ...input)).toEqual([
      { resume, isDeleted: false, applicationCount: 2, interviewCount: 1 },
    ]);
  });

  test('credits the sent resume, not the one linked later', () => {
    const laterResume = buildResume();
    const input = createInput(
      buildTrackedJob(['applied'], { resumeId: laterResume.id, sentResume: resume }),
    );
    expect(calculateResumeOutcomes([laterResume, resume], ...input)).toMatchObject([
      { resume, applicationCount: 1 },
      { resume: laterResume, applicationCount: 0 },
    ]);
  });

  test('keeps the rate of a deleted resume', () => {
    const input = createInput(buildTrackedJob(['interview'], { sentResume: resume }));
    expect(calculateResumeOutcomes([], ...input)).toEqual([
      { resume, isDeleted: true, applicationCount: 1, interviewCount: 1 },
    ]);
  });
});

describe('groupResumeOutcomes', () => {
  const copy = buildResume({ parentId: resume.id });
  const sendResume = (sentResume: Resume): TrackedJob =>
    buildTrackedJob(['applied'], { sentResume });

  /** The resume ids of each group, the source first. */
  function listGroupIds(resumes: Resume[], ...trackedJobs: TrackedJob[]): string[][] {
    const [jobs, histories] = createInput(...trackedJobs);
    return groupResumeOutcomes(calculateResumeOutcomes(resumes, jobs, histories), jobs).map(
      ({ source, copies }) => [source, ...copies].map((outcome) => outcome.resume.id),
    );
  }

  test('groups a copy of a tailored copy under the first source', () => {
    const secondCopy = buildResume({ parentId: copy.id });
    expect(
      listGroupIds([copy, secondCopy, resume], sendResume(copy), sendResume(secondCopy)),
    ).toEqual([[resume.id, copy.id, secondCopy.id]]);
  });

  test('groups a deleted copy that was sent', () => {
    expect(listGroupIds([resume], sendResume(copy))).toEqual([[resume.id, copy.id]]);
  });

  test('does not group a copy that was sent for several jobs', () => {
    expect(listGroupIds([resume, copy], sendResume(copy), sendResume(copy))).toEqual([
      [copy.id],
      [resume.id],
    ]);
  });

  test('does not group a copy whose source is deleted', () => {
    expect(listGroupIds([copy], sendResume(copy))).toEqual([[copy.id]]);
  });

  test('ranks an unsent source by the interviews of its copies', () => {
    const otherResume = buildResume();
    const interviewJob = buildTrackedJob(['interview'], { sentResume: copy });
    expect(listGroupIds([otherResume, resume], sendResume(otherResume), interviewJob)).toEqual([
      [resume.id, copy.id],
      [otherResume.id],
    ]);
  });

  test('lists each resume of a parentId cycle once', () => {
    const cyclicResume = { ...resume, parentId: copy.id };
    expect(listGroupIds([], sendResume(cyclicResume), sendResume(copy))).toEqual([
      [resume.id],
      [copy.id],
    ]);
  });
});

describe('countWeeklyApplications', () => {
  const MONDAY = new Date(2027, 0, 11, 0, 0);
  const PREVIOUS_SUNDAY = new Date(2027, 0, 10, 23, 59);

  function listLastTwoWeeks(...trackedJobs: TrackedJob[]): number[] {
    return countWeeklyApplications(...createInput(...trackedJobs), '2027-01-13')
      .slice(-2)
      .map((week) => week.applicationCount);
  }

  test('starts a week on Monday at local midnight', () => {
    const jobs = [PREVIOUS_SUNDAY, MONDAY].map((time) =>
      buildTrackedJob(['wishlist', 'applied'], {}, time),
    );
    expect(listLastTwoWeeks(...jobs)).toEqual([1, 1]);
  });

  test('counts a job once, in the week of its application', () => {
    expect(listLastTwoWeeks(buildTrackedJob(['applied', 'interview'], {}, MONDAY))).toEqual([1, 0]);
  });
});
