import type { ScoreCategory } from '@/types/report.types';

export const CATEGORY_LABELS: Record<ScoreCategory, string> = {
  parseability: 'Parseability',
  contact: 'Contact info',
  sections: 'Sections',
  keywords: 'Keywords',
  experience: 'Experience',
  language: 'Language',
  length: 'Length',
  dates: 'Dates',
  design: 'Design',
};
