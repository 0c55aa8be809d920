import { matchJob } from '@/domain/keywords/matchJob';
import type { KeywordMatch } from '@/domain/keywords/matchKeywords';
import type { JobPosting } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

export interface RankedResume {
  resume: Resume;
  match: KeywordMatch;
}

function countRequiredMatches({ matched }: KeywordMatch): number {
  return matched.filter(({ importance }) => importance === 'required').length;
}

/** Best match first. Ties go to more required keywords, then the higher score, then the newer edit. */
export function rankResumes(resumes: readonly Resume[], job: JobPosting): RankedResume[] {
  return resumes
    .map((resume) => ({ resume, match: matchJob(resume, job) }))
    .sort(
      (left, right) =>
        right.match.percentage - left.match.percentage ||
        countRequiredMatches(right.match) - countRequiredMatches(left.match) ||
        (right.resume.lastScore ?? 0) - (left.resume.lastScore ?? 0) ||
        Date.parse(right.resume.updatedAt) - Date.parse(left.resume.updatedAt),
    );
}
