import { defineFamily } from '../defineFamily';

/** Dense and conservative, with the organisation first. */
export const FINANCE_TEMPLATES = defineFamily(
  {
    family: 'Finance',
    sectionTypes: ['experience', 'education', 'certifications', 'skills'],
    style: { sizePt: 10, spacing: 'compact' },
    traits: {
      entry: 'organizationFirst',
      entrySubtitle: 'italic',
      headingColor: 'ink',
      headline: 'muted',
    },
  },
  [
    {
      name: 'Ledger',
      style: { accent: '#1A1A1A', font: 'EB Garamond', sizePt: 11.5 },
      traits: {
        headerAlign: 'center',
        name: 'boldCapitals',
        nameSize: 'small',
        heading: 'thickRuleBelow',
        sectionBody: 'indented',
      },
    },
    {
      name: 'Sterling',
      style: { accent: '#14305A', font: 'PT Serif' },
      traits: {
        headerAlign: 'split',
        header: 'doubleRule',
        nameColor: 'accent',
        headingColor: 'accent',
        heading: 'ruleBelow',
        headingText: 'large',
        headline: 'italic',
        skills: 'separated',
        boldNumbers: true,
      },
    },
    {
      name: 'Bullion',
      style: { accent: '#7A5F1E', font: 'Lora', sizePt: 9.5 },
      traits: {
        header: 'topRule',
        nameSize: 'large',
        name: 'regular',
        headline: 'accent',
        contact: 'ruled',
        heading: 'ruleBeside',
        headingColor: 'accent',
        separator: '·',
        sectionBody: 'divided',
      },
    },
    {
      name: 'Equity',
      style: { accent: '#14532D', font: 'Source Sans 3', sizePt: 10.5 },
      traits: {
        header: 'rule',
        headerAlign: 'right',
        nameSize: 'large',
        name: 'mixedWeight',
        nameColor: 'accent',
        heading: 'solidBand',
        entrySubtitle: 'plain',
      },
    },
    {
      name: 'Treasury',
      style: { accent: '#1E3A5F', font: 'PT Serif' },
      traits: {
        pageEdge: 'frame',
        margins: 'wide',
        headerAlign: 'center',
        nameSize: 'large',
        nameColor: 'accent',
        contact: 'tintBar',
        heading: 'doubleRuleBelow',
        headingColor: 'accent',
        separator: '•',
      },
    },
    {
      name: 'Audit',
      style: { accent: '#37474F', font: 'IBM Plex Sans', sizePt: 9.5 },
      traits: {
        header: 'tintBand',
        headerAlign: 'split',
        name: 'boldCapitals',
        heading: 'edgedTintBand',
        entrySubtitle: 'plain',
        boldNumbers: true,
      },
    },
  ],
);
