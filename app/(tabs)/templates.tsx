export { TemplatesTabScreen as default } from '@/components/templates/TemplatesTabScreen';
