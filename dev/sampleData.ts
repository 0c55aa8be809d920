import { getTemplate } from '@/data/templates';
import { FAMILY_SAMPLES } from '@/data/templates/samples';
import { addCalendarDays, toCalendarDate } from '@/domain/dates/calendarDates';
import type { Stores } from '@/store/createStores';
import type { JobStage } from '@/types/job.types';

const SAMPLE_TEMPLATE_IDS = ['quill', 'harbor', 'meridian'];

const SAMPLE_POSTING = `Requirements
- Advanced SQL and Python for data analysis and forecasting
- Experience with Tableau, dbt and Snowflake
- A/B testing, data modeling and KPI reporting

Nice to have
- Airflow, Looker and Git`;

/** Each job moves through `stages` in order. */
const SAMPLE_JOBS: {
  role: string;
  company: string;
  stages: JobStage[];
  followUpInDays?: number;
}[] = [
  { role: 'Insights Analyst', company: 'Juniper Books', stages: [] },
  {
    role: 'Senior Data Analyst',
    company: 'Larkspur Health',
    stages: ['applied'],
    followUpInDays: 0,
  },
  { role: 'BI Analyst', company: 'Tidewater Freight', stages: ['applied'], followUpInDays: 4 },
  { role: 'Health Data Analyst', company: 'Bluefern Care', stages: ['applied', 'interview'] },
  {
    role: 'Data Analyst II',
    company: 'Sable Hospitals',
    stages: ['applied', 'interview', 'offer'],
  },
  { role: 'Growth Analyst', company: 'Lumen Cycles', stages: ['applied', 'rejected'] },
];

export function loadSampleData({
  services,
  resumeLibraryStore,
  jobTrackerStore,
  snackbarStore,
}: Stores): void {
  const resumeIds = SAMPLE_TEMPLATE_IDS.map((templateId) => {
    const content = FAMILY_SAMPLES[getTemplate(templateId).family];
    return resumeLibraryStore
      .getState()
      .addResume({ title: content.headline ?? 'Sample', templateId, content });
  });
  const { addJob, moveJob, setFollowUpDate } = jobTrackerStore.getState();
  const today = toCalendarDate(services.getNow());

  for (const { role, company, stages, followUpInDays } of SAMPLE_JOBS) {
    const jobId = addJob({
      role,
      company,
      description: SAMPLE_POSTING,
      resumeId: resumeIds.at(-1),
    });
    if (!jobId) break;
    stages.forEach((stage) => moveJob(jobId, stage));
    if (followUpInDays !== undefined)
      void setFollowUpDate(jobId, addCalendarDays(today, followUpInDays));
  }
  snackbarStore.getState().showSnackbar('Sample data loaded');
}
