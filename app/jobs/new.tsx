export { NewJobScreen as default } from '@/components/jobs/form/NewJobScreen';
