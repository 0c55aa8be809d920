import { defineFamily } from '../defineFamily';

/** Narrow margins and one-line entries, for a long career on one page. */
export const COMPACT_TEMPLATES = defineFamily(
  {
    family: 'Compact',
    sectionTypes: ['experience', 'skills', 'education', 'certifications'],
    style: { sizePt: 9.5, spacing: 'compact' },
    traits: { margins: 'narrow', entry: 'oneLine', nameSize: 'small' },
  },
  [
    {
      name: 'Brief',
      style: { accent: '#1E4E8C', font: 'Source Sans 3', sizePt: 10 },
      traits: {
        headerAlign: 'split',
        header: 'thickRule',
        nameSize: 'medium',
        nameColor: 'accent',
        headline: 'muted',
        heading: 'ruleBeside',
      },
    },
    {
      name: 'Digest',
      style: { accent: '#22262B', font: 'PT Serif' },
      traits: {
        headerAlign: 'center',
        contact: 'ruled',
        headline: 'italic',
        heading: 'tintBand',
        headingAlign: 'center',
        headingColor: 'ink',
        entrySubtitle: 'italic',
        nameSize: 'medium',
        separator: '•',
      },
    },
    {
      name: 'Capsule',
      style: { accent: '#0F6B5C', font: 'Roboto' },
      traits: {
        header: 'band',
        headerAlign: 'split',
        nameSize: 'medium',
        heading: 'tab',
        skills: 'separated',
        separator: '·',
      },
    },
    {
      name: 'Precis',
      style: { accent: '#8A2432', font: 'Lato', sizePt: 10 },
      traits: {
        header: 'accentBar',
        nameSize: 'medium',
        name: 'twoTone',
        headline: 'muted',
        heading: 'twoToneRuleBelow',
        entrySubtitle: 'accent',
        sectionBody: 'divided',
      },
    },
    {
      name: 'Index',
      style: { accent: '#33415C', font: 'IBM Plex Sans' },
      traits: {
        contact: 'solidBar',
        name: 'boldCapitals',
        heading: 'edgedTintBand',
        headingText: 'title',
        sectionBody: 'indented',
      },
    },
    {
      name: 'Duplex',
      style: { accent: '#1B5E9B', font: 'Source Sans 3', sizePt: 10 },
      traits: {
        sidebar: {
          side: 'right',
          width: 236,
          fill: 'tint',
          nameColumn: 'top',
          sectionTypes: ['skills', 'languages', 'education', 'certifications'],
        },
        header: 'darkBand',
        nameSize: 'medium',
        contactIcons: true,
        entry: 'titleFirst',
        entrySubtitle: 'accent',
      },
    },
    {
      name: 'Pocket',
      style: { accent: '#7C3A12', font: 'Roboto' },
      traits: {
        sidebar: {
          side: 'left',
          width: 216,
          fill: 'gray',
          nameColumn: 'sidebar',
          sectionTypes: ['skills', 'languages', 'education', 'certifications'],
        },
        nameSize: 'medium',
        nameColor: 'accent',
        headline: 'muted',
        contactIcons: true,
        heading: 'accentBar',
        skills: 'list',
        entry: 'titleFirst',
        sectionBody: 'divided',
      },
    },
  ],
);
