import { findRoleKeywords } from '@/domain/keywords/findRoleKeywords';
import { matchKeywords } from '@/domain/keywords/matchKeywords';
import type { JobPosting } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import { calculateAtsTotal } from './calculateAtsTotal';
import { evaluateResume } from './evaluateResume';
import { listFixes } from './listFixes';
import type { ScoreReport } from './scoring.types';

export function calculateAtsReport(
  resume: Resume,
  template: Template,
  job?: JobPosting | null,
  today = new Date(),
): ScoreReport {
  const evaluation = evaluateResume(resume, template, job, today);
  const { match, facts } = evaluation.input;
  const roleKeywords = match ? null : findRoleKeywords(resume);
  const keywordMatch = match ?? matchKeywords(resume, roleKeywords?.keywords ?? []);
  return {
    total: evaluation.total,
    categories: { ...evaluation.categories, keywords: keywordMatch.percentage },
    matched: match?.matched.map(({ term }) => term) ?? [],
    missing: match?.missing.map(({ term }) => term) ?? [],
    fixes: listFixes(evaluation, (edited) => calculateAtsTotal(edited, template, job, today)),
    jobMatch: match,
    keywordRole: roleKeywords?.role ?? null,
    wordCount: facts.wordCount,
  };
}
