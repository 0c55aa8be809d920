import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, IconButton, Screen, SearchField } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import { calculateFunnel, formatFunnelSummary } from '@/domain/analytics/calculateFunnel';
import { EMPTY_BOARD_FILTER } from '@/domain/tracking/buildBoard';
import { useLayout } from '@/hooks/useLayout';
import { useFocusedRecords } from '@/hooks/useRecords';
import { selectJobs } from '@/store/recordSelectors';
import { JOB_STAGES, type Job } from '@/types/job.types';

import { FollowUpBanner } from '../followUps/FollowUpBanner';
import { openNewJob } from '../jobRoutes';
import { useDueFollowUps } from '../useDueFollowUps';
import { useJobHistories } from '../useJobHistories';
import { BoardIllustration } from './BoardIllustration';
import { FilterBar } from './FilterBar';
import { JobBoard } from './JobBoard';
import { useFilteredBoard } from './useFilteredBoard';

const MIN_SUMMARY_WIDTH = 860;

export function JobsScreen(): ReactElement {
  const jobs = useFocusedRecords(selectJobs);
  if (jobs.length > 0) return <TrackerScreen jobs={jobs} />;
  return (
    <Screen title="Jobs" navigation="none">
      <EmptyState
        illustration={<BoardIllustration />}
        title="Add your first job"
        message="Paste a posting to see how your resume matches, then follow it from wishlist to offer."
      >
        <Button icon="plus" label="Add job" onPress={() => openNewJob()} />
      </EmptyState>
    </Screen>
  );
}

function TrackerScreen({ jobs }: { jobs: readonly Job[] }): ReactElement {
  const { isWide, contentWidth } = useLayout();
  const histories = useJobHistories();
  const dueJobs = useDueFollowUps();
  const summary = useMemo(
    () => formatFunnelSummary(calculateFunnel(jobs, histories)),
    [jobs, histories],
  );
  const { board, filter, isFiltered, changeFilter, activeStage, setActiveStage } = useFilteredBoard(
    jobs,
    histories,
  );
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const searchProps = {
    label: 'Search jobs',
    value: filter.query,
    onChangeText: (query: string) => changeFilter({ query }),
  };

  // Closing a control clears it, so that no hidden filter hides a job.
  function toggleSearch(): void {
    if (isSearchOpen) changeFilter({ query: '' });
    setIsSearchOpen(!isSearchOpen);
  }

  function toggleFilter(): void {
    if (isFilterOpen) changeFilter({ ...EMPTY_BOARD_FILTER, query: filter.query });
    setIsFilterOpen(!isFilterOpen);
  }

  const filterButton = (
    <IconButton
      icon="filter-variant"
      label="Filter"
      aria-expanded={isFilterOpen}
      tone={isFilterOpen ? 'primary' : 'neutral'}
      onPress={toggleFilter}
    />
  );
  const actions = isWide ? (
    <>
      <SearchField {...searchProps} style={styles.headerSearch} />
      {filterButton}
      <Button icon="plus" label="Add job" onPress={() => openNewJob()} />
    </>
  ) : (
    <>
      <IconButton
        icon="magnify"
        label="Search"
        aria-expanded={isSearchOpen}
        tone={isSearchOpen ? 'primary' : 'neutral'}
        onPress={toggleSearch}
      />
      {filterButton}
      <IconButton icon="plus" label="Add job" tone="primary" onPress={() => openNewJob()} />
    </>
  );

  return (
    <Screen
      title="Jobs"
      subtitle={contentWidth >= MIN_SUMMARY_WIDTH && summary}
      navigation="none"
      actions={actions}
    >
      {!isWide && (isSearchOpen || filter.query !== '') && (
        <SearchField {...searchProps} autoFocus style={styles.search} />
      )}
      {isFilterOpen && <FilterBar filter={filter} onChange={changeFilter} />}
      {dueJobs.length > 0 && <FollowUpBanner dueJobs={dueJobs} />}
      {JOB_STAGES.some((stage) => board[stage].length > 0) ? (
        <JobBoard
          board={board}
          isFiltered={isFiltered}
          activeStage={activeStage}
          onStageChange={setActiveStage}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title="No jobs match"
          message={
            filter.query
              ? 'Search looks at the role, company, location and notes.'
              : 'Turn off a filter to see more jobs.'
          }
        >
          <Button
            variant="tonal"
            label="Show all jobs"
            onPress={() => changeFilter(EMPTY_BOARD_FILTER)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSearch: { width: 240 },
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
