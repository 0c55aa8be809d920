import type { FieldTarget } from '@/domain/editing/fieldPath';
import type { KeywordMatch } from '@/domain/keywords/matchKeywords';
import type { ScoreCategory } from '@/types/report.types';
import type { Resume } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

import type { ResumeFacts } from './collectResumeFacts';

export interface ScoringInput {
  resume: Resume;
  facts: ResumeFacts;
  template: Template;
  /** `null` when there are no keywords to match. */
  match: KeywordMatch | null;
  today: Date;
}

/** A field that a fix concerns. */
export interface FixLocation {
  target: FieldTarget;
  /** The field's name as the user sees it, such as "Fernhill Markets, bullet 2". */
  label: string;
  /** The field's current text. */
  text?: string;
  /** The field's text after the automatic edit. */
  replacement?: string;
}

export interface AutomaticEdit {
  /** Changes an Immer draft of the resume. */
  apply: (draft: Resume) => void;
  /** Shown to the user after the edit. */
  confirmation: string;
}

export interface Advice {
  category: ScoreCategory;
  message: string;
  detail: string;
  /** Never empty. */
  locations: FixLocation[];
  automaticEdit?: AutomaticEdit;
}

/** One fault in a resume. Deductions in several categories may share it. */
export interface Issue {
  id: string;
  /** Deferred, so that calculating the total alone builds no text. */
  createAdvice: () => Advice;
}

/** Lowers a category's score by `points`, or down to `cap`. Deductions apply in list order. */
export interface Deduction {
  issue: Issue;
  points?: number;
  cap?: number;
}

export interface ScoreFix extends Advice {
  id: string;
  /** The target of the first location. */
  target: FieldTarget;
  /** The points that the total gains when this fix alone is made. */
  points: number;
}

export type CategoryScores = Record<ScoreCategory, number>;

export interface ScoreReport {
  total: number;
  categories: CategoryScores;
  /** The job's keywords. Both lists are empty without a job. */
  matched: string[];
  missing: string[];
  /** Sorted by `points`, highest first. */
  fixes: ScoreFix[];
  /** `null` without a job, or when its description has no keywords. */
  jobMatch: KeywordMatch | null;
  /** The role whose usual skills give the keyword score when `jobMatch` is `null`. */
  keywordRole: string | null;
  wordCount: number;
}
