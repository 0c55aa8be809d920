import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Dialog,
  EmptyState,
  IconButton,
  MissingRecordScreen,
  Screen,
} from '@/components/common';
import { PageView } from '@/components/preview/PageView';
import { usePagePreview } from '@/components/preview/usePagePreview';
import { getResumeTitle } from '@/domain/library/resumeList';
import { formatJobName, getShortJobName } from '@/domain/tracking/jobLabels';
import { useResumeOverview } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import { RESUME_LIMIT_MESSAGE } from '@/store/resumeLibraryStore';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { useRouteJob } from '../useRouteJob';

const TITLE = 'Resume as sent';

export function SentResumeScreen(): ReactElement {
  const job = useRouteJob();
  if (!job) return <MissingRecordScreen kind="job" />;
  if (job.sentResume) return <SentResume job={job} sentResume={job.sentResume} />;
  return (
    <Screen title={TITLE} subtitle={formatJobName(job)} fallbackHref={`/jobs/${job.id}`}>
      <EmptyState
        icon="file-send-outline"
        title="Nothing sent yet"
        message="Link a resume and move this job to Applied. We’ll keep a copy of the resume as it is then."
      />
    </Screen>
  );
}

function SentResume({ job, sentResume }: { job: Job; sentResume: Resume }): ReactElement {
  const preview = usePagePreview(sentResume);
  const linkedResume = useResumeOverview(job.resumeId);
  const { replaceSentResume } = useStoreActions('jobTrackerStore');
  const { duplicateResume } = useStoreActions('resumeLibraryStore');
  const { showSnackbar } = useStoreActions('snackbarStore');
  const [isConfirming, setIsConfirming] = useState(false);

  function saveAsResume(): void {
    const id = duplicateResume(
      sentResume,
      `${getResumeTitle(sentResume)} (sent to ${getShortJobName(job)})`,
    );
    if (id) router.push({ pathname: '/resumes/[id]', params: { id } });
    else showSnackbar(RESUME_LIMIT_MESSAGE);
  }

  function replaceCopy(): void {
    replaceSentResume(job.id);
    setIsConfirming(false);
  }

  return (
    <Screen
      title={TITLE}
      subtitle={`${getResumeTitle(sentResume)} · ${getShortJobName(job)}`}
      fallbackHref={`/jobs/${job.id}`}
      actions={
        linkedResume && (
          <IconButton
            icon="file-replace-outline"
            label="Replace this copy"
            onPress={() => setIsConfirming(true)}
          />
        )
      }
      footer={
        <Button
          variant="tonal"
          icon="content-copy"
          label="Save as a new resume"
          onPress={saveAsResume}
          style={styles.button}
        />
      }
    >
      <PageView preview={preview} />
      {isConfirming && linkedResume && (
        <Dialog
          title="Replace this copy?"
          message={`“${getResumeTitle(linkedResume)}”, as it is now, becomes the resume that you sent. This can’t be undone.`}
          confirmLabel="Replace"
          isDestructive
          onConfirm={replaceCopy}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
