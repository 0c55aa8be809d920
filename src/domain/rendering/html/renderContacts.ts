import type { LayoutContact } from '@/types/layout.types';
import type { TemplateTraits } from '@/types/template.types';

import { splitContactsIntoRows } from '../splitContactsIntoRows';
import { joinWithSeparator, renderElement, renderLink } from './renderText';

const ICON_PATHS: Record<LayoutContact['kind'], string> = {
  email: 'M2 3.5h12v9H2zM2 4.5l6 4.5 6-4.5',
  phone: 'M5.5 1.5h5a1 1 0 0 1 1 1v11a1 1 0 0 1-1 1h-5a1 1 0 0 1-1-1v-11a1 1 0 0 1 1-1zM7.2 12h1.6',
  location:
    'M8 14.5S3.5 10 3.5 6.2a4.5 4.5 0 0 1 9 0C12.5 10 8 14.5 8 14.5zM8 4.8a1.4 1.4 0 1 0 .01 0',
  link: 'M8 2a6 6 0 1 0 .01 0zM2 8h12M8 2c-3.4 3-3.4 9 0 12 3.4-3 3.4-9 0-12',
};

function renderContact(contact: LayoutContact, hasIcon: boolean): string {
  const icon = hasIcon
    ? `<svg viewBox="0 0 16 16" aria-hidden="true"><path d="${ICON_PATHS[contact.kind]}"/></svg>`
    : '';
  return `<span class="contact">${icon}<span>${renderLink(contact)}</span></span>`;
}

export function renderContactList(contacts: LayoutContact[], traits: TemplateTraits): string {
  const rows = contacts.map((contact) => `<p>${renderContact(contact, traits.contactIcons)}</p>`);
  return renderElement(
    'div',
    `contacts ${traits.contactTable ? 'grid' : 'stacked'}`,
    rows.join(''),
  );
}

export function renderContactRows(contacts: LayoutContact[], traits: TemplateTraits): string {
  const rows = splitContactsIntoRows(contacts).map((row) => {
    const items = row.map((contact) => renderContact(contact, traits.contactIcons));
    const html = traits.contactIcons ? items.join(' ') : joinWithSeparator(items, traits.separator);
    return renderElement('p', traits.contactIcons ? 'icon-row' : 'text-row', html);
  });
  return renderElement('div', 'contacts', rows.join(''));
}
