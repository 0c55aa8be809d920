import { defineFamily } from '../defineFamily';

/** Education and projects first, spaced so that a short resume fills its page. */
export const STUDENT_TEMPLATES = defineFamily(
  {
    family: 'Student',
    sectionTypes: ['education', 'projects', 'experience', 'skills', 'awards', 'volunteering'],
    style: { sizePt: 10.5, spacing: 'relaxed' },
    traits: { nameSize: 'large' },
  },
  [
    {
      name: 'Campus',
      style: { accent: '#1D4F91', font: 'Lato' },
      traits: {
        headerAlign: 'center',
        header: 'tintBand',
        nameColor: 'accent',
        headline: 'muted',
        heading: 'thickRuleBelow',
        entry: 'organizationFirst',
        entrySubtitle: 'italic',
        separator: '•',
      },
    },
    {
      name: 'Sprout',
      style: { accent: '#2E7D32', font: 'Source Sans 3', sizePt: 11 },
      traits: {
        header: 'panel',
        heading: 'pill',
        headingText: 'title',
        skills: 'separated',
        separator: '·',
        entrySubtitle: 'accent',
      },
    },
    {
      name: 'Varsity',
      style: { accent: '#8C1D2F', font: 'Roboto' },
      traits: {
        pageEdge: 'topAndBottom',
        headerAlign: 'center',
        name: 'boldCapitals',
        nameColor: 'accent',
        headline: 'muted',
        contact: 'ruled',
        heading: 'solidBand',
        headingAlign: 'center',
      },
    },
    {
      name: 'Debut',
      style: { accent: '#B4237A', font: 'Inter', sizePt: 10 },
      traits: {
        nameSize: 'oversized',
        headline: 'label',
        heading: 'highlight',
        headingText: 'large',
        headingColor: 'ink',
        dates: 'inline',
        separator: '·',
      },
    },
    {
      name: 'Primer',
      style: { accent: '#B45309', font: 'Lora', sizePt: 10 },
      traits: {
        header: 'shortRule',
        headline: 'italic',
        heading: 'dottedRuleBelow',
        headingText: 'large',
        summary: 'panel',
        entrySubtitle: 'italic',
      },
    },
    {
      name: 'Compass',
      style: { accent: '#0B6E87', font: 'IBM Plex Sans', sizePt: 10 },
      traits: {
        headerAlign: 'split',
        header: 'ruledTintBand',
        heading: 'marker',
        sectionBody: 'timeline',
        skills: 'chips',
        separator: '·',
      },
    },
    {
      name: 'Launch',
      style: { accent: '#4338CA', font: 'Lato' },
      traits: {
        sidebar: {
          side: 'right',
          width: 264,
          fill: 'tint',
          nameColumn: 'main',
          sectionTypes: ['skills', 'languages', 'awards', 'certifications'],
        },
        monogram: 'circle',
        contactIcons: true,
        name: 'twoTone',
        headline: 'muted',
        heading: 'shortRuleBelow',
        headingColor: 'ink',
        skills: 'chips',
        entrySubtitle: 'accent',
        dates: 'inline',
      },
    },
  ],
);
