export { EntryScreen as default } from '@/components/editor/EntryScreen';
