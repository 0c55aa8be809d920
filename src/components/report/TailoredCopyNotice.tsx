import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { getResumeTitle } from '@/domain/library/resumeList';
import { useFocusedRecords } from '@/hooks/useRecords';
import { selectResume } from '@/store/recordSelectors';
import type { Job } from '@/types/job.types';

/** Warns that `job` links a copy of `resumeId`, so fixes made here miss the resume that is sent. */
export function TailoredCopyNotice({
  resumeId,
  job,
}: {
  resumeId: string;
  job: Job;
}): ReactElement | null {
  const router = useRouter();
  const linkedResume = useFocusedRecords((state) => selectResume(state, job.resumeId ?? ''));
  if (linkedResume?.parentId !== resumeId) return null;
  return (
    <Notice
      tone="orange"
      action={{ label: 'Show copy', onPress: () => router.setParams({ id: linkedResume.id }) }}
    >
      {`This report is for your original. The job uses the copy “${getResumeTitle(linkedResume)}”.`}
    </Notice>
  );
}
