import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Button, Card, Icon, ListRow, TemplateThumbnail } from '@/components/common';
import { getResumeTitle } from '@/domain/library/resumeList';
import { getOpenableUrl } from '@/domain/tracking/jobFormSchema';
import { isClosedStage } from '@/domain/tracking/jobStages';
import { useServices, useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { openResumeRanking, openSentResume } from '../jobRoutes';
import { RowWithActions } from '../RowWithActions';
import { DescriptionSection } from './DescriptionSection';
import { FollowUpRow } from './FollowUpRow';

interface JobFactsCardProps {
  job: Job;
  resume: Resume | undefined;
}

export function JobFactsCard({ job, resume }: JobFactsCardProps): ReactElement {
  const url = getOpenableUrl(job.url);
  return (
    <Card isFlush>
      <LinkedResumeRow job={job} resume={resume} />
      <Divider />
      {job.sentResume && (
        <>
          <ListRow
            icon="file-send-outline"
            title="Resume as sent"
            description={`A copy of “${getResumeTitle(job.sentResume)}”`}
            onPress={() => openSentResume(job.id)}
          />
          <Divider />
        </>
      )}
      {!isClosedStage(job.stage) && (
        <>
          <FollowUpRow job={job} />
          <Divider />
        </>
      )}
      {url && (
        <>
          <PostingLinkRow url={url} />
          <Divider />
        </>
      )}
      <DescriptionSection job={job} />
    </Card>
  );
}

function LinkedResumeRow({ job, resume }: JobFactsCardProps): ReactElement {
  const chooseResume = (): void => openResumeRanking(job.id);
  if (!resume) {
    return (
      <ListRow
        icon="file-plus-outline"
        title="Link a resume"
        description="See which one fits this job best"
        onPress={chooseResume}
      />
    );
  }
  const changeButton = (
    <Button
      variant="text"
      isCompact
      label="Change"
      aria-label="Change linked resume"
      onPress={chooseResume}
    />
  );
  return (
    <RowWithActions actions={changeButton}>
      <ListRow
        leading={<TemplateThumbnail templateId={resume.templateId} width={24} />}
        title={getResumeTitle(resume)}
        description="Linked resume"
        trailing={null}
        onPress={() => router.navigate({ pathname: '/resumes/[id]', params: { id: resume.id } })}
      />
    </RowWithActions>
  );
}

function PostingLinkRow({ url }: { url: string }): ReactElement {
  const { device } = useServices();
  const { showSnackbar } = useStoreActions('snackbarStore');
  const host = url.split(/[/?#]/)[2];
  return (
    <ListRow
      role="link"
      icon="link-variant"
      title="Open the posting"
      description={host}
      trailing={<Icon name="open-in-new" size={20} />}
      onPress={() => device.openUrl(url).catch(() => showSnackbar('That link couldn’t be opened.'))}
    />
  );
}
