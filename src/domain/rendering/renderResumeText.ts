import type {
  LayoutEntry,
  LayoutSection,
  LayoutSkillGroup,
  ResumeLayout,
} from '@/types/layout.types';

function joinFields(fields: string[]): string {
  return fields.filter(Boolean).join(' | ');
}

function renderEntry(entry: LayoutEntry): string {
  return [
    joinFields([entry.title, entry.organization]),
    joinFields([entry.location, entry.dates]),
    joinFields(entry.details.map((detail) => detail.text)),
    ...entry.bullets.map((bullet) => `• ${bullet.text}`),
  ]
    .filter(Boolean)
    .join('\n');
}

function renderSkillGroup({ label, skills }: LayoutSkillGroup): string {
  const skillList = skills.map((skill) => skill.text).join(', ');
  return label ? `${label}: ${skillList}` : skillList;
}

function renderSectionBody(section: LayoutSection): string {
  switch (section.kind) {
    case 'summary':
      return section.paragraphs.join('\n');
    case 'entries':
      return section.entries.map(renderEntry).join('\n\n');
    case 'skills':
      return section.groups.map(renderSkillGroup).join('\n');
  }
}

/** The resume as plain text, with a blank line between sections and between entries. */
export function renderResumeText({ name, headline, contacts, sections }: ResumeLayout): string {
  const header = [name, headline, joinFields(contacts.map((contact) => contact.text))]
    .filter(Boolean)
    .join('\n');
  const sectionTexts = sections.map(
    (section) => `${section.heading.toUpperCase()}\n${renderSectionBody(section)}`,
  );
  return [header, ...sectionTexts].filter(Boolean).join('\n\n');
}
