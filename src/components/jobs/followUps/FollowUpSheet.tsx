import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button, IconButton, ListRow, Sheet } from '@/components/common';
import { formatFollowUp } from '@/domain/tracking/followUps';
import { formatJobName, getJobTitle } from '@/domain/tracking/jobLabels';
import { useJob } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';

import { openJob } from '../jobRoutes';
import { RowWithActions } from '../RowWithActions';
import { useToday } from '../useToday';
import { FollowUpMenu } from './FollowUpMenu';

interface FollowUpSheetProps {
  dueJobs: readonly Job[];
  onDismiss: () => void;
}

/** A completed or snoozed job keeps its row, which shows the result: the sheet covers the snackbar. */
export function FollowUpSheet({ dueJobs, onDismiss }: FollowUpSheetProps): ReactElement {
  const [jobIds] = useState(() => dueJobs.map((job) => job.id));
  return (
    <Sheet title="Follow-ups due" onDismiss={onDismiss} isFlush isScrollable={false}>
      <FlatList
        data={jobIds}
        keyExtractor={(jobId) => jobId}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <DueJobRow jobId={item} onLeave={onDismiss} />}
      />
    </Sheet>
  );
}

function DueJobRow({
  jobId,
  onLeave,
}: {
  jobId: string;
  onLeave: () => void;
}): ReactElement | null {
  const job = useJob(jobId);
  const today = useToday();
  const { completeFollowUp } = useStoreActions('jobTrackerStore');
  const [completion, setCompletion] = useState<{ undo?: () => void }>();
  if (!job) return null;

  const jobName = formatJobName(job);
  const clearedStatus = completion ? 'Followed up' : 'No follow-up';
  const status = job.followUpDate ? formatFollowUp(job.followUpDate, today) : clearedStatus;
  const buttonLabel = completion ? 'Undo' : 'Done';

  function handleOpen(): void {
    onLeave();
    openJob(jobId);
  }

  function toggleCompletion(): void {
    completion?.undo?.();
    setCompletion(completion ? undefined : { undo: completeFollowUp(jobId) });
  }

  const actions = (
    <>
      <FollowUpMenu
        job={job}
        title="Snooze until"
        renderAnchor={(openMenu) => (
          <IconButton
            icon="alarm-snooze"
            label={`Snooze ${jobName}`}
            disabled={Boolean(completion)}
            onPress={openMenu}
          />
        )}
      />
      <Button
        variant={completion ? 'text' : 'tonal'}
        isCompact
        label={buttonLabel}
        aria-label={`${buttonLabel}: ${jobName}`}
        disabled={!job.followUpDate && !completion}
        onPress={toggleCompletion}
      />
    </>
  );

  return (
    <RowWithActions actions={actions}>
      <ListRow
        title={getJobTitle(job)}
        description={[job.role && job.company, status].filter(Boolean).join('\n')}
        trailing={null}
        onPress={handleOpen}
      />
    </RowWithActions>
  );
}
