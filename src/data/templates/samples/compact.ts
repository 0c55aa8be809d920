import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const COMPACT_SAMPLE = defineSample({
  headline: 'Director of Operations',
  contact: {
    name: 'Grace Whitfield',
    email: 'g.whitfield@example.com',
    phone: '(901) 555-0128',
    location: 'Memphis, TN',
    links: [],
  },
  summary:
    'Operations leader with nineteen years in distribution and manufacturing. Has opened four sites, led teams of up to 640 people and lowered cost per order in every role while improving safety and retention.',
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Director of Operations',
        org: 'Tidewater Freight',
        location: 'Memphis, TN',
        startDate: '2022-02',
        endDate: 'present',
        bullets: [
          'Run 5 distribution centres with 640 staff and an annual budget of $88M',
          'Lowered cost per order 17% by redesigning slotting, shifts and carrier contracts',
          'Opened a 400,000 sq ft automated site six weeks early and 4% under budget',
          'Raised on-time dispatch from 93% to 99.2% through daily tiered reviews',
          'Cut annual turnover from 46% to 24% with a skills-based pay ladder',
          'Negotiated a three-year labour agreement without a lost working day',
        ],
      },
      {
        title: 'Regional Operations Manager',
        org: 'Northfold Foods',
        location: 'Nashville, TN',
        startDate: '2018-05',
        endDate: '2022-01',
        bullets: [
          'Directed 3 cold-chain warehouses that supply 420 grocery stores',
          'Reduced spoilage by $2.3M a year with first-expiry picking rules',
          'Led the move to a new warehouse management system with no missed deliveries',
          'Developed 11 supervisors into site and shift managers',
          'Passed 9 consecutive food safety audits with the highest grade',
        ],
      },
      {
        title: 'Plant Manager',
        org: 'Ironwood Packaging',
        location: 'Jackson, TN',
        startDate: '2014-09',
        endDate: '2018-04',
        bullets: [
          'Increased output 26% on the same lines by shortening changeovers',
          'Reached 1,000 days without a lost-time injury across 180 employees',
          'Secured $6M of capital for two presses that paid back in 22 months',
          'Brought customer complaints down 58% with in-line inspection',
        ],
      },
      {
        title: 'Continuous Improvement Lead',
        org: 'Ironwood Packaging',
        location: 'Jackson, TN',
        startDate: '2011-06',
        endDate: '2014-08',
        bullets: [
          'Ran 38 improvement events that together saved $4.1M',
          'Trained 120 operators in structured problem solving',
          'Introduced kanban replenishment, which freed a third of the stockroom',
          'Standardised work instructions across three shifts and two languages',
        ],
      },
      {
        title: 'Shift Supervisor',
        org: 'Copperline Logistics',
        location: 'Little Rock, AR',
        startDate: '2009-03',
        endDate: '2011-05',
        bullets: [
          'Supervised 45 pickers and loaders on the night shift',
          'Improved picking accuracy to 99.7% with scan verification',
          'Planned peak-season staffing for volumes three times the average',
        ],
      },
      {
        title: 'Inventory Analyst',
        org: 'Copperline Logistics',
        location: 'Little Rock, AR',
        startDate: '2007-07',
        endDate: '2009-02',
        bullets: [
          'Replaced the annual stocktake with cycle counts of 18,000 items',
          'Recovered $310,000 in supplier overcharges by auditing freight invoices',
          'Built the demand report that buyers used to set safety stock for 2,000 seasonal lines',
        ],
      },
    ]),
    defineEntrySection('volunteering', [
      {
        title: 'Board Treasurer',
        org: 'Riverside Food Bank',
        location: 'Memphis, TN',
        startDate: '2019-02',
        endDate: 'present',
        bullets: [
          'Oversee a $2.4M budget and the annual audit',
          'Planned the move to a warehouse that doubled the meals distributed each week',
        ],
      },
    ]),
    defineSkillSection('skills', {
      Operations: ['Network design', 'Lean', 'Labour planning', 'Capital projects', 'Safety'],
      Systems: ['SAP', 'Manhattan WMS', 'Power BI', 'Excel'],
    }),
    defineEntrySection('education', [
      { title: 'MBA', org: 'Halden University', startDate: '2012-09', endDate: '2014-05' },
      {
        title: 'B.S. Industrial Engineering',
        org: 'Westmere University',
        startDate: '2003-09',
        endDate: '2007-05',
      },
    ]),
    defineEntrySection('certifications', [
      { title: 'Six Sigma Black Belt', org: 'Quality Council', endDate: '2013' },
      { title: 'Certified Supply Chain Professional', org: 'Logistics Institute', endDate: '2017' },
    ]),
  ],
});
