import type { MenuAction } from '@/components/common';
import { listOtherStages, STAGE_LABELS } from '@/domain/tracking/jobStages';
import { useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';

import { STAGE_APPEARANCES } from './stageAppearance';

/** The menu equivalent of dragging `job` to each other stage. */
export function useMoveActions(job: Job): MenuAction[] {
  const { moveJob } = useStoreActions('jobTrackerStore');
  return listOtherStages(job.stage).map((stage) => ({
    label: `Move to ${STAGE_LABELS[stage]}`,
    icon: STAGE_APPEARANCES[stage].icon,
    onPress: () => moveJob(job.id, stage),
  }));
}
