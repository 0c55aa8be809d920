import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/common';
import { useFocusedRecords } from '@/hooks/useRecords';
import { selectResume } from '@/store/recordSelectors';

import { DraftWriter } from './DraftWriter';
import { JobWriterRoute } from './JobWriterRoute';

export function CoverLetterScreen(): ReactElement {
  return (
    <JobWriterRoute
      kind="coverLetter"
      renderWriter={(resume, job) => <DraftWriter kind="coverLetter" resume={resume} job={job} />}
    />
  );
}

export function JobSummaryScreen(): ReactElement {
  return (
    <JobWriterRoute
      kind="summary"
      renderWriter={(resume, job) => <DraftWriter kind="summary" resume={resume} job={job} />}
    />
  );
}

export function ResumeSummaryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const resume = useFocusedRecords((state) => selectResume(state, id));
  return resume ? (
    <DraftWriter key={id} kind="summary" resume={resume} />
  ) : (
    <MissingRecordScreen kind="resume" />
  );
}
