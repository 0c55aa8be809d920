import { useState, type ReactElement } from 'react';

import { ActionMenu, type ActionMenuProps, type MenuAction } from '@/components/common';
import { addCalendarDays, formatCalendarDateWithWeekday } from '@/domain/dates/calendarDates';
import { useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';

import { CalendarDatePicker } from '../CalendarDatePicker';
import { useToday } from '../useToday';

const DATE_PRESETS = [
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In 3 days', dayCount: 3 },
  { label: 'In a week', dayCount: 7 },
  { label: 'In 2 weeks', dayCount: 14 },
];

interface FollowUpMenuProps extends Omit<ActionMenuProps, 'actions'> {
  job: Job;
}

/** Sets, snoozes or removes the follow-up of `job`. */
export function FollowUpMenu({ job, ...menuProps }: FollowUpMenuProps): ReactElement {
  const today = useToday();
  const { setFollowUpDate } = useStoreActions('jobTrackerStore');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const setDate = (date: string | null): void => void setFollowUpDate(job.id, date);

  const actions: MenuAction[] = [
    ...DATE_PRESETS.map(({ label, dayCount }): MenuAction => {
      const date = addCalendarDays(today, dayCount);
      return {
        label,
        icon: 'clock-outline',
        description: formatCalendarDateWithWeekday(date, today),
        onPress: () => setDate(date),
      };
    }),
    { label: 'Choose a date', icon: 'calendar-outline', onPress: () => setIsPickerOpen(true) },
  ];
  if (job.followUpDate) {
    actions.push({
      label: 'Remove follow-up',
      icon: 'bell-off-outline',
      isDestructive: true,
      onPress: () => setDate(null),
    });
  }

  return (
    <>
      <ActionMenu {...menuProps} actions={actions} />
      {isPickerOpen && (
        <CalendarDatePicker
          label="Follow up on"
          date={job.followUpDate ?? today}
          onConfirm={setDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
