import { createLazyScreen } from '@/components/app/createLazyScreen';

export default createLazyScreen('ResumeTemplatesScreen');
