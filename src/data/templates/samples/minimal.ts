import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const MINIMAL_SAMPLE = defineSample({
  headline: 'Managing Editor',
  contact: {
    name: 'Noah Lindqvist',
    email: 'noah@example.com',
    phone: '(612) 555-0163',
    location: 'Minneapolis, MN',
    links: [],
  },
  summary:
    'Editor of narrative non-fiction with ten years in books and magazines. Known for clear structural edits, steady schedules and authors who come back with their next book.',
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Managing Editor',
        org: 'Larch & Wren Press',
        location: 'Minneapolis, MN',
        startDate: '2021-04',
        endDate: 'present',
        bullets: [
          'Publish 28 titles a year with a team of 6 editors and 30 freelancers',
          'Shortened the path from manuscript to print from 14 months to 10',
          'Acquired a nature series that has sold 210,000 copies',
          'Wrote the house style guide, now used by two sister imprints',
        ],
      },
      {
        title: 'Senior Editor',
        org: 'Northern Quarterly',
        location: 'Chicago, IL',
        startDate: '2018-01',
        endDate: '2021-03',
        bullets: [
          'Commissioned and edited 60 long features, 4 of them anthologised',
          'Grew subscriptions 35% with a weekly letter from the editors',
          'Set up a fact-checking desk that halved printed corrections',
        ],
      },
      {
        title: 'Assistant Editor',
        org: 'Tern Books',
        location: 'Chicago, IL',
        startDate: '2016-06',
        endDate: '2017-12',
        bullets: [
          'Read 900 submissions a year and brought 5 debut authors to the list',
          'Managed permissions, indexes and proofs for 40 titles',
          'Wrote jacket copy and catalogue entries for each season',
        ],
      },
    ]),
    defineEntrySection('education', [
      {
        title: 'B.A. English Literature',
        org: 'Halden University',
        startDate: '2012-09',
        endDate: '2016-05',
      },
    ]),
    defineSkillSection('skills', {
      '': [
        'Structural editing',
        'Copyediting',
        'Acquisitions',
        'Production planning',
        'Contracts',
        'InDesign',
      ],
    }),
    defineEntrySection('awards', [
      { title: 'Editor of the Year', org: 'Independent Publishers Circle', endDate: '2024' },
    ]),
    defineSkillSection('languages', {
      '': [
        ['English', 'Native'],
        ['Swedish', 'Fluent'],
      ],
    }),
    defineEntrySection('projects', [
      {
        title: 'The Slow Read',
        org: 'Newsletter',
        startDate: '2020-03',
        endDate: 'present',
        bullets: [
          'Write a monthly essay on editing for 9,000 subscribers',
          'Interview one translator or indexer in every issue',
        ],
      },
    ]),
    defineEntrySection('volunteering', [
      {
        title: 'Writing Mentor',
        org: 'Lakeside Library',
        location: 'Minneapolis, MN',
        startDate: '2021-03',
        endDate: 'present',
        bullets: ['Lead a weekly workshop for 15 first-time authors'],
      },
    ]),
  ],
});
