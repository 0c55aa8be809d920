import type { Resume } from '@/types/resume.types';

/** `index` may be one past the last link. Blank links at the end of the list are removed. */
export function setLinkText(draft: Resume, index: number, text: string): void {
  const { links } = draft.contact;
  links[index] = text;
  while (links[links.length - 1] === '') links.pop();
}

export function deleteLink(draft: Resume, index: number): void {
  draft.contact.links.splice(index, 1);
}
