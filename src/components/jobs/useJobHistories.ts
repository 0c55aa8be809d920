import { useMemo } from 'react';

import { listActiveRecords } from '@/domain/records/recordSets';
import { groupEventsByJob, type JobHistories } from '@/domain/tracking/jobHistory';
import { useFocusedRecords } from '@/hooks/useRecords';

export function useJobHistories(): JobHistories {
  const events = useFocusedRecords(({ records }) => listActiveRecords(records.jobEvents));
  return useMemo(() => groupEventsByJob(events), [events]);
}
