import { router } from 'expo-router';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Notice,
  Screen,
  ScreenScroll,
} from '@/components/common';
import { openNewJob } from '@/components/jobs/jobRoutes';
import { useJobHistories } from '@/components/jobs/useJobHistories';
import { useToday } from '@/components/jobs/useToday';
import { SPACING } from '@/constants/designTokens';
import { calculateFunnel } from '@/domain/analytics/calculateFunnel';
import { calculateResumeOutcomes } from '@/domain/analytics/calculateResumeOutcomes';
import { countWeeklyApplications } from '@/domain/analytics/countWeeklyApplications';
import { groupResumeOutcomes } from '@/domain/analytics/groupResumeOutcomes';
import { findDefaultResume } from '@/domain/tracking/findDefaultResume';
import { useLayout } from '@/hooks/useLayout';
import { useFocusedRecords } from '@/hooks/useRecords';
import { selectJobs, selectResumes } from '@/store/recordSelectors';
import type { Job } from '@/types/job.types';

import { AnalyticsIllustration } from './AnalyticsIllustration';
import { FunnelCard } from './FunnelCard';
import { MissingSkillsCard } from './MissingSkillsCard';
import { ResumeVersionsCard } from './ResumeVersionsCard';
import { ScoreBreakdownCard } from './ScoreBreakdownCard';
import { WeeklyApplicationsCard } from './WeeklyApplicationsCard';

const MIN_TWO_COLUMN_WIDTH = 740;

function openExportCenter(): void {
  router.push('/settings/export-center');
}

export function AnalyticsScreen(): ReactElement {
  const jobs = useFocusedRecords(selectJobs);
  // The charts mount in a deferred render, which React splits into short tasks.
  const canShowCharts = useDeferredValue(true, false);
  return (
    <Screen
      title="Analytics"
      navigation="none"
      actions={
        <IconButton icon="export-variant" label="Export Center" onPress={openExportCenter} />
      }
    >
      {jobs.length > 0 ? (
        canShowCharts && <AnalyticsCharts jobs={jobs} />
      ) : (
        <EmptyState
          illustration={<AnalyticsIllustration />}
          title="Nothing to chart yet"
          message="Track a job to see your funnel and which resume leads to interviews."
        >
          <Button icon="plus" label="Add job" onPress={() => openNewJob()} />
        </EmptyState>
      )}
    </Screen>
  );
}

function AnalyticsCharts({ jobs }: { jobs: readonly Job[] }): ReactElement {
  const hasTwoColumns = useLayout().contentWidth >= MIN_TWO_COLUMN_WIDTH;
  const today = useToday();
  const histories = useJobHistories();
  const resumes = useFocusedRecords(selectResumes);
  const defaultResume = useMemo(() => findDefaultResume(resumes, jobs), [resumes, jobs]);
  const funnel = useMemo(() => calculateFunnel(jobs, histories), [jobs, histories]);
  const outcomeGroups = useMemo(
    () => groupResumeOutcomes(calculateResumeOutcomes(resumes, jobs, histories), jobs),
    [resumes, jobs, histories],
  );
  const weeks = useMemo(
    () => countWeeklyApplications(jobs, histories, today),
    [jobs, histories, today],
  );
  const columnStyle = [styles.column, hasTwoColumns && styles.halfColumn];

  return (
    <ScreenScroll width={hasTwoColumns ? 'page' : 'form'}>
      <View style={[styles.column, hasTwoColumns && styles.twoColumns]}>
        <View style={columnStyle}>
          <FunnelCard funnel={funnel} />
          {outcomeGroups.length > 0 && <ResumeVersionsCard groups={outcomeGroups} />}
          {defaultResume ? (
            <ScoreBreakdownCard resumes={resumes} defaultResume={defaultResume} />
          ) : (
            <Notice action={{ label: 'New resume', onPress: () => router.push('/resumes/new') }}>
              Add a resume to see its score and missing skills here.
            </Notice>
          )}
        </View>
        <View style={columnStyle}>
          <WeeklyApplicationsCard weeks={weeks} />
          {defaultResume && (
            <MissingSkillsCard jobs={jobs} resumes={resumes} defaultResume={defaultResume} />
          )}
          <Card isFlush>
            <ListRow
              icon="table-arrow-right"
              title="Export your data"
              description="CSV, Excel, PDF or Word"
              onPress={openExportCenter}
            />
          </Card>
        </View>
      </View>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  twoColumns: { flexDirection: 'row' },
  halfColumn: { flex: 1 },
});
