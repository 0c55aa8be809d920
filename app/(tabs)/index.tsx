export { HomeScreen as default } from '@/components/resumes/HomeScreen';
