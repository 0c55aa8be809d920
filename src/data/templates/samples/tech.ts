import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const TECH_SAMPLE = defineSample({
  headline: 'Senior Backend Engineer',
  contact: {
    name: 'Wei Chen',
    email: 'wei.chen@example.com',
    phone: '(206) 555-0134',
    location: 'Seattle, WA',
    links: ['example.dev/wei'],
  },
  summary:
    'Backend engineer with eight years of building payment and data platforms. Cares about small interfaces, measured performance and quiet on-call weeks.',
  sections: [
    defineSkillSection('skills', {
      Languages: [
        ['Go', 'Expert'],
        ['TypeScript', 'Advanced'],
        ['Python', 'Advanced'],
        ['SQL', 'Expert'],
      ],
      Data: [
        ['PostgreSQL', 'Expert'],
        ['Kafka', 'Advanced'],
        ['Redis', 'Advanced'],
      ],
      Platform: [
        ['Kubernetes', 'Advanced'],
        ['Terraform', 'Advanced'],
        ['AWS', 'Advanced'],
        ['gRPC', 'Intermediate'],
      ],
    }),
    defineEntrySection('experience', [
      {
        title: 'Senior Backend Engineer',
        org: 'Quarry Cloud',
        location: 'Seattle, WA',
        startDate: '2023-02',
        endDate: 'present',
        bullets: [
          'Designed a ledger service in Go that settles 14M transactions a day',
          'Cut p99 checkout latency from 840 ms to 190 ms by batching database reads',
          'Led the move of 60 services to Kubernetes with no customer downtime',
          'Lowered cloud spending by $480K a year through storage tiering',
          'Mentor 4 engineers and chair the weekly design review',
        ],
      },
      {
        title: 'Software Engineer',
        org: 'Orbit Pantry',
        location: 'Portland, OR',
        startDate: '2020-05',
        endDate: '2023-01',
        bullets: [
          'Built the Kafka pipeline that keeps stock current for 2,300 shops',
          'Reduced night-time pages 70% with service objectives and load shedding',
          'Shortened the build from 25 minutes to 6 with remote caching',
          'Shipped a public API that 180 partners integrated in its first year',
        ],
      },
      {
        title: 'Junior Developer',
        org: 'Lumen Cycles',
        location: 'Portland, OR',
        startDate: '2018-07',
        endDate: '2020-04',
        bullets: [
          'Wrote the billing integration for a fleet of 9,000 rental bikes',
          'Raised test coverage of the booking service from 35% to 86%',
          'Automated weekly releases that had taken a full day by hand',
        ],
      },
    ]),
    defineEntrySection('projects', [
      {
        title: 'Driftcheck',
        org: 'Open source',
        startDate: '2024-03',
        endDate: 'present',
        extra: { url: 'example.dev/driftcheck' },
        bullets: [
          'Created a schema migration linter that 400 repositories run in CI',
          'Review contributions from 35 developers and publish monthly releases',
        ],
      },
    ]),
    defineEntrySection('education', [
      {
        title: 'B.S. Computer Science',
        org: 'Westmere University',
        startDate: '2014-09',
        endDate: '2018-05',
      },
    ]),
    defineEntrySection('certifications', [
      { title: 'Kubernetes Administrator', org: 'Cloud Guild', endDate: '2024' },
    ]),
  ],
});
