import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button, Chip, ChipGroup } from '@/components/common';
import { FormTextField } from '@/components/common/FormTextField';
import { formatCalendarDateWithWeekday, toCalendarDate } from '@/domain/dates/calendarDates';
import { eventFormSchema } from '@/domain/tracking/jobFormSchema';
import { describeJobEvent } from '@/domain/tracking/jobHistory';
import { useStoreActions } from '@/hooks/useStores';
import type { JobEvent } from '@/types/job.types';

import { CalendarDatePicker } from '../CalendarDatePicker';
import { GuardedSheet } from '../GuardedSheet';
import { textAreaStyles } from '../textAreaStyles';
import { useToday } from '../useToday';

interface JobEventSheetProps {
  jobId: string;
  /** The entry to correct. Without it the sheet adds a note. */
  event?: JobEvent;
  onDismiss: () => void;
}

export function JobEventSheet({ jobId, event, onDismiss }: JobEventSheetProps): ReactElement {
  const today = useToday();
  const { addNote, correctEvent, deleteWithUndo } = useStoreActions('jobTrackerStore');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: {
      note: event?.note ?? '',
      date: event ? toCalendarDate(event.at) : today,
      isNoteRequired: !event || event.type === 'note',
    },
  });
  const { value: date, onChange: setDate } = useController({ control, name: 'date' }).field;

  const saveEvent = handleSubmit((values) => {
    if (event) correctEvent(event.id, values);
    else addNote(jobId, values);
    onDismiss();
  });

  function deleteEvent(deletedEvent: JobEvent): void {
    deleteWithUndo({ jobEvents: [deletedEvent] }, 'Deleted from the history');
    onDismiss();
  }

  const footer = (
    <>
      {event && event.type !== 'created' && (
        <Button variant="destructive" label="Delete" onPress={() => deleteEvent(event)} />
      )}
      <Button label="Save" onPress={saveEvent} />
    </>
  );

  return (
    <GuardedSheet
      title={event ? describeJobEvent(event).title : 'Add a note'}
      hasChanges={formState.isDirty}
      onDismiss={onDismiss}
      footer={footer}
    >
      <FormTextField
        control={control}
        name="note"
        label="Note"
        multiline
        autoFocus={!event}
        contentStyle={textAreaStyles.note}
      />
      <ChipGroup>
        <Chip
          icon="calendar-outline"
          label={`Date: ${formatCalendarDateWithWeekday(date, today)}`}
          trailingIcon="menu-down"
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <CalendarDatePicker
          label="When it happened"
          date={date}
          maxDate={today}
          onConfirm={setDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </GuardedSheet>
  );
}
