export { SentResumeScreen as default } from '@/components/jobs/detail/SentResumeScreen';
