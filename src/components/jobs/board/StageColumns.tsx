import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import type { Board } from '@/domain/tracking/buildBoard';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { JOB_STAGES, type JobStage } from '@/types/job.types';

import { openNewJob } from '../jobRoutes';
import { STAGE_APPEARANCES } from '../stageAppearance';
import { useDragState } from './BoardContext';
import { JobList } from './JobList';

const BOARD_MARGIN = SPACING.xl;
const COLUMN_GAP = SPACING.md;
const COLUMN_PADDING = SPACING.sm;

export function getColumnCardWidth(contentWidth: number): number {
  return (
    (contentWidth - 2 * BOARD_MARGIN + COLUMN_GAP) / JOB_STAGES.length -
    COLUMN_GAP -
    2 * COLUMN_PADDING
  );
}

/** Five equal columns, each a drop target. */
export function StageColumns({
  board,
  isFiltered,
}: {
  board: Board;
  isFiltered: boolean;
}): ReactElement {
  return (
    <View style={styles.board}>
      <View style={styles.columns}>
        {JOB_STAGES.map((stage) => (
          <StageColumn key={stage} stage={stage} jobCount={board[stage].length}>
            <JobList stage={stage} items={board[stage]} isFiltered={isFiltered} />
          </StageColumn>
        ))}
      </View>
      <View style={styles.legend}>
        <Icon name="signal-cellular-3" size={14} />
        <AppText variant="caption" tone="neutral">
          High, Medium and Low estimate the likelihood of an interview.
        </AppText>
      </View>
    </View>
  );
}

function StageColumn({
  stage,
  jobCount,
  children,
}: {
  stage: JobStage;
  jobCount: number;
  children: ReactNode;
}): ReactElement {
  const { colors } = useVitaeTheme();
  const isTarget = useDragState((state) => state.targetStage === stage);
  const { icon, tone } = STAGE_APPEARANCES[stage];
  const label = STAGE_LABELS[stage];

  return (
    <View
      role="group"
      aria-label={label}
      style={[
        styles.column,
        { backgroundColor: isTarget ? colors.primaryContainer : colors.surfaceVariant },
      ]}
    >
      <View style={styles.header}>
        <Icon name={icon} size={20} tone={tone} />
        <AppText variant="label" headingLevel={2} numberOfLines={1}>
          {label}
        </AppText>
        <AppText tone="neutral" style={styles.count}>
          {jobCount}
        </AppText>
        <IconButton
          icon="plus"
          size={20}
          label={`Add a job to ${label}`}
          onPress={() => openNewJob(stage)}
        />
      </View>
      {children}
      {isTarget && <View style={[styles.targetOutline, { borderColor: colors.primary }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, paddingHorizontal: BOARD_MARGIN, paddingTop: SPACING.sm },
  columns: { flex: 1, flexDirection: 'row', gap: COLUMN_GAP },
  column: {
    flex: 1,
    paddingHorizontal: COLUMN_PADDING,
    borderRadius: RADII.panel,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.xs,
    marginRight: -COLUMN_PADDING,
  },
  count: { flexGrow: 1 },
  targetOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: RADII.panel,
    pointerEvents: 'none',
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: SPACING.md },
});
