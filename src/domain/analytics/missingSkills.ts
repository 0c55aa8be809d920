import { matchJob } from '@/domain/keywords/matchJob';
import { createMatchCache } from '@/domain/tracking/createMatchCache';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

const MAX_SKILL_COUNT = 8;

export interface MissingSkill {
  term: string;
  jobCount: number;
}

const missingTermsCache = createMatchCache<string[]>();

/** Cached, so that a return to Analytics matches only the jobs and resumes that changed. */
export function listMissingTerms(job: Job, resume: Resume): string[] {
  return missingTermsCache.storeValue(job, resume, () =>
    matchJob(resume, job).missing.map((keyword) => keyword.term),
  );
}

/** The eight terms that occur in the most of `termLists`, which has one list per job. */
export function rankMissingSkills(termLists: readonly (readonly string[])[]): MissingSkill[] {
  const skillsByKey = new Map<string, MissingSkill>();
  for (const term of termLists.flat()) {
    const skill = skillsByKey.get(term.toLowerCase()) ?? { term, jobCount: 0 };
    skill.jobCount += 1;
    skillsByKey.set(term.toLowerCase(), skill);
  }
  return [...skillsByKey.values()]
    .sort((left, right) => right.jobCount - left.jobCount)
    .slice(0, MAX_SKILL_COUNT);
}
