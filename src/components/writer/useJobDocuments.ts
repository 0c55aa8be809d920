import { listActiveRecords } from '@/domain/records/recordSets';
import { useStoreValue } from '@/hooks/useStores';
import type { DocumentKind, JobDocument } from '@/types/document.types';

/** The saved documents of `kind` for `jobId`, oldest first. `null` selects those without a job. */
export function useJobDocuments(jobId: string | null, kind: DocumentKind): JobDocument[] {
  return useStoreValue('recordStore', ({ records }) => listActiveRecords(records.documents))
    .filter((document) => document.jobId === jobId && document.kind === kind)
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}
