import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const MODERN_SAMPLE = defineSample({
  headline: 'Senior Data Analyst',
  contact: {
    name: 'Priya Raman',
    email: 'priya.raman@example.com',
    phone: '(614) 555-0142',
    location: 'Columbus, OH',
    links: ['example.com/priya'],
  },
  summary:
    'Data analyst with seven years in retail and healthcare reporting. Turns messy source data into forecasts, dashboards and experiments that teams use every week, and explains the results in plain language.',
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Senior Data Analyst',
        org: 'Fernhill Markets',
        location: 'Columbus, OH',
        startDate: '2023-03',
        endDate: 'present',
        bullets: [
          'Cut stockouts 18% across 140 stores with a demand forecasting model in Python',
          'Automated month-end reporting in SQL, saving the finance team 30 hours a month',
          'Designed A/B testing guidelines adopted by the pricing and loyalty teams',
          'Built weekly sales dashboards that 300 store managers use to plan their orders',
          'Presented customer retention findings to finance and operations leaders',
        ],
      },
      {
        title: 'Reporting Analyst',
        org: 'Alder Clinics',
        location: 'Dayton, OH',
        startDate: '2020-08',
        endDate: '2023-02',
        bullets: [
          'Reduced missed appointments 12% by analysing patient booking patterns',
          'Migrated 40 Excel workbooks to a shared Tableau workspace',
          'Defined 25 metrics with clinic directors and documented them in a glossary',
          'Trained 45 colleagues to answer routine questions with their own reports',
        ],
      },
      {
        title: 'Junior Analyst',
        org: 'Copperline Transit',
        location: 'Dayton, OH',
        startDate: '2019-06',
        endDate: '2020-07',
        bullets: [
          'Cleaned ridership data for 52 bus routes ahead of a network redesign',
          'Wrote ETL scripts that replaced manual downloads from the fare system',
          'Prepared charts and briefing notes for quarterly board meetings',
        ],
      },
    ]),
    defineEntrySection('education', [
      {
        title: 'B.S. Statistics',
        org: 'Westmere University',
        startDate: '2015-09',
        endDate: '2019-05',
      },
    ]),
    defineSkillSection('skills', {
      '': [
        ['SQL', 'Expert'],
        ['Python', 'Advanced'],
        ['Tableau', 'Expert'],
        ['dbt', 'Advanced'],
        ['Forecasting', 'Advanced'],
        ['A/B testing', 'Intermediate'],
      ],
    }),
    defineEntrySection('projects', [
      {
        title: 'Food bank demand map',
        org: 'Open Data Ohio',
        startDate: '2025-01',
        endDate: '2025-06',
        bullets: [
          'Combined census tables with pantry records to show underserved neighbourhoods',
          'Published the method, which three other cities have since repeated',
        ],
      },
    ]),
    defineEntrySection('certifications', [
      { title: 'Certified Analytics Professional', org: 'Analytics Board', endDate: '2024' },
    ]),
    defineSkillSection('languages', {
      '': [
        ['English', 'Native'],
        ['Tamil', 'Fluent'],
      ],
    }),
  ],
});
