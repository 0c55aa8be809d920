import { isSkillSection } from '@/domain/editing/resumeSections';
import type { Resume, Section } from '@/types/resume.types';

function removeHiddenEntries(section: Section): Section {
  const isVisible = (entry: { hidden?: boolean }): boolean => !entry.hidden;
  // Each branch narrows `entries` to one element type.
  return isSkillSection(section)
    ? { ...section, entries: section.entries.filter(isVisible) }
    : { ...section, entries: section.entries.filter(isVisible) };
}

/** The `Resume` record as indented JSON, without hidden sections and entries. */
export function serializeResumeJson(resume: Resume): string {
  const hiddenSectionIds = resume.sections.filter(({ hidden }) => hidden).map(({ id }) => id);
  const exportedResume: Resume = {
    ...resume,
    sections: resume.sections.filter(({ hidden }) => !hidden).map(removeHiddenEntries),
    sectionOrder: resume.sectionOrder.filter((id) => !hiddenSectionIds.includes(id)),
  };
  return `${JSON.stringify(exportedResume, null, 2)}\n`;
}
