export { ExportCenterScreen as default } from '@/components/export-center/ExportCenterScreen';
