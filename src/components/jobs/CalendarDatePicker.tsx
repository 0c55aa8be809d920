import { lazy, Suspense, type ReactElement } from 'react';

import { parseCalendarDate, toCalendarDate } from '@/domain/dates/calendarDates';

const LOCALE = 'en-GB';

const DatePickerModal = lazy(async () => {
  const { DatePickerModal, enGB, registerTranslation } = await import('react-native-paper-dates');
  registerTranslation(LOCALE, enGB);
  return { default: DatePickerModal };
});

interface CalendarDatePickerProps {
  label: string;
  date: string;
  maxDate?: string;
  onConfirm: (date: string) => void;
  /** Also called after `onConfirm`. */
  onDismiss: () => void;
}

/** Picks a local calendar date. Mount it while it is open. */
export function CalendarDatePicker({
  label,
  date,
  maxDate,
  onConfirm,
  onDismiss,
}: CalendarDatePickerProps): ReactElement {
  function handleConfirm(selection: { date: Date | undefined }): void {
    if (selection.date) onConfirm(toCalendarDate(selection.date));
    onDismiss();
  }

  return (
    <Suspense>
      <DatePickerModal
        visible
        mode="single"
        locale={LOCALE}
        label={label}
        startWeekOnMonday
        inputEnabled={false}
        date={parseCalendarDate(date)}
        validRange={{
          endDate: maxDate ? parseCalendarDate(maxDate) : undefined,
        }}
        onConfirm={handleConfirm}
        onDismiss={onDismiss}
      />
    </Suspense>
  );
}
