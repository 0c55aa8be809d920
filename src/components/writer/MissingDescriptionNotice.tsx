import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { openJobEditor } from '@/components/jobs/jobRoutes';
import type { Job } from '@/types/job.types';

export function MissingDescriptionNotice({ job }: { job: Job }): ReactElement | null {
  if (job.description.trim()) return null;
  return (
    <Notice
      tone="orange"
      icon="lightbulb-outline"
      action={{ label: 'Add it', onPress: () => openJobEditor(job.id) }}
    >
      This job has no description, so the text is not tailored to it.
    </Notice>
  );
}
