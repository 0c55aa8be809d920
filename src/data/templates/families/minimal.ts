import { defineFamily } from '../defineFamily';

/** White space and weight in place of ornament. */
export const MINIMAL_TEMPLATES = defineFamily(
  {
    family: 'Minimal',
    sectionTypes: ['experience', 'education', 'skills'],
    style: { sizePt: 10, spacing: 'normal' },
    traits: { margins: 'wide', heading: 'plain', headline: 'muted', separator: '·' },
  },
  [
    {
      name: 'Linen',
      style: { accent: '#7A5C3E', font: 'Lato', sizePt: 10.5 },
      traits: {
        header: 'tintBand',
        name: 'regular',
        nameSize: 'large',
        headingText: 'capitals',
        dates: 'inline',
      },
    },
    {
      name: 'Paper',
      style: { accent: '#2453B3', font: 'Inter' },
      traits: {
        name: 'twoTone',
        heading: 'ruleAbove',
        headingText: 'title',
        sectionBody: 'hanging',
        margins: 'normal',
      },
    },
    {
      name: 'Whisper',
      style: { accent: '#4F6B82', font: 'Source Sans 3', sizePt: 10.5 },
      traits: {
        headerAlign: 'center',
        name: 'capitals',
        nameSize: 'oversized',
        nameColor: 'accent',
        contact: 'tintBar',
        summary: 'italic',
        sectionBody: 'hanging',
        entry: 'oneLine',
        skills: 'separated',
      },
    },
    {
      name: 'Basel',
      style: { accent: '#D0231A', font: 'Inter', sizePt: 9.5 },
      traits: {
        nameSize: 'oversized',
        headline: 'accent',
        header: 'topRule',
        headingText: 'large',
        headingColor: 'ink',
        entry: 'oneLine',
      },
    },
    {
      name: 'Haiku',
      style: { accent: '#3F5B4B', font: 'Lora' },
      traits: {
        name: 'regular',
        nameSize: 'large',
        nameColor: 'accent',
        headerAlign: 'right',
        headline: 'italic',
        headingText: 'italic',
        summary: 'lead',
        sectionBody: 'indented',
        entrySubtitle: 'italic',
      },
    },
    {
      name: 'Birch',
      style: { accent: '#4D6B2F', font: 'IBM Plex Sans' },
      traits: {
        name: 'mixedWeight',
        nameSize: 'large',
        headerAlign: 'split',
        heading: 'marker',
        headingColor: 'ink',
        sectionBody: 'indented',
        entrySubtitle: 'accent',
      },
    },
    {
      name: 'Slate',
      style: { accent: '#3B4A5A', font: 'Roboto' },
      traits: {
        pageEdge: 'left',
        name: 'boldCapitals',
        nameColor: 'accent',
        heading: 'shortRuleBelow',
        sectionBody: 'divided',
        entry: 'organizationFirst',
      },
    },
    {
      name: 'Margin',
      style: { accent: '#9A3B26', font: 'Source Sans 3', sizePt: 10.5 },
      traits: {
        sidebar: {
          side: 'left',
          width: 240,
          fill: 'rule',
          nameColumn: 'top',
          sectionTypes: ['skills', 'languages', 'education', 'certifications', 'awards'],
        },
        margins: 'normal',
        header: 'rule',
        name: 'regular',
        nameSize: 'oversized',
        headline: 'accent',
        skills: 'list',
        dates: 'inline',
      },
    },
  ],
);
