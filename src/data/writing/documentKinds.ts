import type { DocumentKind, DocumentSource } from '@/types/document.types';

/** `routeSegment` follows `/jobs/[id]/`. */
export const DOCUMENT_KINDS = {
  coverLetter: { label: 'Cover letter', routeSegment: 'cover-letter' },
  summary: { label: 'Summary', routeSegment: 'summary' },
  questions: { label: 'Interview questions', routeSegment: 'questions' },
  skillGap: { label: 'Skill gap', routeSegment: 'skill-gap' },
} as const satisfies Record<DocumentKind, { label: string; routeSegment: string }>;

export const SOURCE_LABELS: Record<DocumentSource, string> = {
  rules: 'Offline rules',
  ai: 'AI endpoint',
};
