export { JobsScreen as default } from '@/components/jobs/board/JobsScreen';
