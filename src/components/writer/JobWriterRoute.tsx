import { router, useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import {
  AppText,
  Button,
  Card,
  EmptyState,
  ListRow,
  MissingRecordScreen,
  Screen,
  ScreenScroll,
  TemplateThumbnail,
} from '@/components/common';
import { matchJob } from '@/domain/keywords/matchJob';
import { getResumeTitle, sortResumes } from '@/domain/library/resumeList';
import { useFocusedRecords, useJob } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import { selectResume, selectResumes } from '@/store/recordSelectors';
import type { DocumentKind } from '@/types/document.types';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { getWriterHeader } from './getWriterHeader';
import { SavedTextCard } from './SavedTextCard';
import { useJobDocuments } from './useJobDocuments';

export interface JobWriterRouteProps {
  kind: DocumentKind;
  renderWriter: (resume: Resume, job: Job) => ReactElement;
}

function ResumeChoiceScreen({ kind, job }: { kind: DocumentKind; job: Job }): ReactElement {
  const { linkResume } = useStoreActions('jobTrackerStore');
  const documents = useJobDocuments(job.id, kind);
  const options = sortResumes(useFocusedRecords(selectResumes), 'updated')
    .map((resume) => ({ resume, percentage: matchJob(resume, job).percentage }))
    .sort((left, right) => right.percentage - left.percentage);

  const openNewResume = (): void => router.push('/resumes/new');

  if (options.length === 0 && documents.length === 0) {
    return (
      <Screen {...getWriterHeader(kind, job)}>
        <EmptyState
          icon="file-document-plus-outline"
          title="Start with a resume"
          message="This is written from the facts in your resume, and you have none yet."
        >
          <Button label="New resume" icon="plus" onPress={openNewResume} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen {...getWriterHeader(kind, job)}>
      <ScreenScroll>
        <AppText tone="neutral">
          This is written from the facts in a resume. The one you choose is linked to the job.
        </AppText>
        <Card title="Choose a resume" isFlush>
          {options.map(({ resume, percentage }) => (
            <ListRow
              key={resume.id}
              title={getResumeTitle(resume)}
              description={job.description ? `${percentage}% match` : undefined}
              leading={<TemplateThumbnail templateId={resume.templateId} width={32} />}
              onPress={() => linkResume(job.id, resume.id)}
            />
          ))}
          <ListRow icon="plus" title="New resume" onPress={openNewResume} />
        </Card>
        {documents.map((document) => (
          <SavedTextCard key={document.id} title="Saved earlier" draft={document} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}

/** Resolves the route's job and its resume, and lets the user choose one when none is linked. */
export function JobWriterRoute({ kind, renderWriter }: JobWriterRouteProps): ReactElement {
  const job = useJob(useLocalSearchParams<{ id: string }>().id);
  const resume = useFocusedRecords((state) => selectResume(state, job?.resumeId));
  if (!job) return <MissingRecordScreen kind="job" />;
  if (!resume) return <ResumeChoiceScreen kind={kind} job={job} />;
  return <Fragment key={`${job.id} ${resume.id}`}>{renderWriter(resume, job)}</Fragment>;
}
