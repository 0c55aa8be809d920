import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const FINANCE_SAMPLE = defineSample({
  headline: 'Investment Banking Associate',
  contact: {
    name: 'Hannah Feldman',
    email: 'h.feldman@example.com',
    phone: '(212) 555-0186',
    location: 'New York, NY',
    links: [],
  },
  summary:
    'Associate with seven years in mergers, acquisitions and credit. Has closed eleven transactions worth $6.8B in industrials and business services.',
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Associate, Mergers and Acquisitions',
        org: 'Ashgrove Partners',
        location: 'New York, NY',
        startDate: '2023-07',
        endDate: 'present',
        bullets: [
          'Executed the $2.1B sale of a packaging group, from first valuation to signing',
          'Built merger and buyout models for 9 live transactions and presented them to client boards',
          'Managed due diligence among 14 bidders, 3 law firms and a data room of 6,000 documents',
          'Identified $48M of cost savings that supported a 12% higher offer',
          'Supervise 4 analysts and teach the valuation course for each new class',
          'Drafted fairness opinion materials for two special committees',
        ],
      },
      {
        title: 'Analyst, Leveraged Finance',
        org: 'Sable Capital',
        location: 'New York, NY',
        startDate: '2021-06',
        endDate: '2023-06',
        bullets: [
          'Structured $1.9B of term loans and bonds for 6 sponsor-backed borrowers',
          'Wrote 22 credit memoranda, each approved by committee at first review',
          'Automated covenant tracking for a portfolio of 75 companies',
          'Prepared lender presentations and rating agency materials',
          'Ranked in the top tier of the analyst class in both years',
        ],
      },
      {
        title: 'Audit Associate',
        org: 'Whitlock & Crane',
        location: 'Boston, MA',
        startDate: '2019-09',
        endDate: '2021-05',
        bullets: [
          'Audited 12 manufacturers with revenue between $80M and $900M',
          "Found a $3.2M revenue recognition error before a client's refinancing",
          'Tested internal controls at 8 sites and reported to audit committees',
          'Coached 5 interns through their first year-end engagements',
        ],
      },
    ]),
    defineEntrySection('education', [
      {
        title: 'B.S. Economics and Accounting',
        org: 'Halden University',
        location: 'Boston, MA',
        startDate: '2015-09',
        endDate: '2019-05',
        extra: { grade: 'GPA 3.9' },
        bullets: ['Managed the industrials holdings of the $2M student investment fund'],
      },
    ]),
    defineEntrySection('certifications', [
      { title: 'Certified Public Accountant', org: 'State of New York', endDate: '2021' },
    ]),
    defineSkillSection('skills', {
      Analysis: ['Valuation', 'Buyout modelling', 'Credit analysis', 'Due diligence'],
      Tools: ['Excel', 'Bloomberg', 'FactSet', 'PowerPoint'],
    }),
  ],
});
