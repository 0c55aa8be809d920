export { JobSummaryScreen as default } from '@/components/writer/DraftScreens';
