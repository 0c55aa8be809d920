import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BANNER_SHAPE, Icon, Touchable } from '@/components/common';
import { MAX_BAR_FONT_SCALE, SPACING } from '@/constants/designTokens';
import { formatDueCount, formatDueJob, type FollowUpJob } from '@/domain/tracking/followUps';
import { useLayout } from '@/hooks/useLayout';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useToday } from '../useToday';
import { FollowUpSheet } from './FollowUpSheet';

const MAX_NAMED_JOB_COUNT = 6;

/** Mount it while `dueJobs` is not empty, so that its list closes with the last follow-up. */
export function FollowUpBanner({ dueJobs }: { dueJobs: readonly FollowUpJob[] }): ReactElement {
  const { tones } = useVitaeTheme();
  const { isWide, screenMargin } = useLayout();
  const today = useToday();
  const [isListOpen, setIsListOpen] = useState(false);
  const jobNames = dueJobs.slice(0, MAX_NAMED_JOB_COUNT).map((job) => formatDueJob(job, today));

  return (
    <>
      <Touchable
        onPress={() => setIsListOpen(true)}
        style={[
          styles.banner,
          { marginHorizontal: screenMargin, backgroundColor: tones.orange.container },
        ]}
      >
        <Icon name="bell-ring-outline" size={20} tone="orange" />
        <View style={styles.message}>
          <AppText
            variant="label"
            tone="orange"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.count}
          >
            {formatDueCount(dueJobs.length)}
          </AppText>
          {isWide && (
            <AppText
              tone="orange"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.names}
            >
              {jobNames.join(', ')}
            </AppText>
          )}
        </View>
        <AppText variant="label" tone="orange" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Review
        </AppText>
      </Touchable>
      {isListOpen && <FollowUpSheet dueJobs={dueJobs} onDismiss={() => setIsListOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { ...BANNER_SHAPE, marginBottom: SPACING.xs },
  message: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  count: { flexShrink: 1 },
  names: { flex: 1 },
});
