import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/common';
import { MAX_BAR_FONT_SCALE, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import type { Board } from '@/domain/tracking/buildBoard';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { JOB_STAGES, type JobStage } from '@/types/job.types';
import { formatCount } from '@/utils/formatCount';

interface StageTabsProps {
  board: Board;
  activeStage: JobStage;
  onSelect: (stage: JobStage) => void;
}

export function StageTabs({ board, activeStage, onSelect }: StageTabsProps): ReactElement {
  const { colors } = useVitaeTheme();
  return (
    <View
      role="tablist"
      aria-label="Stages"
      style={[styles.strip, { borderColor: colors.outlineVariant }]}
    >
      {JOB_STAGES.map((stage) => {
        const isActive = stage === activeStage;
        const jobCount = board[stage].length;
        return (
          <Touchable
            key={stage}
            role="tab"
            aria-selected={isActive}
            aria-label={`${STAGE_LABELS[stage]}, ${formatCount(jobCount, 'job')}`}
            onPress={() => onSelect(stage)}
            style={styles.tab}
          >
            <AppText
              variant="title"
              tone={isActive ? 'primary' : 'default'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {jobCount}
            </AppText>
            <AppText
              variant="caption"
              weight={isActive ? 'semibold' : 'medium'}
              tone={isActive ? 'primary' : 'neutral'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {STAGE_LABELS[stage]}
            </AppText>
            {isActive && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.sm, borderBottomWidth: 1 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    position: 'absolute',
    bottom: 0,
    width: 48,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
