import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button, IconButton, ListRow, Sheet } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { formatFollowUp, type FollowUpJob } from '@/domain/tracking/followUps';
import { formatJobName, getJobTitle } from '@/domain/tracking/jobLabels';
import { useStoreActions } from '@/hooks/useStores';

import { openJob } from '../jobRoutes';
import { useToday } from '../useToday';
import { FollowUpMenu } from './FollowUpMenu';

interface FollowUpSheetProps {
  dueJobs: readonly FollowUpJob[];
  onDismiss: () => void;
}

export function FollowUpSheet({ dueJobs, onDismiss }: FollowUpSheetProps): ReactElement {
  return (
    <Sheet title="Follow-ups due" onDismiss={onDismiss} isFlush isScrollable={false}>
      <FlatList
        data={dueJobs}
        keyExtractor={(job) => job.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <FollowUpRow job={item} onLeave={onDismiss} />}
      />
    </Sheet>
  );
}

function FollowUpRow({ job, onLeave }: { job: FollowUpJob; onLeave: () => void }): ReactElement {
  const today = useToday();
  const { completeFollowUp } = useStoreActions('jobTrackerStore');
  const jobName = formatJobName(job);

  function handleOpen(): void {
    onLeave();
    openJob(job.id);
  }

  return (
    <View style={styles.row}>
      <ListRow
        title={getJobTitle(job)}
        description={[job.role && job.company, formatFollowUp(job.followUpDate, today)]
          .filter(Boolean)
          .join(' · ')}
        trailing={null}
        onPress={handleOpen}
        style={styles.job}
      />
      <FollowUpMenu
        job={job}
        title="Snooze until"
        renderAnchor={(openMenu) => (
          <IconButton icon="alarm-snooze" label={`Snooze ${jobName}`} onPress={openMenu} />
        )}
      />
      <Button
        variant="tonal"
        isCompact
        label="Done"
        aria-label={`Done: ${jobName}`}
        onPress={() => completeFollowUp(job.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  job: { flex: 1, paddingRight: 0 },
});
