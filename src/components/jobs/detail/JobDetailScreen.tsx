import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionMenu,
  IconButton,
  MissingRecordScreen,
  Notice,
  Screen,
  ScreenScroll,
  type MenuAction,
} from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { getStageTimestamp } from '@/domain/tracking/jobHistory';
import { formatNoReply, hasNoReply } from '@/domain/tracking/jobStatus';
import { useGoBack } from '@/hooks/useGoBack';
import { useLayout } from '@/hooks/useLayout';
import { useFocusedRecords } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import { selectResume } from '@/store/recordSelectors';
import type { Job } from '@/types/job.types';

import { openJobEditor } from '../jobRoutes';
import { useJobHistories } from '../useJobHistories';
import { useRouteJob } from '../useRouteJob';
import { useToday } from '../useToday';
import { EstimateCard } from './EstimateCard';
import { HistoryCard } from './HistoryCard';
import { JobActionTiles } from './JobActionTiles';
import { JobFactsCard } from './JobFactsCard';
import { JobHeading } from './JobHeading';
import { SavedDocumentsCard } from './SavedDocumentsCard';

const MIN_TWO_COLUMN_WIDTH = 880;

export function JobDetailScreen(): ReactElement {
  const { deleteJob } = useStoreActions('jobTrackerStore');
  const goBack = useGoBack('/jobs');
  // Stays on screen during the closing transition, in place of "Job not found".
  const [deletedJob, setDeletedJob] = useState<Job>();
  const job = useRouteJob() ?? deletedJob;
  if (!job) return <MissingRecordScreen kind="job" />;

  const handleDelete = (): void => {
    setDeletedJob(job);
    deleteJob(job.id);
    goBack();
  };
  return <JobDetail job={job} onDelete={handleDelete} />;
}

interface JobDetailProps {
  job: Job;
  onDelete: () => void;
}

function JobDetail({ job, onDelete }: JobDetailProps): ReactElement {
  const hasTwoColumns = useLayout().contentWidth >= MIN_TWO_COLUMN_WIDTH;
  const today = useToday();
  const resume = useFocusedRecords((state) => selectResume(state, job.resumeId));
  const history = useJobHistories().get(job.id) ?? [];
  const stageTimestamp = getStageTimestamp(job, history);
  const columnStyle = [styles.column, hasTwoColumns && styles.halfColumn];

  return (
    <Screen
      title="Job"
      fallbackHref="/jobs"
      actions={<JobHeaderActions job={job} onDelete={onDelete} />}
    >
      <ScreenScroll width={hasTwoColumns ? 'page' : 'form'}>
        <JobHeading job={job} />
        {hasNoReply(job, stageTimestamp, today) && (
          <Notice icon="timer-sand">{`${formatNoReply(stageTimestamp, today)}. Follow up, or move it to Rejected.`}</Notice>
        )}
        <View style={[styles.column, hasTwoColumns && styles.twoColumns]}>
          <View style={columnStyle}>
            <EstimateCard job={job} resume={resume} />
            <JobActionTiles jobId={job.id} resumeId={resume?.id} />
            <JobFactsCard job={job} resume={resume} />
          </View>
          <View style={columnStyle}>
            <SavedDocumentsCard jobId={job.id} />
            <HistoryCard jobId={job.id} history={history} />
          </View>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

function JobHeaderActions({ job, onDelete }: JobDetailProps): ReactElement {
  const { linkResume } = useStoreActions('jobTrackerStore');
  const actions: MenuAction[] = [
    {
      label: 'Unlink resume',
      icon: 'link-variant-off',
      isDisabled: !job.resumeId,
      onPress: () => linkResume(job.id, null),
    },
    {
      label: 'Delete job',
      description: 'With its history, reports and documents',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: onDelete,
    },
  ];
  return (
    <>
      <IconButton icon="pencil-outline" label="Edit job" onPress={() => openJobEditor(job.id)} />
      <ActionMenu title="This job" actions={actions} />
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  twoColumns: { flexDirection: 'row', gap: SPACING.lg },
  halfColumn: { flex: 1 },
});
