export { AiSettingsScreen as default } from '@/components/ai/AiSettingsScreen';
