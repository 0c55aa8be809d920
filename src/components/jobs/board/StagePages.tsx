import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { AppText, Icon } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { Board } from '@/domain/tracking/buildBoard';
import { STAGE_LABELS } from '@/domain/tracking/jobStages';
import { useLayout } from '@/hooks/useLayout';
import { JOB_STAGES, type JobStage } from '@/types/job.types';

import { STAGE_APPEARANCES } from '../stageAppearance';
import { useBoard } from './BoardContext';
import { JobList } from './JobList';
import { StageTabs } from './StageTabs';

const NEXT_PAGE_PEEK = 40;
const MAX_CARD_WIDTH = 320;

export function getPageCardWidth(contentWidth: number, screenMargin: number): number {
  return Math.min(MAX_CARD_WIDTH, contentWidth - 2 * screenMargin - NEXT_PAGE_PEEK);
}

export interface StagePagesProps {
  board: Board;
  isFiltered: boolean;
  activeStage: JobStage;
  onStageChange: (stage: JobStage) => void;
}

/** One stage at a time, chosen by its tab or by a swipe. */
export function StagePages({
  board,
  isFiltered,
  activeStage,
  onStageChange,
}: StagePagesProps): ReactElement {
  const { contentWidth, screenMargin, isWide } = useLayout();
  const { cardWidth } = useBoard();
  const pageWidth = cardWidth + screenMargin;
  const scrollRef = useRef<ScrollView>(null);
  const visibleStage = useRef(activeStage);

  function scrollToActiveStage(): void {
    visibleStage.current = activeStage;
    scrollRef.current?.scrollTo({
      x: JOB_STAGES.indexOf(activeStage) * pageWidth,
      animated: false,
    });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const stage = JOB_STAGES[Math.round(nativeEvent.contentOffset.x / pageWidth)];
    if (!stage || stage === visibleStage.current) return;
    visibleStage.current = stage;
    onStageChange(stage);
  }

  const followActiveStage = useEffectEvent(scrollToActiveStage);
  useEffect(() => {
    if (activeStage !== visibleStage.current) followActiveStage();
  }, [activeStage]);

  return (
    <>
      <StageTabs board={board} activeStage={activeStage} onSelect={onStageChange} />
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onContentSizeChange={scrollToActiveStage}
        contentContainerStyle={{ paddingRight: contentWidth - pageWidth }}
      >
        {JOB_STAGES.map((stage) => (
          <View
            key={stage}
            role="group"
            aria-label={STAGE_LABELS[stage]}
            style={[styles.page, { width: pageWidth, paddingLeft: screenMargin }]}
          >
            {isWide && <StageHeading stage={stage} />}
            <JobList stage={stage} items={board[stage]} isFiltered={isFiltered} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

/** A wide window shows more than one page, and the selected tab names only the first. */
function StageHeading({ stage }: { stage: JobStage }): ReactElement {
  const { icon, tone } = STAGE_APPEARANCES[stage];
  return (
    <View style={styles.heading}>
      <Icon name={icon} size={20} tone={tone} />
      <AppText variant="label" headingLevel={2}>
        {STAGE_LABELS[stage]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%', paddingTop: SPACING.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingBottom: SPACING.sm },
});
