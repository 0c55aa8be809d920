import type { ReactElement } from 'react';

import { Button, Icon, ListRow } from '@/components/common';
import { formatCalendarDateWithWeekday } from '@/domain/dates/calendarDates';
import { formatFollowUp, hasActiveFollowUp, isFollowUpDue } from '@/domain/tracking/followUps';
import { useStoreActions } from '@/hooks/useStores';
import type { Job } from '@/types/job.types';

import { FollowUpMenu } from '../followUps/FollowUpMenu';
import { RowWithActions } from '../RowWithActions';
import { useToday } from '../useToday';

function describeFollowUp(job: Job, today: string): { title: string; description: string } {
  const wishlistHint = 'Reminders start once you’ve applied';
  if (!job.followUpDate) {
    return {
      title: 'Set a follow-up',
      description: job.stage === 'wishlist' ? wishlistHint : 'Get a reminder on the day',
    };
  }
  const date = formatCalendarDateWithWeekday(job.followUpDate, today);
  return hasActiveFollowUp(job)
    ? { title: formatFollowUp(job.followUpDate, today), description: date }
    : { title: `Follow up ${date}`, description: wishlistHint };
}

export function FollowUpRow({ job }: { job: Job }): ReactElement {
  const today = useToday();
  const { completeFollowUp } = useStoreActions('jobTrackerStore');
  const isDue = isFollowUpDue(job, today);
  const tone = isDue ? 'orange' : undefined;
  const canComplete = hasActiveFollowUp(job);

  const doneButton = canComplete && (
    <Button variant="tonal" isCompact label="Mark done" onPress={() => completeFollowUp(job.id)} />
  );
  const menu = (
    <FollowUpMenu
      job={job}
      title={isDue ? 'Snooze until' : 'Follow up'}
      renderAnchor={(openMenu) => (
        <ListRow
          {...describeFollowUp(job, today)}
          icon={isDue ? 'bell-ring-outline' : 'bell-outline'}
          tone={tone}
          trailing={canComplete ? null : <Icon name="chevron-right" />}
          onPress={openMenu}
        />
      )}
    />
  );
  return <RowWithActions actions={doneButton}>{menu}</RowWithActions>;
}
