import type { PaperSize, ResumeStyle } from '@/types/resume.types';
import type { Template } from '@/types/template.types';

/** The regions whose default paper is Letter, according to the Unicode CLDR. */
const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function getDefaultPaper(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function createDefaultStyle(template: Template, regionCode: string | null): ResumeStyle {
  return { ...template.defaultStyle, paper: getDefaultPaper(regionCode) };
}
