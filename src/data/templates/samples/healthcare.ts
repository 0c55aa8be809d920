import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const HEALTHCARE_SAMPLE = defineSample({
  headline: 'Registered Nurse, Intensive Care',
  contact: {
    name: 'Daniel Okafor',
    email: 'd.okafor@example.com',
    phone: '(503) 555-0148',
    location: 'Portland, OR',
    links: [],
  },
  summary:
    'Critical care nurse with nine years at the bedside and three as charge nurse. Calm in emergencies, thorough at handover and trusted to teach new graduates.',
  sections: [
    defineEntrySection('certifications', [
      { title: 'Registered Nurse', org: 'State Board of Nursing', endDate: '2017' },
      { title: 'Critical Care Registered Nurse', org: 'Critical Care Board', endDate: '2021' },
    ]),
    defineEntrySection('experience', [
      {
        title: 'ICU Charge Nurse',
        org: 'Cedar Ridge Hospital',
        location: 'Portland, OR',
        startDate: '2023-04',
        endDate: 'present',
        bullets: [
          'Lead 14 nurses a shift on a 24-bed medical and surgical intensive care unit',
          'Cut central line infections 42% with a checklist and peer audits',
          'Precept 6 new graduates a year, with 92% still on the unit after two years',
          'Coordinate rapid response calls across five inpatient floors',
          'Introduced bedside handover, which raised family satisfaction to 94%',
        ],
      },
      {
        title: 'Staff Nurse, ICU',
        org: 'Willow Bay Medical Centre',
        location: 'Salem, OR',
        startDate: '2019-07',
        endDate: '2023-03',
        bullets: [
          'Cared for ventilated patients on vasoactive drips and continuous dialysis',
          'Shortened average ventilator time by a day with an early mobility protocol',
          'Trained 80 colleagues on a new medication scanning system',
          "Represented the unit on the hospital's patient safety council",
        ],
      },
      {
        title: 'Graduate Nurse',
        org: 'Northfield Clinic',
        location: 'Eugene, OR',
        startDate: '2017-08',
        endDate: '2019-06',
        bullets: [
          'Managed 5 to 6 patients a shift on a cardiac telemetry ward',
          'Wrote discharge guides that lowered readmissions for heart failure by 15%',
          'Taught patients and families to manage anticoagulants at home',
        ],
      },
    ]),
    defineEntrySection('education', [
      { title: 'B.S. Nursing', org: 'Halden College', startDate: '2013-09', endDate: '2017-05' },
    ]),
    defineSkillSection('skills', {
      '': ['Ventilator care', 'Triage', 'Telemetry', 'Wound care', 'Patient education', 'Epic'],
    }),
    defineSkillSection('languages', {
      '': [
        ['English', 'Native'],
        ['Igbo', 'Fluent'],
      ],
    }),
    defineEntrySection('volunteering', [
      {
        title: 'First Aid Lead',
        org: 'Riverside Marathon',
        location: 'Portland, OR',
        startDate: '2021-03',
        endDate: 'present',
        bullets: [
          'Run a medical tent of 8 volunteers for 12,000 runners',
          'Wrote the heat illness protocol that every station follows',
        ],
      },
    ]),
    defineEntrySection('awards', [
      { title: 'Nurse of the Year', org: 'Cedar Ridge Hospital', endDate: '2025' },
    ]),
  ],
});
