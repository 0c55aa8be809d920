import { lazy, Suspense, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingState, Sheet } from '@/components/common';
import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDates';

const LOCALE = 'en-GB';

const Calendar = lazy(async () => {
  const { Calendar, enGB, registerTranslation } = await import('react-native-paper-dates');
  registerTranslation(LOCALE, enGB);
  return { default: Calendar };
});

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
  function handleChange(selection: { date: Date | undefined }): void {
    if (selection.date) onConfirm(toCalendarDate(selection.date));
    onDismiss();
  }

  return (
    <Sheet title={label} onDismiss={onDismiss} isFlush>
      <View style={styles.calendar}>
        <Suspense fallback={<LoadingState message="Opening the calendar…" />}>
          <Calendar
            mode="single"
            locale={LOCALE}
            startWeekOnMonday
            date={parseCalendarDate(date)}
            validRange={maxDate ? { endDate: parseCalendarDate(maxDate) } : undefined}
            onChange={handleChange}
          />
        </Suspense>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  /** The calendar fills its parent. This fits its header and a month of six weeks. */
  calendar: { height: 416 },
});
