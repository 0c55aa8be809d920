import { getResumeFont } from '@/data/resumeFonts';
import type { Template, TemplateFamily } from '@/types/template.types';

export interface TemplateFilter {
  family: TemplateFamily | null;
  isAtsSafeOnly: boolean;
  query: string;
}

export const EMPTY_TEMPLATE_FILTER: TemplateFilter = {
  family: null,
  isAtsSafeOnly: false,
  query: '',
};

function getSearchWords({ name, family, singleColumn, atsSafe, defaultStyle }: Template): string[] {
  const font = getResumeFont(defaultStyle.font);
  const layout = singleColumn ? 'one single column' : 'two columns sidebar';
  const fontCategory = font.category === 'serif' ? 'serif' : 'sans';
  return [name, family, layout, font.family, fontCategory, atsSafe ? 'ats safe' : '']
    .join(' ')
    .toLowerCase()
    .split(' ');
}

/** Each word of the query must start a word of the template's name, family, layout or font. */
export function filterTemplates(
  templates: readonly Template[],
  { family, isAtsSafeOnly, query }: TemplateFilter,
): Template[] {
  const queryWords = query
    .toLowerCase()
    .replace(/sans[ -]serif/, 'sans')
    .split(/[\s-]+/)
    .filter(Boolean);
  return templates.filter((template) => {
    if (family && template.family !== family) return false;
    if (isAtsSafeOnly && !template.atsSafe) return false;
    const searchWords = getSearchWords(template);
    return queryWords.every((queryWord) => searchWords.some((word) => word.startsWith(queryWord)));
  });
}
