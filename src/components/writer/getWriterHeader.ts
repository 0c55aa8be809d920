import type { ScreenProps } from '@/components/common';
import { DOCUMENT_KINDS } from '@/data/writing/documentKinds';
import type { DocumentKind } from '@/types/document.types';
import type { Job } from '@/types/job.types';

export function getWriterHeader(
  kind: DocumentKind,
  job: Job,
): Pick<ScreenProps, 'title' | 'subtitle' | 'fallbackHref'> {
  return {
    title: DOCUMENT_KINDS[kind].label,
    subtitle: [job.role, job.company].filter(Boolean).join(' · '),
    fallbackHref: `/jobs/${job.id}`,
  };
}
