import type { LayoutEntry } from '@/types/layout.types';
import type { TemplateTraits } from '@/types/template.types';

import { escapeHtml } from '../escapeHtml';
import {
  joinWithSeparator,
  renderElement,
  renderLink,
  renderText,
  renderTextWithBoldNumbers,
} from './renderText';

/** `stacked` suits a sidebar, and `citation` has a hanging indent. */
export type EntryFormat = TemplateTraits['entry'] | 'stacked' | 'citation';

/** The HTML of the fields on each line above the bullets, without right-aligned dates. */
function arrangeFields(entry: LayoutEntry, format: EntryFormat, inlineDates: string): string[][] {
  const [primary = '', secondary = ''] = (
    format === 'organizationFirst'
      ? [entry.organization, entry.title]
      : [entry.title, entry.organization]
  ).filter(Boolean);
  const title = renderElement('h3', 'entry-title', renderText(primary));
  const subtitle = renderElement('span', 'entry-subtitle', renderText(secondary));
  const location = renderElement('span', 'meta', renderText(entry.location));
  const details = entry.details.map((detail) => renderElement('span', 'meta', renderLink(detail)));
  switch (format) {
    case 'citation':
      return [[title], [subtitle, location, inlineDates, ...details]];
    case 'oneLine':
      return [[title, subtitle, location, inlineDates], details];
    case 'stacked':
      return [[title], [subtitle], [location], [inlineDates], ...details.map((html) => [html])];
    case 'titleFirst':
    case 'organizationFirst':
      return [[title], [subtitle, location, inlineDates], details];
  }
}

function renderEntryHead(entry: LayoutEntry, format: EntryFormat, traits: TemplateTraits): string {
  const dates = renderElement('span', 'dates', escapeHtml(entry.dates));
  const hasRightDates = traits.dates === 'right' && format !== 'stacked' && format !== 'citation';
  const [firstLine = '', ...otherLines] = arrangeFields(entry, format, hasRightDates ? '' : dates)
    .map((fields) => joinWithSeparator(fields, traits.separator))
    .filter(Boolean);
  const firstRow = renderElement('div', 'entry-lead', firstLine) + (hasRightDates ? dates : '');
  return (
    renderElement('div', 'entry-row', firstRow) +
    otherLines.map((line) => `<p>${line}</p>`).join('')
  );
}

function renderBullets(bullets: LayoutEntry['bullets'], traits: TemplateTraits): string {
  const renderBulletText = traits.boldNumbers ? renderTextWithBoldNumbers : renderText;
  const items = bullets.map(
    ({ id, text }) => `<li data-bullet-id="${escapeHtml(id)}">${renderBulletText(text)}</li>`,
  );
  return renderElement('ul', 'bullets', items.join(''));
}

/**
 * Returns two blocks: the head with the first bullet, which stay on one page, and the other
 * bullets. WebKit honours `break-inside` on a block but not `break-after`.
 */
export function renderEntryBlocks(
  entry: LayoutEntry,
  format: EntryFormat,
  traits: TemplateTraits,
): string[] {
  const start =
    renderEntryHead(entry, format, traits) + renderBullets(entry.bullets.slice(0, 1), traits);
  return [
    renderElement('div', `entry entry-start ${format}`, start),
    renderElement('div', 'entry', renderBullets(entry.bullets.slice(1), traits)),
  ];
}
