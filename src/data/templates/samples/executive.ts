import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const EXECUTIVE_SAMPLE = defineSample({
  headline: 'Chief Financial Officer',
  contact: {
    name: 'Marcus Bell',
    email: 'marcus.bell@example.com',
    phone: '(312) 555-0190',
    location: 'Chicago, IL',
    links: [],
  },
  summary:
    'Finance executive with twenty years in manufacturing. Has led two acquisitions, a refinancing and a turnaround, and builds teams that give the board a clear view of cash, risk and growth.',
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Chief Financial Officer',
        org: 'Stonebridge Industries',
        location: 'Chicago, IL',
        startDate: '2020-01',
        endDate: 'present',
        bullets: [
          'Grew revenue from $620M to $1.1B while widening operating margin by 5 points',
          'Led two acquisitions worth $340M and delivered their savings a year early',
          'Refinanced $400M of debt, lowering interest costs by $9M a year',
          'Lead 120 people in finance, technology and procurement across 4 countries',
          'Rebuilt investor reporting around five measures that the board reviews monthly',
        ],
      },
      {
        title: 'Vice President of Finance',
        org: 'Harrow Components',
        location: 'Milwaukee, WI',
        startDate: '2014-03',
        endDate: '2019-12',
        bullets: [
          'Returned a loss-making division to profit within 18 months',
          'Released $55M of working capital through new inventory and credit policies',
          'Unified 7 ledgers on one platform and shortened the close to 4 days',
          'Prepared the company for its sale at 11 times earnings',
        ],
      },
      {
        title: 'Corporate Controller',
        org: 'Kestrel Tools',
        location: 'Detroit, MI',
        startDate: '2008-06',
        endDate: '2014-02',
        bullets: [
          'Built the control framework that supported a public listing',
          'Opened shared service centres in Mexico and Poland',
          'Delivered six consecutive audits with no material finding',
        ],
      },
    ]),
    defineEntrySection('education', [
      { title: 'MBA, Finance', org: 'Halden University', startDate: '2004-09', endDate: '2006-05' },
    ]),
    defineSkillSection('skills', {
      '': [
        'Capital allocation',
        'Mergers and acquisitions',
        'Board relations',
        'Treasury',
        'Restructuring',
      ],
    }),
    defineEntrySection('awards', [
      { title: 'Finance Leader of the Year', org: 'Midwest Business Forum', endDate: '2024' },
    ]),
    defineEntrySection('certifications', [
      { title: 'Certified Public Accountant', org: 'State of Illinois', endDate: '2007' },
    ]),
    defineSkillSection('languages', {
      '': [
        ['English', 'Native'],
        ['German', 'Fluent'],
      ],
    }),
    defineEntrySection('volunteering', [
      {
        title: 'Audit Committee Chair',
        org: 'Lakefront Arts Trust',
        startDate: '2019-03',
        endDate: 'present',
        bullets: ['Oversee the audit and a $60M endowment'],
      },
    ]),
  ],
});
