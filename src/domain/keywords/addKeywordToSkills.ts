import { createSection } from '@/domain/editing/resumeFactories';
import { getOrderedSections } from '@/domain/editing/resumeSections';
import type { ResumeContent, SkillEntry, SkillSection } from '@/types/resume.types';

function listSkillSections(resume: ResumeContent): SkillSection[] {
  return getOrderedSections(resume).filter(
    (section): section is SkillSection => section.type === 'skills' && !section.hidden,
  );
}

function findSkillByName({ entries }: SkillSection, term: string): SkillEntry | undefined {
  return entries.find(({ name }) => name.trim().toLowerCase() === term.toLowerCase());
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
  const skillSections = listSkillSections(resume);
  const section = skillSections.find((other) => findSkillByName(other, term)) ?? skillSections[0];
  if (!section) {
    const created = createSection(createId(), 'skills');
    const sections = [...resume.sections, created];
    const sectionOrder = [...getOrderedSections(resume).map(({ id }) => id), created.id];
    return addKeywordToSkills({ ...resume, sections, sectionOrder }, term, createId);
  }

  const existing = findSkillByName(section, term);
  if (existing && !existing.hidden) return resume;
  const entries = existing
    ? section.entries.map((entry) => (entry === existing ? { ...entry, hidden: false } : entry))
    : [...section.entries, { id: createId(), name: term }];
  return {
    ...resume,
    sections: resume.sections.map((other) => (other === section ? { ...section, entries } : other)),
  };
}

/** Takes `term` out of the mutable `draft` again. A skill that `original` had is only hidden. */
export function withdrawSkill(draft: ResumeContent, original: ResumeContent, term: string): void {
  const wasListed = listSkillSections(original).some((section) => findSkillByName(section, term));
  for (const section of listSkillSections(draft)) {
    const skill = findSkillByName(section, term);
    if (skill && wasListed) skill.hidden = true;
    else if (skill) section.entries.splice(section.entries.indexOf(skill), 1);
  }
}
