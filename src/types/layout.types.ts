import type { DetailSectionType, SkillSectionType } from './resume.types';

/** `href` is an http, https, mailto or tel URL, or null when `text` is not a link. */
export interface LayoutText {
  text: string;
  href: string | null;
}

export interface LayoutContact extends LayoutText {
  kind: 'email' | 'phone' | 'location' | 'link';
}

/** A field that the user left blank is an empty string. */
export interface LayoutEntry {
  id: string;
  title: string;
  organization: string;
  location: string;
  /** Such as "Jan 2022 – Present". */
  dates: string;
  /** The grade, authors, credential id and URL that the entry has. */
  details: LayoutText[];
  bullets: { id: string; text: string }[];
}

export interface LayoutSkill {
  name: string;
  level: string;
  /** The name with its level, such as "French (Fluent)". */
  text: string;
}

export interface LayoutSkillGroup {
  /** Empty for the skills that have no group. */
  label: string;
  skills: LayoutSkill[];
}

export type LayoutSection = { heading: string } & (
  | { kind: 'summary'; type: 'summary'; paragraphs: string[] }
  | { kind: 'entries'; type: DetailSectionType; entries: LayoutEntry[] }
  | { kind: 'skills'; type: SkillSectionType; groups: LayoutSkillGroup[] }
);

/** The printed content of a resume, in order and formatted. No string holds a control character. */
export interface ResumeLayout {
  name: string;
  headline: string;
  contacts: LayoutContact[];
  sections: LayoutSection[];
}
