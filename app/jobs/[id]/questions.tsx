export { InterviewQuestionsScreen as default } from '@/components/writer/InterviewQuestionsScreen';
