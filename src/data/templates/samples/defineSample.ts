import type {
  DetailSectionType,
  Entry,
  ResumeContent,
  Section,
  SkillEntry,
  SkillSectionType,
} from '@/types/resume.types';

type SampleEntry = Pick<Entry, 'title' | 'org'> &
  Partial<Pick<Entry, 'location' | 'startDate' | 'endDate' | 'extra'>> & { bullets?: string[] };

/** Group label → skills. A skill is a name, or a name and a level. '' labels the ungrouped ones. */
type SampleSkills = Record<string, (string | [name: string, level: string])[]>;

interface SampleDefinition extends Pick<ResumeContent, 'headline' | 'contact' | 'summary'> {
  sections: Section[];
}

export function defineEntrySection(type: DetailSectionType, entries: SampleEntry[]): Section {
  return {
    id: type,
    type,
    collapsed: false,
    entries: entries.map(({ bullets = [], ...fields }, entryIndex) => ({
      id: `${type}-${entryIndex}`,
      location: '',
      startDate: null,
      endDate: null,
      extra: {},
      ...fields,
      bullets: bullets.map((text, index) => ({ id: `${type}-${entryIndex}-${index}`, text })),
    })),
  };
}

export function defineSkillSection(type: SkillSectionType, groups: SampleSkills): Section {
  const entries = Object.entries(groups).flatMap(([group, skills], groupIndex) =>
    skills.map((skill, index): SkillEntry => ({
      id: `${type}-${groupIndex}-${index}`,
      ...(typeof skill === 'string' ? { name: skill } : { name: skill[0], level: skill[1] }),
      ...(group ? { group } : {}),
    })),
  );
  return { id: type, type, collapsed: false, entries };
}

/** The people, employers and figures of every sample are invented. */
export function defineSample(definition: SampleDefinition): ResumeContent {
  return { ...definition, sectionOrder: definition.sections.map((section) => section.id) };
}
