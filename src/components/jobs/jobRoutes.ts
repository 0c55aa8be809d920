import { router } from 'expo-router';

import { DOCUMENT_KINDS } from '@/data/writing/documentKinds';
import type { DocumentKind } from '@/types/document.types';
import type { JobStage } from '@/types/job.types';

// `navigate` ignores the second tap of a double tap, where `push` would open the screen twice.

export function openJob(id: string): void {
  router.navigate({ pathname: '/jobs/[id]', params: { id } });
}

export function openNewJob(stage: JobStage = 'wishlist'): void {
  router.navigate({ pathname: '/jobs/new', params: { stage } });
}

export function openJobEditor(id: string): void {
  router.navigate({ pathname: '/jobs/[id]/edit', params: { id } });
}

export function openResumeRanking(id: string): void {
  router.navigate({ pathname: '/jobs/[id]/resumes', params: { id } });
}

export function openJobMatch(jobId: string, resumeId: string): void {
  router.navigate({ pathname: '/resumes/[id]/report', params: { id: resumeId, jobId } });
}

export function openSentResume(id: string): void {
  router.navigate({ pathname: '/jobs/[id]/sent-resume', params: { id } });
}

/** Opens the saved document `documentId`, or else the writer of `kind`. */
export function openJobDocument(id: string, kind: DocumentKind, documentId?: string): void {
  const pathname = `/jobs/[id]/${DOCUMENT_KINDS[kind].routeSegment}`;
  router.navigate({ pathname, params: documentId ? { id, documentId } : { id } });
}
