import { defineFamily } from '../defineFamily';

/** Licences and certifications first, in blue or teal. */
export const HEALTHCARE_TEMPLATES = defineFamily(
  {
    family: 'Healthcare',
    sectionTypes: ['certifications', 'experience', 'education', 'skills', 'languages'],
    style: { sizePt: 10, spacing: 'normal' },
    traits: {},
  },
  [
    {
      name: 'Harbor',
      style: { accent: '#00695C', font: 'Inter', sizePt: 9.5 },
      traits: { header: 'band', entry: 'oneLine', heading: 'thickRuleBelow', skills: 'separated' },
    },
    {
      name: 'Remedy',
      style: { accent: '#1565A8', font: 'Lato', sizePt: 10.5 },
      traits: {
        headerAlign: 'center',
        header: 'tintPanel',
        nameSize: 'large',
        nameColor: 'accent',
        headline: 'muted',
        heading: 'edgedTintBand',
        skills: 'separated',
        separator: '•',
      },
    },
    {
      name: 'Pulse',
      style: { accent: '#0E7490', font: 'Roboto' },
      traits: {
        headerAlign: 'split',
        header: 'accentBar',
        nameSize: 'large',
        heading: 'twoToneRuleBelow',
        headingText: 'large',
        entrySubtitle: 'accent',
        summary: 'panel',
      },
    },
    {
      name: 'Haven',
      style: { accent: '#2F6F68', font: 'Lora' },
      traits: {
        pageEdge: 'topAndBottom',
        name: 'regular',
        nameSize: 'large',
        headline: 'italic',
        contact: 'tintBar',
        heading: 'ruleBeside',
        headingText: 'large',
        entrySubtitle: 'italic',
        separator: '·',
      },
    },
    {
      name: 'Vital',
      style: { accent: '#1B4F8F', font: 'Source Sans 3', sizePt: 10.5 },
      traits: {
        name: 'mixedWeight',
        nameSize: 'large',
        nameColor: 'accent',
        headline: 'muted',
        header: 'thickRule',
        heading: 'pill',
        entry: 'organizationFirst',
        sectionBody: 'indented',
      },
    },
    {
      name: 'Clinic',
      style: { accent: '#0B7285', font: 'Lato' },
      traits: {
        sidebar: {
          side: 'left',
          width: 264,
          fill: 'tint',
          nameColumn: 'sidebar',
          sectionTypes: ['skills', 'languages', 'education', 'certifications'],
        },
        monogram: 'circle',
        contactIcons: true,
        headerAlign: 'center',
        heading: 'thickRuleBelow',
        skills: 'list',
        entrySubtitle: 'accent',
      },
    },
  ],
);
