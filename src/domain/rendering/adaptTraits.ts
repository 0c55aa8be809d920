import type { ResumeLayout } from '@/types/layout.types';
import type { Template, TemplateTraits } from '@/types/template.types';

/** The share of a split header that its contact details may take. */
export const SPLIT_CONTACTS_WIDTH_RATIO = 0.44;
/** A longer name would take three lines beside the contact details. */
const MAX_SPLIT_NAME_LENGTH = 36;

interface PrintConditions {
  canPaintMargins: boolean;
  /** The approximate number of characters in a full line. */
  lineLength: number;
}

/** Only a single column with right-aligned dates needs the footer. */
export function hasPageFooter({ sections }: ResumeLayout, traits: TemplateTraits): boolean {
  return (
    !traits.sidebar &&
    traits.dates === 'right' &&
    sections.some(
      (section) => section.kind === 'entries' && section.entries.some((entry) => entry.dates),
    )
  );
}

function hasFullLine({ sections }: ResumeLayout, lineLength: number): boolean {
  return sections
    .flatMap((section) => {
      if (section.kind === 'skills') return [];
      if (section.kind === 'summary') return section.paragraphs;
      return section.entries.flatMap((entry) => entry.bullets.map(({ text }) => text));
    })
    .some((text) => text.length >= lineLength);
}

/**
 * An address that wraps is extracted in pieces. With no text below them, the contact details are
 * taken for a second column and extracted last.
 */
function canSplitHeader(layout: ResumeLayout, traits: TemplateTraits, lineLength: number): boolean {
  const maxContactLength = lineLength * SPLIT_CONTACTS_WIDTH_RATIO;
  return (
    layout.name.length <= MAX_SPLIT_NAME_LENGTH &&
    layout.contacts.every(({ text }) => text.length <= maxContactLength) &&
    (hasPageFooter(layout, traits) || hasFullLine(layout, lineLength))
  );
}

/**
 * The traits of `template`, with those replaced that would make an extractor misread `layout`.
 * Right-aligned dates need the page footer (see `renderPageCss`), which is drawn in a margin.
 */
export function adaptTraits(
  layout: ResumeLayout,
  template: Template,
  { canPaintMargins, lineLength }: PrintConditions,
): TemplateTraits {
  const traits = { ...template.traits };
  if (!template.atsSafe) return traits;
  if (!canPaintMargins) traits.dates = 'inline';
  if (traits.headerAlign === 'split' && !canSplitHeader(layout, traits, lineLength)) {
    traits.headerAlign = 'left';
  }
  return traits;
}
