import type { LayoutSection } from '@/types/layout.types';
import type { DetailSectionType } from '@/types/resume.types';
import type { TemplateTraits } from '@/types/template.types';

import { isOrganizationFirst } from '../isOrganizationFirst';
import { renderEntryBlocks, type EntryFormat } from './renderEntry';
import { renderSkillBlocks } from './renderSkills';
import { renderText, renderTextWithBoldNumbers } from './renderText';

function getEntryFormat(type: DetailSectionType, traits: TemplateTraits): EntryFormat {
  if (type === 'publications' && traits.hangingPublications) return 'citation';
  if (traits.entry === 'oneLine') return 'oneLine';
  return isOrganizationFirst(type, traits) ? 'organizationFirst' : 'titleFirst';
}

function renderBlocks(
  section: LayoutSection,
  traits: TemplateTraits,
  isInSidebar: boolean,
): string[] {
  switch (section.kind) {
    case 'summary': {
      const renderParagraph = traits.boldNumbers ? renderTextWithBoldNumbers : renderText;
      const paragraphs = section.paragraphs.map((text) => `<p>${renderParagraph(text)}</p>`);
      return [`<div class="summary">${paragraphs.join('')}</div>`];
    }
    case 'entries': {
      const format = isInSidebar ? 'stacked' : getEntryFormat(section.type, traits);
      return section.entries.flatMap((entry) => renderEntryBlocks(entry, format, traits));
    }
    case 'skills':
      return section.groups.flatMap((group) => renderSkillBlocks(group, traits, isInSidebar));
  }
}

export function renderHeading(heading: string): string {
  return `<h2 class="heading"><span>${renderText(heading)}</span></h2>`;
}

/** The heading shares an unbreakable block with the first content, so it never ends a page. */
export function renderSection(
  section: LayoutSection,
  traits: TemplateTraits,
  isInSidebar: boolean,
): string {
  const [firstBlock = '', ...otherBlocks] = renderBlocks(section, traits, isInSidebar);
  const start = `<div class="section-start keep">${renderHeading(section.heading)}${firstBlock}</div>`;
  return `<section class="section">${start}${otherBlocks.join('')}</section>`;
}
