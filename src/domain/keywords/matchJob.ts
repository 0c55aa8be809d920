import type { JobPosting } from '@/types/job.types';
import type { JobKeyword } from '@/types/keyword.types';
import type { ResumeContent } from '@/types/resume.types';

import { extractJobKeywords } from './extractJobKeywords';
import { matchKeywords, type KeywordMatch } from './matchKeywords';
import { getTokenKeys } from './phraseIndex';

export interface JobKeywords {
  /** The keywords that count toward the match, best first. */
  active: JobKeyword[];
  /** The keywords that the user marked as wrong for this job. */
  dismissed: JobKeyword[];
}

/** Records are immutable, so an edited job is a new key and the old entry is collected. */
const keywordsByJob = new WeakMap<JobPosting, JobKeywords>();

/** True when the terms differ at most in capitals, plural or regional spelling. */
export function isSameTerm(left: string, right: string): boolean {
  return getTokenKeys(left).join(' ') === getTokenKeys(right).join(' ');
}

function partitionKeywords(job: JobPosting): JobKeywords {
  const isDismissed = (keyword: JobKeyword): boolean =>
    job.dismissedKeywords?.some((term) => isSameTerm(term, keyword.term)) ?? false;
  const keywords = extractJobKeywords(job.description, job);
  return {
    active: keywords.filter((keyword) => !isDismissed(keyword)),
    dismissed: keywords.filter(isDismissed),
  };
}

/** The keywords of `job`, extracted once for each `job` object. */
export function getJobKeywords(job: JobPosting): JobKeywords {
  const keywords = keywordsByJob.get(job) ?? partitionKeywords(job);
  keywordsByJob.set(job, keywords);
  return keywords;
}

/** Matches `resume` against the keywords of `job` that the user has not dismissed. */
export function matchJob(resume: ResumeContent, job: JobPosting): KeywordMatch {
  return matchKeywords(resume, getJobKeywords(job).active);
}
