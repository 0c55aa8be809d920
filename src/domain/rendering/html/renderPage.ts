import type { ResumeLayout } from '@/types/layout.types';
import type { SidebarTraits, TemplateTraits } from '@/types/template.types';

import { splitIntoColumns } from '../splitIntoColumns';
import { renderContactList } from './renderContacts';
import { renderHeader, renderMonogram } from './renderHeader';
import { renderHeading, renderSection } from './renderSection';

function renderSections(layout: ResumeLayout, traits: TemplateTraits, isInSidebar = false): string {
  return layout.sections.map((section) => renderSection(section, traits, isInSidebar)).join('');
}

function renderColumns(
  layout: ResumeLayout,
  traits: TemplateTraits,
  sidebar: SidebarTraits,
  letterHtml: string,
): string {
  const columns = splitIntoColumns(layout, sidebar);
  const monogram = renderMonogram(layout.name, traits);
  const isNameOnTop = sidebar.nameColumn === 'top';
  const contactList = renderContactList(columns.sidebar.contacts, traits);
  const sidebarContent = [
    renderHeader({ ...columns.sidebar, contacts: [] }, traits, isNameOnTop ? '' : monogram),
    contactList && `<section class="section">${renderHeading('Contact')}${contactList}</section>`,
    renderSections(columns.sidebar, traits, true),
  ].join('');
  const surface = sidebar.fill === 'rule' ? 'paper' : sidebar.fill;
  const aside = `<aside class="sidebar on-${surface}">${sidebarContent}</aside>`;
  const main = `<div class="main">${renderHeader(columns.main, traits, '')}${renderSections(columns.main, traits)}${letterHtml}</div>`;
  // The column with the name comes first in the PDF's text, on whichever side it is drawn.
  const orderedColumns = sidebar.nameColumn === 'sidebar' ? aside + main : main + aside;
  return `${renderHeader(columns.top, traits, isNameOnTop ? monogram : '')}<div class="columns">${orderedColumns}</div>`;
}

/** The whole printed content. `letterHtml` follows the sections of the main column. */
export function renderPage(layout: ResumeLayout, traits: TemplateTraits, letterHtml = ''): string {
  const content = traits.sidebar
    ? renderColumns(layout, traits, traits.sidebar, letterHtml)
    : `${renderHeader(layout, traits, renderMonogram(layout.name, traits))}<div class="main">${renderSections(layout, traits)}${letterHtml}</div>`;
  return `<div class="page on-paper">${content}</div>`;
}
