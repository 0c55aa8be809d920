import type { TemplateTraits } from '@/types/template.types';

import type { Design } from '../createDesign';
import { CAPITALS, declareFontSize } from './cssHelpers';
import { COLUMN_PADDING } from './renderColumnCss';

/** Multiples of the text size. */
const NAME_SCALES: Record<TemplateTraits['nameSize'], number> = {
  small: 1.85,
  medium: 2.25,
  large: 2.7,
  oversized: 3.5,
};

const NAME_RULES: Record<TemplateTraits['name'], string> = {
  bold: '.name{font-weight:700;letter-spacing:-.015em}',
  regular: '',
  mixedWeight: '.name{letter-spacing:-.015em}.surname{font-weight:700}',
  twoTone: '.name{font-weight:700;letter-spacing:-.015em}.surname{color:var(--accent)}',
  capitals: `.name{${CAPITALS}}`,
  boldCapitals: `.name{font-weight:700;${CAPITALS}}`,
};

/** A generous mean character width, as a share of the font size. */
const CHARACTER_WIDTH = 0.62;

function getNameColumnWidth({ traits: { sidebar, headerAlign }, page }: Design): number {
  if (sidebar?.nameColumn === 'sidebar') return sidebar.width - 2 * COLUMN_PADDING;
  const sidebarWidth = sidebar?.nameColumn === 'main' ? sidebar.width : 0;
  return (page.width - 2 * page.marginX - sidebarWidth) * (headerAlign === 'split' ? 0.55 : 1);
}

/**
 * Shrinks a long name toward one line, but not below the `small` size, and further if its longest
 * word would otherwise be broken.
 */
function getNameFontSize(design: Design, name: string): number {
  const { traits, fontSize } = design;
  const isCapitals = traits.name === 'capitals' || traits.name === 'boldCapitals';
  const longestWordLength = name.split(' ').reduce((max, word) => Math.max(max, word.length), 1);
  const getFittingSize = (length: number): number =>
    getNameColumnWidth(design) / (length * CHARACTER_WIDTH);
  const isInSidebar = traits.sidebar?.nameColumn === 'sidebar';
  const size = Math.min(
    fontSize * NAME_SCALES[traits.nameSize],
    isInSidebar ? Infinity : Math.max(fontSize * NAME_SCALES.small, getFittingSize(name.length)),
    getFittingSize(longestWordLength),
  );
  return Math.max(fontSize, size * (isCapitals ? 0.86 : 1));
}

function renderHeadlineCss({ traits, fontSize }: Design): string {
  switch (traits.headline) {
    case 'accent':
      return `.headline{${declareFontSize(fontSize * 1.14, 1.35)};font-weight:700;color:var(--accent)}`;
    case 'muted':
      return `.headline{${declareFontSize(fontSize * 1.18, 1.35)};color:var(--muted)}`;
    case 'italic':
      return `.headline{${declareFontSize(fontSize * 1.2, 1.35)};font-style:italic;color:var(--accent)}`;
    case 'large':
      return `.headline{${declareFontSize(fontSize * 1.42, 1.3)};color:var(--muted)}`;
    case 'label':
      return `.headline{padding:4px 0 2px}.headline>span{display:inline-block;vertical-align:top;padding:3px 12px;border-radius:4px;font-weight:700;color:var(--on-accent);background:var(--accent)}`;
  }
}

export function renderNameCss(design: Design, name: string): string {
  const { traits } = design;
  return `
.name{${declareFontSize(getNameFontSize(design, name), 1.16)};color:var(--${traits.nameColor === 'accent' ? 'accent' : 'text'})}
${NAME_RULES[traits.name]}
.name,.headline{text-wrap:balance}
.name+.headline{margin-top:3px}
${renderHeadlineCss(design)}`;
}
