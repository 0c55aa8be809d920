import { defineFamily } from '../defineFamily';

/** For several pages, with publications in a hanging indent. */
export const ACADEMIC_TEMPLATES = defineFamily(
  {
    family: 'Academic',
    sectionTypes: ['education', 'experience', 'publications', 'awards', 'skills', 'languages'],
    style: { sizePt: 10.5, spacing: 'normal' },
    traits: { hangingPublications: true, entrySubtitle: 'italic', headline: 'italic' },
  },
  [
    {
      name: 'Thesis',
      style: { accent: '#1F1F1F', font: 'EB Garamond', sizePt: 11.5 },
      traits: {
        margins: 'wide',
        headerAlign: 'center',
        name: 'regular',
        nameSize: 'large',
        heading: 'ruleBelow',
        headingText: 'large',
        headingColor: 'ink',
        sectionBody: 'indented',
        separator: '·',
      },
    },
    {
      name: 'Faculty',
      style: { accent: '#7B1E2B', font: 'PT Serif', sizePt: 10 },
      traits: {
        headerAlign: 'split',
        header: 'thickRule',
        nameColor: 'accent',
        heading: 'plain',
        sectionBody: 'hanging',
      },
    },
    {
      name: 'Scholar',
      style: { accent: '#1F5C99', font: 'Source Sans 3' },
      traits: {
        name: 'mixedWeight',
        nameSize: 'oversized',
        headline: 'large',
        heading: 'ruleBeside',
        headingText: 'large',
        dates: 'inline',
        sectionBody: 'indented',
        separator: '•',
      },
    },
    {
      name: 'Lyceum',
      style: { accent: '#24503C', font: 'Lora', sizePt: 10 },
      traits: {
        pageEdge: 'left',
        name: 'capitals',
        nameSize: 'large',
        nameColor: 'accent',
        contact: 'ruled',
        heading: 'tintBand',
        headingText: 'title',
        entry: 'organizationFirst',
      },
    },
    {
      name: 'Tenure',
      style: { accent: '#402C6B', font: 'EB Garamond', sizePt: 11.5 },
      traits: {
        header: 'accentBar',
        nameSize: 'large',
        heading: 'dottedRuleBelow',
        headingText: 'italic',
        summary: 'accentBar',
        entry: 'oneLine',
      },
    },
  ],
);
