import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Sheet, Touchable } from '@/components/common';
import { MAX_BAR_FONT_SCALE, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/designTokens';
import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDates';
import { listMonthWeeks } from '@/domain/tracking/calendarMonth';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useVitaeTheme } from '@/hooks/useVitaeTheme';

import { useToday } from './useToday';

const WEEKDAY_LABELS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
const DAY_MARKER_SIZE = 40;

interface CalendarDatePickerProps {
  label: string;
  date: string;
  maxDate?: string;
  onConfirm: (date: string) => void;
  /** Also called after `onConfirm`. */
  onDismiss: () => void;
}

/** Picks a local calendar date in one tap. Mount it while it is open. */
export function CalendarDatePicker({
  label,
  date,
  maxDate,
  onConfirm,
  onDismiss,
}: CalendarDatePickerProps): ReactElement {
  const [month, setMonth] = useState(() => startOfMonth(parseCalendarDate(date)));
  const monthLabel = format(month, 'MMMM yyyy');
  const nextMonth = addMonths(month, 1);
  const isAfterMaxDate = (day: Date): boolean =>
    maxDate !== undefined && toCalendarDate(day) > maxDate;
  useAnnouncement(monthLabel);

  function confirmDay(day: Date): void {
    onConfirm(toCalendarDate(day));
    onDismiss();
  }

  return (
    <Sheet title={label} onDismiss={onDismiss} isFlush>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="title" role="status" style={styles.centeredText}>
          {monthLabel}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={isAfterMaxDate(nextMonth)}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LABELS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            tone="neutral"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.centeredText}
          >
            {weekday}
          </AppText>
        ))}
      </View>
      {listMonthWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) =>
            day ? (
              <DayButton
                key={dayIndex}
                day={day}
                isSelected={toCalendarDate(day) === date}
                isDisabled={isAfterMaxDate(day)}
                onPress={() => confirmDay(day)}
              />
            ) : (
              <View key={dayIndex} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </Sheet>
  );
}

interface DayButtonProps {
  day: Date;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function DayButton({ day, isSelected, isDisabled, onPress }: DayButtonProps): ReactElement {
  const { colors } = useVitaeTheme();
  const isToday = toCalendarDate(day) === useToday();
  const labelParts = [
    format(day, 'EEEE d MMMM yyyy'),
    isToday && 'today',
    isSelected && 'selected',
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.day}
    >
      <View
        style={[
          styles.marker,
          isToday && [styles.todayMarker, { borderColor: colors.primary }],
          isSelected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          weight={isToday || isSelected ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={isSelected && { color: colors.onPrimary }}
        >
          {day.getDate()}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  centeredText: { flex: 1, textAlign: 'center' },
  week: { flexDirection: 'row', paddingHorizontal: 2 },
  day: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  marker: {
    width: DAY_MARKER_SIZE,
    height: DAY_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  todayMarker: { borderWidth: 1 },
});
