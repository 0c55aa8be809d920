import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Icon, Touchable } from '@/components/common';
import { RADII, SPACING } from '@/constants/designTokens';
import { formatCalendarDate, toCalendarDate } from '@/domain/dates/calendarDates';
import { describeJobEvent } from '@/domain/tracking/jobHistory';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';
import type { JobEvent } from '@/types/job.types';

import { STAGE_APPEARANCES } from '../stageAppearance';
import { useToday } from '../useToday';
import { JobEventSheet } from './JobEventSheet';

export function HistoryCard({
  jobId,
  history,
}: {
  jobId: string;
  history: readonly JobEvent[];
}): ReactElement {
  const [openSheet, setOpenSheet] = useState<{ event?: JobEvent }>();
  return (
    <Card
      title="History"
      accessory={
        <Button
          variant="text"
          isCompact
          label="Add note"
          onPress={() => setOpenSheet({})}
          style={styles.addButton}
        />
      }
      style={styles.card}
    >
      {history.length === 0 && (
        <AppText tone="neutral">Moves, notes and follow-ups appear here.</AppText>
      )}
      <View>
        {history.map((event, index) => (
          <HistoryRow
            key={event.id}
            event={event}
            isLast={index === history.length - 1}
            onPress={() => setOpenSheet({ event })}
          />
        ))}
      </View>
      {openSheet && (
        <JobEventSheet
          jobId={jobId}
          event={openSheet.event}
          onDismiss={() => setOpenSheet(undefined)}
        />
      )}
    </Card>
  );
}

function HistoryRow({
  event,
  isLast,
  onPress,
}: {
  event: JobEvent;
  isLast: boolean;
  onPress: () => void;
}): ReactElement {
  const { colors, tones } = useVitaeTheme();
  const today = useToday();
  const { title, detail } = describeJobEvent(event);
  const { fill } = tones[event.to ? STAGE_APPEARANCES[event.to].tone : 'neutral'];

  return (
    <Touchable accessibilityHint="Edits the note and the date" onPress={onPress} style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: fill }]} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.outlineVariant }]} />}
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="label" weight="medium" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.date}>
            <AppText variant="caption" tone="neutral">
              {formatCalendarDate(toCalendarDate(event.at), today)}
            </AppText>
            <Icon name="pencil-outline" size={14} />
          </View>
        </View>
        {detail !== '' && (
          <AppText variant="chip" weight="regular" tone="neutral" numberOfLines={8}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.sm },
  addButton: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    borderRadius: RADII.control,
  },
  rail: { width: 24, alignItems: 'center', gap: 6, paddingTop: 5 },
  dot: { width: 10, height: 10, borderRadius: RADII.full },
  line: { flex: 1, width: 2 },
  text: { flex: 1, paddingBottom: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
