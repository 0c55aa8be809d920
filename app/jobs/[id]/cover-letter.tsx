export { CoverLetterScreen as default } from '@/components/writer/DraftScreens';
