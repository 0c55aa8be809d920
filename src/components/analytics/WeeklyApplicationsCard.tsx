import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText, Card } from '@/components/common';
import { SPACING } from '@/constants/designTokens';
import type { WeeklyApplications } from '@/domain/analytics/countWeeklyApplications';
import { formatDayAndMonth } from '@/domain/dates/calendarDates';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import { formatCount } from '@/utils/formatCount';

/** Gives the card the height of `FunnelCard`, which is beside it in two columns. */
const MAX_BAR_HEIGHT = 100;
const MIN_BAR_HEIGHT = 3;

export function WeeklyApplicationsCard({
  weeks,
}: {
  weeks: readonly WeeklyApplications[];
}): ReactElement {
  const { colors } = useVitaeTheme();
  const counts = weeks.map((week) => week.applicationCount);
  const maxCount = Math.max(1, ...counts);
  const totalCount = counts.reduce((sum, count) => sum + count, 0);

  return (
    <Card
      title="Applications per week"
      accessory={
        <AppText
          variant="caption"
          tone="neutral"
        >{`${totalCount} in ${weeks.length} weeks`}</AppText>
      }
    >
      <View style={styles.weeks}>
        {weeks.map(({ startDate, applicationCount }, index) => {
          const isCurrent = index === weeks.length - 1;
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * applicationCount) / maxCount);
          const date = formatDayAndMonth(startDate);
          return (
            <View
              key={startDate}
              accessible
              role="img"
              aria-label={`${isCurrent ? 'This week' : `Week of ${date}`}: ${formatCount(applicationCount, 'application')}`}
              style={styles.week}
            >
              <AppText
                variant="chart"
                weight="semibold"
                tone={applicationCount > 0 ? 'default' : 'neutral'}
                maxFontSizeMultiplier={1.3}
              >
                {applicationCount}
              </AppText>
              <Svg width="100%" height={height}>
                <Rect
                  width="100%"
                  height={height}
                  rx={4}
                  fill={applicationCount > 0 ? colors.primary : colors.outlineVariant}
                  fillOpacity={isCurrent || applicationCount === 0 ? 1 : 0.6}
                />
              </Svg>
              <AppText
                variant="chart"
                tone={isCurrent ? 'primary' : 'neutral'}
                maxFontSizeMultiplier={1.1}
                style={styles.date}
              >
                {date.replace(' ', '\n')}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  week: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  date: { textAlign: 'center' },
});
