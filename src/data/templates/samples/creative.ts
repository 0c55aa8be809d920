import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const CREATIVE_SAMPLE = defineSample({
  headline: 'Creative Director',
  contact: {
    name: 'Zara Okoye',
    email: 'zara@example.com',
    phone: '(718) 555-0151',
    location: 'Brooklyn, NY',
    links: ['example.com/zara'],
  },
  summary:
    'Writer turned creative director who gives brands a voice that people repeat. Ten years of campaigns for food, travel and the arts, from the first line to the final cut.',
  sections: [
    defineEntrySection('experience', [
      {
        title: 'Creative Director',
        org: 'Pinwheel Studio',
        location: 'Brooklyn, NY',
        startDate: '2022-06',
        endDate: 'present',
        bullets: [
          'Lead 12 writers, designers and producers across 9 accounts',
          'Created a rail campaign that lifted weekend bookings 31%',
          'Won 7 of 10 pitches, adding $3.4M in annual fees',
          'Started a paid apprenticeship that has led to 5 permanent hires',
        ],
      },
      {
        title: 'Senior Copywriter',
        org: 'Maple & Finch',
        location: 'New York, NY',
        startDate: '2019-02',
        endDate: '2022-05',
        bullets: [
          'Wrote a short film series that was watched 22 million times',
          'Named and launched an oat drink now sold in 4,000 stores',
          "Defined the tone of voice for a museum's reopening",
          'Directed voice talent for 40 radio and podcast spots',
        ],
      },
      {
        title: 'Copywriter',
        org: 'Juniper Books',
        location: 'New York, NY',
        startDate: '2016-09',
        endDate: '2019-01',
        bullets: [
          'Doubled newsletter readership to 180,000 in two years',
          'Wrote launch campaigns for 6 national bestsellers',
          'Turned reader reviews into a subway poster series',
        ],
      },
    ]),
    defineEntrySection('projects', [
      {
        title: 'Corner Stories',
        org: 'Podcast',
        startDate: '2023-03',
        endDate: 'present',
        bullets: ['Host and produce interviews with shopkeepers for 40,000 monthly listeners'],
      },
    ]),
    defineSkillSection('skills', {
      '': [
        ['Copywriting', 'Expert'],
        ['Brand strategy', 'Expert'],
        ['Art direction', 'Advanced'],
        ['Scriptwriting', 'Advanced'],
        ['Pitching', 'Advanced'],
        ['Naming', 'Expert'],
        ['Film editing', 'Intermediate'],
      ],
    }),
    defineEntrySection('awards', [
      { title: 'Gold, Integrated Campaign', org: 'Eastern Advertising Club', endDate: '2025' },
    ]),
    defineEntrySection('education', [
      {
        title: 'B.A. Communications',
        org: 'Halden University',
        startDate: '2012-09',
        endDate: '2016-05',
      },
    ]),
    defineSkillSection('languages', {
      '': [
        ['English', 'Native'],
        ['French', 'Fluent'],
      ],
    }),
    defineEntrySection('certifications', [
      { title: 'Brand Strategy Diploma', org: 'School of Commercial Arts', endDate: '2020' },
    ]),
    defineEntrySection('volunteering', [
      {
        title: 'Portfolio Mentor',
        org: 'Open Door Creatives',
        startDate: '2021-03',
        endDate: 'present',
        bullets: ['Coach 8 students a year toward their first agency job'],
      },
    ]),
  ],
});
