import { findRoleKeywords } from '@/domain/keywords/findRoleKeywords';
import { getJobKeywords } from '@/domain/keywords/matchJob';
import { matchKeywords } from '@/domain/keywords/matchKeywords';
import type { JobPosting } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import { collectResumeFacts } from './collectResumeFacts';
import { evaluateResume, findJobMatch } from './evaluateResume';
import { listFixes } from './listFixes';
import type { ScoreReport } from './scoring.types';

export function calculateAtsReport(
  resume: Resume,
  template: Template,
  job?: JobPosting | null,
  today = new Date(),
): ScoreReport {
  const match = findJobMatch(resume, job);
  const facts = collectResumeFacts(resume);
  const evaluation = evaluateResume({ resume, facts, template, today, match });
  const roleKeywords = match ? null : findRoleKeywords(resume);
  const keywordMatch = match ?? matchKeywords(resume, roleKeywords?.keywords ?? []);
  return {
    total: evaluation.total,
    categories: { ...evaluation.categories, keywords: keywordMatch.percentage },
    matched: match?.matched.map(({ term }) => term) ?? [],
    missing: match?.missing.map(({ term }) => term) ?? [],
    fixes: listFixes(evaluation, job ? getJobKeywords(job).active : []),
    jobMatch: match,
    keywordRole: roleKeywords?.role ?? null,
    wordCount: facts.wordCount,
  };
}
