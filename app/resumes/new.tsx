export { NewResumeScreen as default } from '@/components/templates/NewResumeScreen';
