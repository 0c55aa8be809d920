import { defineFamily } from '../defineFamily';

/** Results first, with numbers in bold. */
export const SALES_TEMPLATES = defineFamily(
  {
    family: 'Sales',
    sectionTypes: ['experience', 'awards', 'skills', 'education'],
    style: { sizePt: 10, spacing: 'normal' },
    traits: { boldNumbers: true, nameSize: 'large' },
  },
  [
    {
      name: 'Closer',
      style: { accent: '#B91C1C', font: 'Roboto' },
      traits: {
        header: 'darkBand',
        name: 'boldCapitals',
        headline: 'muted',
        contact: 'solidBar',
        heading: 'thickRuleBelow',
        headingColor: 'ink',
        summary: 'lead',
        entrySubtitle: 'accent',
      },
    },
    {
      name: 'Pipeline',
      style: { accent: '#0B63B8', font: 'Inter', sizePt: 9.5 },
      traits: {
        header: 'panel',
        headerAlign: 'split',
        heading: 'ruleBeside',
        headingText: 'large',
        sectionBody: 'timeline',
        skills: 'separated',
        separator: '·',
      },
    },
    {
      name: 'Quota',
      style: { accent: '#166534', font: 'Lato', sizePt: 10.5 },
      traits: {
        headerAlign: 'center',
        headline: 'label',
        pageEdge: 'top',
        heading: 'betweenRules',
        headingAlign: 'center',
        summary: 'panel',
        skills: 'chips',
        separator: '·',
      },
    },
    {
      name: 'Pitch',
      style: { accent: '#C2410C', font: 'Source Sans 3', sizePt: 10.5 },
      traits: {
        header: 'tintBand',
        nameSize: 'oversized',
        name: 'twoTone',
        headline: 'large',
        heading: 'tab',
        summary: 'accentBar',
        entry: 'oneLine',
      },
    },
    {
      name: 'Momentum',
      style: { accent: '#1E3A8A', font: 'IBM Plex Sans' },
      traits: {
        header: 'diagonalBand',
        headerAlign: 'right',
        name: 'mixedWeight',
        heading: 'edgedTintBand',
        entry: 'organizationFirst',
        entrySubtitle: 'accent',
        skills: 'separated',
        separator: '•',
      },
    },
    {
      name: 'Apex',
      style: { accent: '#0F766E', font: 'Roboto', sizePt: 9.5 },
      traits: {
        sidebar: {
          side: 'right',
          width: 256,
          fill: 'dark',
          nameColumn: 'top',
          sectionTypes: ['skills', 'languages', 'education', 'certifications', 'awards'],
        },
        header: 'ruledTintBand',
        contactIcons: true,
        monogram: 'square',
        heading: 'twoToneRuleBelow',
        headingColor: 'ink',
        skills: 'levelBars',
        entrySubtitle: 'accent',
      },
    },
  ],
);
