import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const SALES_SAMPLE = defineSample({
  headline: 'Enterprise Account Executive',
  contact: {
    name: 'Jordan Reyes',
    email: 'j.reyes@example.com',
    phone: '(512) 555-0122',
    location: 'Austin, TX',
    links: [],
  },
  summary:
    'Account executive who has beaten quota 7 years running and closed $19M in new software revenue. Opens new territories and turns first contracts into long relationships.',
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Enterprise Account Executive',
        org: 'Bluefern Software',
        location: 'Austin, TX',
        startDate: '2023-01',
        endDate: 'present',
        bullets: [
          'Closed $4.8M in new annual revenue last year, 146% of quota',
          "Won the company's largest contract, worth $2.2M over three years",
          'Shortened the average sales cycle from 210 days to 150 with joint plans',
          'Expanded 12 existing accounts by an average of 38%',
          'Coach 5 newer colleagues, 4 of whom reached quota in their first year',
        ],
      },
      {
        title: 'Account Executive',
        org: 'Kestrel Systems',
        location: 'Dallas, TX',
        startDate: '2020-03',
        endDate: '2022-12',
        bullets: [
          'Grew a new territory from nothing to $3.1M in under three years',
          'Signed 64 customers at a win rate of 34%, against a team average of 22%',
          'Built a partner referral programme that supplied 30% of the pipeline',
          'Kept 96% of customers at their first renewal',
        ],
      },
      {
        title: 'Sales Development Representative',
        org: 'Civic Loop',
        location: 'Dallas, TX',
        startDate: '2018-06',
        endDate: '2020-02',
        bullets: [
          'Booked 410 qualified meetings, ranking first among 28 representatives',
          'Wrote outreach sequences that raised reply rates from 4% to 11%',
          'Sourced $5.6M of pipeline in healthcare and local government',
        ],
      },
    ]),
    defineEntrySection('awards', [
      { title: "President's Club", org: 'Bluefern Software', endDate: '2025' },
      { title: 'Newcomer of the Year', org: 'Kestrel Systems', endDate: '2021' },
    ]),
    defineSkillSection('skills', {
      '': [
        ['Negotiation', 'Expert'],
        ['Prospecting', 'Expert'],
        ['Forecasting', 'Advanced'],
        ['Salesforce', 'Advanced'],
        ['Account planning', 'Expert'],
        ['Coaching', 'Intermediate'],
      ],
    }),
    defineEntrySection('education', [
      {
        title: 'B.B.A. Marketing',
        org: 'Westmere University',
        startDate: '2014-09',
        endDate: '2018-05',
      },
    ]),
    defineSkillSection('languages', {
      '': [
        ['English', 'Native'],
        ['Spanish', 'Fluent'],
      ],
    }),
    defineEntrySection('projects', [
      {
        title: 'Healthcare sales playbook',
        org: 'Bluefern Software',
        startDate: '2024-02',
        endDate: '2024-09',
        bullets: [
          'Interviewed 30 hospital buyers and mapped their approval steps',
          "Raised the team's win rate in healthcare from 19% to 31%",
        ],
      },
    ]),
    defineEntrySection('volunteering', [
      {
        title: 'Fundraising Chair',
        org: 'Hill Country Youth Fund',
        startDate: '2021-03',
        endDate: 'present',
        bullets: ['Raised $420,000 from 55 local sponsors'],
      },
    ]),
  ],
});
