import type { ResumeDraft } from './resumeDraft';

/** The title of an imported resume. The report looks for a role in it, so a role is preferred. */
export function createImportTitle({
  content,
  settings,
}: Pick<ResumeDraft, 'content' | 'settings'>): string {
  const experience = content.sections.find((section) => section.type === 'experience');
  const latestTitle = experience?.type === 'experience' ? experience.entries[0]?.title : undefined;
  const headline = content.headline?.split(/ [|·•–—] /)[0];
  const titles = [settings?.title, headline, latestTitle, content.contact.name];
  return titles.find((title) => title?.trim())?.trim() ?? 'Imported resume';
}
