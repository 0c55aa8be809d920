import type { ResumeLayout } from '@/types/layout.types';
import type { TemplateTraits } from '@/types/template.types';

import { escapeHtml } from '../escapeHtml';
import { HEADER_SURFACES } from '../headerSurfaces';
import { renderContactList, renderContactRows } from './renderContacts';
import { renderElement, renderText } from './renderText';

/** The words of `name` without the credentials after a comma, as in "Ana Ruiz, RN". */
function getNameWords(name: string): string[] {
  const [personalName = ''] = name.split(',');
  return personalName.split(' ').filter(Boolean);
}

export function renderMonogram(name: string, traits: TemplateTraits): string {
  if (traits.monogram === 'none') return '';
  const initials = getNameWords(name).map((word) => /\p{L}/u.exec(word)?.[0] ?? '');
  const text = [initials.shift(), initials.pop()].join('').toUpperCase();
  return text && `<div class="monogram" aria-hidden="true">${escapeHtml(text)}</div>`;
}

function renderName(name: string): string {
  const surnameIndex = getNameWords(name).slice(0, -1).join(' ').length;
  const givenNames = renderElement('span', 'given-names', renderText(name.slice(0, surnameIndex)));
  const surname = renderElement('span', 'surname', renderText(name.slice(surnameIndex)));
  return renderElement('h1', 'name', givenNames + surname);
}

/** The name, headline and contact details that `layout` has, after `monogramHtml`. */
export function renderHeader(
  { name, headline, contacts }: ResumeLayout,
  traits: TemplateTraits,
  monogramHtml: string,
): string {
  const isSplit = traits.headerAlign === 'split';
  const contactsHtml =
    isSplit || traits.contactTable
      ? renderContactList(contacts, traits)
      : renderContactRows(contacts, traits);
  const hasContactBar = traits.contact !== 'plain';
  const identity = [
    renderName(name),
    renderElement('p', 'headline', headline && `<span>${renderText(headline)}</span>`),
    hasContactBar || isSplit ? '' : contactsHtml,
  ].join('');
  const surface = HEADER_SURFACES[traits.header];
  const header = renderElement(
    'header',
    surface ? `header on-${surface}` : 'header',
    monogramHtml +
      renderElement('div', 'identity', identity) +
      (isSplit && !hasContactBar ? contactsHtml : ''),
  );
  if (!hasContactBar) return header;
  const barClassName = traits.contact === 'solidBar' ? 'contact-bar on-solid' : 'contact-bar';
  return header + renderElement('div', barClassName, contactsHtml);
}
