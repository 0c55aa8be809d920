import { defineFamily } from '../defineFamily';

/** Serif type, thin rules and near-black colours. */
export const CLASSIC_TEMPLATES = defineFamily(
  {
    family: 'Classic',
    sectionTypes: ['experience', 'education', 'skills', 'certifications'],
    style: { sizePt: 10.5, spacing: 'normal' },
    traits: {
      headerAlign: 'center',
      headline: 'italic',
      headingColor: 'ink',
      entrySubtitle: 'italic',
    },
  },
  [
    {
      name: 'Quill',
      style: { accent: '#26282E', font: 'EB Garamond', sizePt: 11.5 },
      traits: {
        name: 'capitals',
        nameSize: 'large',
        heading: 'betweenRules',
        headingAlign: 'center',
        entry: 'oneLine',
      },
    },
    {
      name: 'Oxford',
      style: { accent: '#1F2F52', font: 'PT Serif' },
      traits: {
        header: 'doubleRule',
        nameColor: 'accent',
        headingColor: 'accent',
        entry: 'organizationFirst',
        separator: '•',
      },
    },
    {
      name: 'Bodley',
      style: { accent: '#6B1F2A', font: 'Lora', sizePt: 10 },
      traits: {
        name: 'regular',
        nameSize: 'large',
        heading: 'ruleBeside',
        headingAlign: 'center',
        headingColor: 'accent',
        separator: '·',
        skills: 'separated',
        header: 'shortRule',
      },
    },
    {
      name: 'Chancery',
      style: { accent: '#23402F', font: 'EB Garamond', sizePt: 11.5 },
      traits: {
        pageEdge: 'frame',
        margins: 'wide',
        nameSize: 'large',
        nameColor: 'accent',
        heading: 'shortRuleBelow',
        headingAlign: 'center',
        headingColor: 'accent',
        separator: '·',
        entry: 'oneLine',
      },
    },
    {
      name: 'Folio',
      style: { accent: '#2B2B2B', font: 'PT Serif' },
      traits: {
        headerAlign: 'left',
        header: 'thickRule',
        nameSize: 'large',
        heading: 'ruleBelow',
        headingText: 'large',
        sectionBody: 'indented',
      },
    },
    {
      name: 'Gazette',
      style: { accent: '#1C1C1C', font: 'Lora', sizePt: 10 },
      traits: {
        nameSize: 'oversized',
        contact: 'ruled',
        heading: 'doubleRuleBelow',
        summary: 'italic',
        separator: '•',
        skills: 'separated',
        entry: 'oneLine',
      },
    },
    {
      name: 'Heritage',
      style: { accent: '#5A3E22', font: 'EB Garamond', sizePt: 11.5 },
      traits: {
        header: 'frame',
        name: 'boldCapitals',
        nameColor: 'accent',
        heading: 'tintBand',
        headingAlign: 'center',
        entry: 'organizationFirst',
      },
    },
    {
      name: 'Sonnet',
      style: { accent: '#34405C', font: 'Lora', sizePt: 10 },
      traits: {
        header: 'ruledTintBand',
        name: 'regular',
        nameSize: 'large',
        heading: 'ruleBeside',
        headingText: 'italic',
        headingColor: 'accent',
        dates: 'inline',
        separator: '·',
      },
    },
  ],
);
