import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const STUDENT_SAMPLE = defineSample({
  headline: 'Environmental Science Student',
  contact: {
    name: 'Mateo Alvarez',
    email: 'mateo@example.com',
    phone: '(520) 555-0175',
    location: 'Tucson, AZ',
    links: [],
  },
  summary:
    'Final-year student with field and laboratory experience in water quality, looking for a graduate role in environmental consulting.',
  sections: [
    defineEntrySection('education', [
      {
        title: 'B.S. Environmental Science',
        org: 'Saguaro State University',
        startDate: '2023-08',
        endDate: '2027-05',
        extra: { grade: 'GPA 3.8' },
        bullets: [
          'Coursework in hydrology, soil chemistry, statistics and environmental law',
          "Dean's list in five of six semesters",
        ],
      },
    ]),
    defineEntrySection('projects', [
      {
        title: 'Campus rainwater study',
        org: 'Senior thesis',
        startDate: '2026-01',
        endDate: '2026-12',
        bullets: [
          'Measured runoff from 12 roofs and sized tanks to save 900,000 gallons a year',
          'Presented the plan to the facilities board, which funded a pilot',
          'Mapped every catchment in QGIS and published the data',
        ],
      },
    ]),
    defineEntrySection('experience', [
      {
        title: 'Field Intern',
        org: 'Desert Rivers Trust',
        location: 'Tucson, AZ',
        startDate: '2026-05',
        endDate: '2026-08',
        bullets: [
          'Collected and logged 340 water samples from 18 sites',
          'Wrote an R script that cut report preparation from two days to one hour',
          'Guided 60 volunteers through a riverbank restoration weekend',
        ],
      },
      {
        title: 'Peer Tutor',
        org: 'University Learning Centre',
        location: 'Tucson, AZ',
        startDate: '2024-09',
        endDate: '2026-05',
        bullets: [
          'Tutored 25 students a term in chemistry and statistics',
          'Created practice sheets that the centre still hands out',
        ],
      },
    ]),
    defineSkillSection('skills', {
      '': ['QGIS', 'R', 'Water sampling', 'Excel', 'Technical writing', 'Soil analysis'],
    }),
    defineEntrySection('awards', [
      { title: 'Undergraduate Research Prize', org: 'College of Science', endDate: '2026' },
    ]),
    defineSkillSection('languages', {
      '': [
        ['English', 'Native'],
        ['Spanish', 'Fluent'],
      ],
    }),
    defineEntrySection('certifications', [
      { title: 'Wilderness First Aid', org: 'Outdoor Safety School', endDate: '2025' },
    ]),
  ],
});
