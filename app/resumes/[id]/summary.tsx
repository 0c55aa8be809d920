export { ResumeSummaryScreen as default } from '@/components/writer/DraftScreens';
