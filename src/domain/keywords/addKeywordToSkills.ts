import { createSection } from '@/domain/editing/resumeFactories';
import { getOrderedSections } from '@/domain/editing/resumeSections';
import type { ResumeContent, SkillEntry, SkillSection } from '@/types/resume.types';

function showOrAppendSkill(entries: SkillEntry[], term: string, id: string): SkillEntry[] {
  const existing = entries.find((entry) => entry.name.trim().toLowerCase() === term.toLowerCase());
  if (!existing) return [...entries, { id, name: term }];
  if (!existing.hidden) return entries;
  return entries.map((entry) => (entry === existing ? { ...entry, hidden: false } : entry));
}

/**
 * Appends `term` to the first visible skills section, which is created if absent. A hidden skill of
 * that name is shown again. Returns `resume` itself when the skill is already listed, in any case.
 */
export function addKeywordToSkills<Content extends ResumeContent>(
  resume: Content,
  term: string,
  createId: () => string,
): Content {
  const skillSections = getOrderedSections(resume).filter(
    (section): section is SkillSection => section.type === 'skills' && !section.hidden,
  );
  const section =
    skillSections.find(({ entries }) =>
      entries.some((entry) => entry.name.trim().toLowerCase() === term.toLowerCase()),
    ) ?? skillSections[0];
  if (!section) {
    const created = createSection(createId(), 'skills');
    const sections = [...resume.sections, created];
    const sectionOrder = [...getOrderedSections(resume).map(({ id }) => id), created.id];
    return addKeywordToSkills({ ...resume, sections, sectionOrder }, term, createId);
  }

  const entries = showOrAppendSkill(section.entries, term, createId());
  if (entries === section.entries) return resume;
  return {
    ...resume,
    sections: resume.sections.map((other) => (other === section ? { ...section, entries } : other)),
  };
}
