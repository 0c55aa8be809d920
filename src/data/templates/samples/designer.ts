import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const DESIGNER_SAMPLE = defineSample({
  headline: 'Lead Product Designer',
  contact: {
    name: 'Sofia Moretti',
    email: 'sofia@example.com',
    phone: '(415) 555-0139',
    location: 'Oakland, CA',
    links: ['example.com/sofia'],
  },
  summary:
    'Product designer with nine years in travel, health and finance. Takes a problem from field research to shipped interface, and leaves a system that others can build on.',
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Lead Product Designer',
        org: 'Kestrel Air',
        location: 'San Francisco, CA',
        startDate: '2022-09',
        endDate: 'present',
        bullets: [
          'Redesigned mobile booking for 6M travellers and raised conversion 23%',
          'Built a design system of 80 components that 14 teams share',
          'Brought every core journey up to WCAG AA with disabled testers',
          'Lead 5 designers and run the weekly critique',
          'Set a three-year product vision with the executive team',
        ],
      },
      {
        title: 'Product Designer',
        org: 'Rowan Health',
        location: 'Oakland, CA',
        startDate: '2019-10',
        endDate: '2022-08',
        bullets: [
          'Cut the time to book an appointment from 6 minutes to 90 seconds',
          'Interviewed 120 patients and clinicians to shape the care plan feature',
          'Drew an illustration library that is used in the app and in 40 clinics',
          'Prototyped a medication reminder that doubled daily use',
        ],
      },
      {
        title: 'Visual Designer',
        org: 'Studio Tern',
        location: 'Milan, Italy',
        startDate: '2017-03',
        endDate: '2019-08',
        bullets: [
          'Created identities and websites for 18 cultural clients',
          'Designed the signs for a museum with 500,000 visitors a year',
          'Art-directed photography for three printed annual reports',
        ],
      },
      {
        title: 'Design Intern',
        org: 'Officina Rossa',
        location: 'Turin, Italy',
        startDate: '2016-06',
        endDate: '2017-02',
        bullets: [
          'Typeset 12 exhibition catalogues and prepared them for press',
          "Built the studio's first interactive prototypes",
        ],
      },
    ]),
    defineEntrySection('projects', [
      {
        title: 'Ferro Sans',
        org: 'Open-source typeface',
        startDate: '2024-09',
        endDate: '2025-05',
        bullets: [
          'Drew a signage typeface in 6 weights, downloaded 30,000 times',
          'Documented the process in a series of essays for students',
        ],
      },
    ]),
    defineSkillSection('skills', {
      '': [
        ['Interaction design', 'Expert'],
        ['Design systems', 'Expert'],
        ['Figma', 'Expert'],
        ['User research', 'Advanced'],
        ['Prototyping', 'Expert'],
        ['Accessibility', 'Advanced'],
        ['Motion', 'Intermediate'],
      ],
    }),
    defineEntrySection('education', [
      {
        title: 'B.A. Visual Design',
        org: 'Accademia Nord',
        startDate: '2013-09',
        endDate: '2016-05',
      },
    ]),
    defineEntrySection('awards', [
      { title: 'Best Travel App', org: 'Interface Awards', endDate: '2025' },
    ]),
    defineSkillSection('languages', {
      '': [
        ['Italian', 'Native'],
        ['English', 'Fluent'],
      ],
    }),
  ],
});
