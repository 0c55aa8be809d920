import type { FieldTarget } from '@/domain/editing/fieldPath';
import { getSectionTitle, isDetailSection } from '@/domain/editing/resumeSections';
import type { ResumeContent } from '@/types/resume.types';

/** Names the location of a matched keyword for the user: "Experience · Data Analyst, Fernhill". */
export function describeMatchLocation(resume: ResumeContent, target: FieldTarget): string {
  if (!('sectionId' in target)) return target.kind === 'headline' ? 'Headline' : 'Summary';
  const section = resume.sections.find(({ id }) => id === target.sectionId);
  if (!section) return '';
  const entry =
    'entryId' in target && isDetailSection(section)
      ? section.entries.find(({ id }) => id === target.entryId)
      : undefined;
  const entryLabel = [entry?.title, entry?.org].filter(Boolean).join(', ');
  return [getSectionTitle(section), entryLabel].filter(Boolean).join(' · ');
}
