import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/components/common';
import { AddJobSheet } from '@/components/jobs/AddJobSheet';
import { RADII, SPACING } from '@/constants/designTokens';
import { getJobTitle } from '@/domain/tracking/jobLabels';
import { useJobs } from '@/hooks/useRecords';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { Job } from '@/types/job.types';
import type { Resume } from '@/types/resume.types';

import { JobListSheet } from './JobListSheet';
import { useJobSelection } from './useJobSelection';

interface JobPickerProps {
  resume: Resume;
  job: Job | undefined;
}

function getPickerTexts(
  job: Job | undefined,
  hasSavedJobs: boolean,
): [title: string, detail: string] {
  if (job) return [getJobTitle(job), job.role && job.company ? job.company : 'Selected job'];
  return [
    'Match to a job',
    hasSavedJobs ? 'No job selected' : 'Paste a posting to see its keywords',
  ];
}

export function JobPicker({ resume, job }: JobPickerProps): ReactElement {
  const { colors } = useVitaeTheme();
  const jobs = useJobs();
  const { originalResumeId, selectJob } = useJobSelection(resume);
  const [openSheet, setOpenSheet] = useState<'list' | 'paste' | null>(null);
  const [title, detail] = getPickerTexts(job, jobs.length > 0);
  const tone = job ? 'primary' : undefined;
  const fieldColors = job
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const textStyle = job && { color: colors.onPrimaryContainer };

  function handleSelect(jobId: string | undefined): void {
    setOpenSheet(null);
    selectJob(jobId);
  }

  return (
    <>
      <Touchable
        aria-label={job ? `${title}, ${detail}. Change job` : undefined}
        onPress={() => setOpenSheet(jobs.length > 0 ? 'list' : 'paste')}
        style={[styles.field, fieldColors]}
      >
        <Icon name="briefcase-search-outline" tone="primary" />
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={2} style={textStyle}>
            {title}
          </AppText>
          <AppText variant="caption" tone="neutral" numberOfLines={2} style={textStyle}>
            {detail}
          </AppText>
        </View>
        <Icon name={jobs.length > 0 ? 'menu-down' : 'plus'} tone={tone} />
      </Touchable>
      {openSheet === 'list' && (
        <JobListSheet
          jobs={jobs}
          selectedJobId={job?.id}
          onSelect={handleSelect}
          onAddJob={() => setOpenSheet('paste')}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'paste' && (
        <AddJobSheet
          visible
          resumeId={originalResumeId}
          onAdded={handleSelect}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});
