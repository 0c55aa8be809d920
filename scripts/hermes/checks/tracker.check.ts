import { countWeeklyApplications } from '@/domain/analytics/countWeeklyApplications';
import { formatCalendarDateWithWeekday } from '@/domain/dates/calendarDates';
import { findDuplicateJob } from '@/domain/tracking/findDuplicateJob';
import { proposeJobFields } from '@/domain/tracking/posting/proposeJobFields';
import { buildJob } from '@test/fixtures/builders';
import { SAMPLE_POSTING } from '@test/fixtures/sampleJobs';

import { assertEqual } from '../assertEqual';

export function run(): void {
  const job = buildJob({ stage: 'applied', createdAt: '2027-01-13T12:00:00.000Z' });
  const fields = proposeJobFields(SAMPLE_POSTING);
  const weeks = countWeeklyApplications([job], new Map(), '2027-01-14');

  assertEqual('role and company', [fields.role, fields.company], [job.role, job.company]);
  assertEqual('duplicate', findDuplicateJob({ ...fields, description: '' }, [job]), job);
  assertEqual('date', formatCalendarDateWithWeekday('2027-03-01', '2027-01-11'), 'Mon 1 Mar');
  assertEqual('current week', weeks.pop(), { startDate: '2027-01-11', applicationCount: 1 });
}
