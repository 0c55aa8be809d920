export { JobDetailScreen as default } from '@/components/jobs/detail/JobDetailScreen';
