export { EditJobScreen as default } from '@/components/jobs/form/EditJobScreen';
