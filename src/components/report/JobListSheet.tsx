import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, Button, Icon, ListRow, SearchField, Sheet } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { getJobTitle } from '@/domain/tracking/jobLabels';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import type { Job } from '@/types/job.types';
import { matchesQuery } from '@/utils/matchesQuery';
import { sortNewestFirst } from '@/utils/sortNewestFirst';

const MIN_JOB_COUNT_FOR_SEARCH = 8;

interface JobListSheetProps {
  jobs: Job[];
  selectedJobId: string | undefined;
  /** Receives `undefined` when the user clears the selection. */
  onSelect: (jobId: string | undefined) => void;
  onAddJob: () => void;
  onDismiss: () => void;
}

function describeJob(job: Job): string {
  const status = job.description.trim() ? STAGE_LABELS[job.stage] : 'No description';
  return job.role && job.company ? `${job.company} · ${status}` : status;
}

export function JobListSheet({
  jobs,
  selectedJobId,
  onSelect,
  onAddJob,
  onDismiss,
}: JobListSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const listedJobs = sortNewestFirst(jobs, (job) => job.createdAt).filter((job) =>
    matchesQuery([job.role, job.company], query),
  );

  return (
    <Sheet
      isFlush
      isScrollable={false}
      title="Match to a job"
      onDismiss={onDismiss}
      footer={
        <>
          {selectedJobId && (
            <Button variant="text" label="No job" onPress={() => onSelect(undefined)} />
          )}
          <Button
            icon="content-paste"
            label="Paste a new job"
            onPress={onAddJob}
            style={styles.addButton}
          />
        </>
      }
    >
      {jobs.length >= MIN_JOB_COUNT_FOR_SEARCH && (
        <SearchField
          label="Search jobs"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={listedJobs}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <AppText tone="neutral" style={styles.noResults}>
            No saved job has that name.
          </AppText>
        }
        renderItem={({ item: job }) => (
          <ListRow
            icon="briefcase-outline"
            title={getJobTitle(job)}
            description={describeJob(job)}
            aria-label={`${getJobTitle(job)}, ${describeJob(job)}${job.id === selectedJobId ? ', selected' : ''}`}
            trailing={job.id === selectedJobId ? <Icon name="check" tone="primary" /> : null}
            onPress={() => onSelect(job.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  noResults: { padding: SPACING.lg, textAlign: 'center' },
  addButton: { flexGrow: 1 },
});
