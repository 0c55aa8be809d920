import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const CLASSIC_SAMPLE = defineSample({
  headline: 'Head of Science',
  contact: {
    name: 'Elena Marsh',
    email: 'elena.marsh@example.com',
    phone: '(503) 555-0117',
    location: 'Portland, OR',
    links: [],
  },
  summary:
    "Secondary science teacher and department head with twelve years in public schools. Builds curricula around laboratory work, mentors new teachers and keeps families closely involved in each student's progress.",
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Head of Science',
        org: 'Alder Ridge High School',
        location: 'Portland, OR',
        startDate: '2021-08',
        endDate: 'present',
        bullets: [
          'Raised the biology pass rate from 71% to 88% in three years with a laboratory-first curriculum',
          'Lead a department of 9 teachers and 2 technicians serving 1,100 students',
          'Won a $140,000 district grant to rebuild two chemistry laboratories',
          "Introduced shared assessments that cut each teacher's marking by four hours a week",
          'Opened an evening study hall attended by 60 students each term',
        ],
      },
      {
        title: 'Biology Teacher',
        org: 'Linden Academy',
        location: 'Salem, OR',
        startDate: '2017-08',
        endDate: '2021-06',
        bullets: [
          'Taught five classes a year, from introductory biology to advanced placement',
          'Founded a field ecology club whose river survey is now used by the county',
          'Mentored 6 student teachers, all of whom earned their licences',
          'Coached the science fair team to two state finals',
        ],
      },
      {
        title: 'Science Teacher',
        org: 'Brookside Middle School',
        location: 'Eugene, OR',
        startDate: '2014-08',
        endDate: '2017-06',
        bullets: [
          'Designed 24 low-cost experiments that were adopted across the district',
          'Organised a family science night that drew 400 visitors a year',
          'Adapted lessons for students learning English as a second language',
        ],
      },
    ]),
    defineEntrySection('education', [
      {
        title: 'M.Ed. Science Education',
        org: 'Halden University',
        startDate: '2012-09',
        endDate: '2014-05',
      },
      { title: 'B.S. Biology', org: 'Westmere College', startDate: '2008-09', endDate: '2012-05' },
    ]),
    defineSkillSection('skills', {
      '': [
        'Curriculum design',
        'Laboratory safety',
        'Assessment',
        'Mentoring',
        'Grant writing',
        'Budgeting',
      ],
    }),
    defineEntrySection('certifications', [
      { title: 'Professional Teaching Licence', org: 'State of Oregon', endDate: '2019' },
    ]),
    defineEntrySection('awards', [
      { title: 'Teacher of the Year', org: 'Alder Ridge School District', endDate: '2024' },
    ]),
  ],
});
