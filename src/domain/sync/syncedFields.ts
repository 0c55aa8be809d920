import { getUpdatedTime } from '@/domain/records/revisions';
import type { CollectionName } from '@/types/records.types';
import { DEFAULT_SETTINGS } from '@/types/settings.types';
import type { AnyRecord } from '@/types/sync.types';

/** The fields of `record` that are stored in the cloud. Of the settings, only theme and accent. */
export function getSyncedFields(record: AnyRecord): object {
  const revision = {
    updatedAt: new Date(getUpdatedTime(record)).toISOString(),
    rev: record.rev ?? 0,
    deleted: Boolean(record.deleted),
  };
  return 'theme' in record
    ? { theme: record.theme, accent: record.accent, ...revision }
    : { ...record, ...revision };
}

/** The local record after `remote` has won. The device keeps the settings that do not sync. */
export function applySyncedFields(
  collection: CollectionName,
  local: AnyRecord | undefined,
  remote: AnyRecord,
): AnyRecord {
  return collection === 'settings'
    ? { ...(local ?? DEFAULT_SETTINGS), ...getSyncedFields(remote) }
    : remote;
}
