import type { LayoutContact } from '@/types/layout.types';

/** Above this many characters, the links move to a row of their own. */
const MAX_SINGLE_ROW_LENGTH = 80;

/** Returns no empty row. */
export function splitContactsIntoRows(contacts: LayoutContact[]): LayoutContact[][] {
  const totalLength = contacts.reduce((sum, contact) => sum + contact.text.length, 0);
  const links = contacts.filter((contact) => contact.kind === 'link');
  const otherContacts = contacts.filter((contact) => contact.kind !== 'link');
  const rows = totalLength <= MAX_SINGLE_ROW_LENGTH ? [contacts] : [otherContacts, links];
  return rows.filter((row) => row.length > 0);
}
