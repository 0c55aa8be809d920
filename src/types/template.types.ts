import type { ResumeStyle, SectionType } from './resume.types';

export const TEMPLATE_FAMILIES = [
  'Classic',
  'Modern',
  'Minimal',
  'Compact',
  'Student',
  'Executive',
  'Tech',
  'Creative',
  'Healthcare',
  'Finance',
  'Academic',
  'Sales',
  'Designer',
] as const;

export type TemplateFamily = (typeof TEMPLATE_FAMILIES)[number];

export interface SidebarTraits {
  side: 'left' | 'right';
  /** In CSS pixels, including the page margin on its side. */
  width: number;
  fill: 'rule' | 'gray' | 'tint' | 'solid' | 'dark';
  /** The column that holds the name. `top` spans both. */
  nameColumn: 'top' | 'main' | 'sidebar';
  sectionTypes: readonly SectionType[];
}

/** The design choices that the renderer draws. `docs/templates.md` describes each value. */
export interface TemplateTraits {
  margins: 'narrow' | 'normal' | 'wide';
  pageEdge: 'none' | 'top' | 'topAndBottom' | 'left' | 'corner' | 'frame';
  headerAlign: 'left' | 'center' | 'right' | 'split';
  header:
    | 'plain'
    | 'rule'
    | 'thickRule'
    | 'doubleRule'
    | 'shortRule'
    | 'topRule'
    | 'accentBar'
    | 'frame'
    | 'panel'
    | 'tintPanel'
    | 'band'
    | 'darkBand'
    | 'diagonalBand'
    | 'tintBand'
    | 'ruledTintBand';
  nameSize: 'small' | 'medium' | 'large' | 'oversized';
  name: 'bold' | 'regular' | 'mixedWeight' | 'twoTone' | 'capitals' | 'boldCapitals';
  nameColor: 'ink' | 'accent';
  headline: 'accent' | 'muted' | 'italic' | 'large' | 'label';
  contact: 'plain' | 'ruled' | 'tintBar' | 'solidBar';
  /** The character between contact details and between the fields of an entry. */
  separator: '|' | '·' | '•';
  contactIcons: boolean;
  /** Sets the contact details in a grid of cells. */
  contactTable: boolean;
  monogram: 'none' | 'circle' | 'square' | 'ring';
  heading:
    | 'plain'
    | 'ruleBelow'
    | 'thickRuleBelow'
    | 'doubleRuleBelow'
    | 'dottedRuleBelow'
    | 'twoToneRuleBelow'
    | 'shortRuleBelow'
    | 'ruleAbove'
    | 'ruleBeside'
    | 'betweenRules'
    | 'accentBar'
    | 'marker'
    | 'highlight'
    | 'tintBand'
    | 'edgedTintBand'
    | 'solidBand'
    | 'pill'
    | 'tab';
  headingText: 'capitals' | 'title' | 'large' | 'italic';
  headingAlign: 'left' | 'center';
  headingColor: 'ink' | 'accent';
  summary: 'plain' | 'lead' | 'italic' | 'panel' | 'accentBar';
  entry: 'titleFirst' | 'organizationFirst' | 'oneLine';
  dates: 'right' | 'inline';
  /** The style of the field that follows the bold one. */
  entrySubtitle: 'plain' | 'italic' | 'accent';
  sectionBody: 'plain' | 'indented' | 'hanging' | 'timeline' | 'divided';
  skills: 'commas' | 'separated' | 'chips' | 'list' | 'levelBars';
  boldNumbers: boolean;
  hangingPublications: boolean;
  /** Null for a single-column template. */
  sidebar: SidebarTraits | null;
}

export interface Template {
  id: string;
  family: TemplateFamily;
  name: string;
  singleColumn: boolean;
  atsSafe: boolean;
  traits: TemplateTraits;
  defaultStyle: Omit<ResumeStyle, 'paper'>;
  /** The sections of a new resume, in order. */
  sectionTypes: readonly SectionType[];
}
