export { ResumeTemplatesScreen as default } from '@/components/templates/ResumeTemplatesScreen';
