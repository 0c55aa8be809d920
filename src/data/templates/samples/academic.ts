import { defineEntrySection, defineSample, defineSkillSection } from './defineSample';

export const ACADEMIC_SAMPLE = defineSample({
  headline: 'Associate Professor of Ecology',
  contact: {
    name: 'Amara Desai',
    email: 'a.desai@example.edu',
    phone: '(608) 555-0109',
    location: 'Madison, WI',
    links: [],
  },
  summary:
    'Freshwater ecologist studying how warming winters change lake food webs, through long-term monitoring and whole-lake experiments.',
  sections: [
    defineEntrySection('education', [
      {
        title: 'Ph.D. Ecology',
        org: 'Halden University',
        startDate: '2010-09',
        endDate: '2015-05',
      },
      { title: 'B.S. Biology', org: 'Westmere College', startDate: '2006-09', endDate: '2010-05' },
    ]),
    defineEntrySection('experience', [
      {
        title: 'Associate Professor',
        org: 'Lakeland University',
        location: 'Madison, WI',
        startDate: '2018-08',
        endDate: 'present',
        bullets: [
          'Direct a laboratory of 3 postdoctoral researchers and 6 graduate students',
          'Secured $3.6M in federal grants as principal investigator',
          'Teach limnology and biostatistics to 220 students a year',
          'Chair the graduate admissions committee',
        ],
      },
      {
        title: 'Postdoctoral Fellow',
        org: 'Northern Lakes Institute',
        location: 'Duluth, MN',
        startDate: '2015-09',
        endDate: '2018-07',
        bullets: [
          'Assembled a 40-year record of ice cover and plankton for 310 lakes',
          'Led 5 winter field campaigns with partners in Canada and Finland',
          'Released an R package for analysing under-ice sensor data',
        ],
      },
    ]),
    defineEntrySection('publications', [
      {
        title: 'Shorter winters shift the spring plankton bloom in temperate lakes',
        org: 'Journal of Inland Waters',
        endDate: '2026',
        extra: { authors: 'A. Desai, L. Moreau, T. Kim' },
      },
      {
        title: 'Oxygen loss under ice across a gradient of lake depth',
        org: 'Freshwater Letters',
        endDate: '2024',
        extra: { authors: 'T. Kim, A. Desai' },
      },
      {
        title: 'Four decades of change in northern lake food webs',
        org: 'Ecological Records',
        endDate: '2021',
        extra: { authors: 'A. Desai, P. Virtanen' },
      },
    ]),
    defineEntrySection('awards', [
      { title: 'Early Career Award', org: 'Society for Lake Science', endDate: '2022' },
    ]),
    defineSkillSection('skills', {
      '': ['Time series analysis', 'Stable isotopes', 'Bayesian models', 'R', 'Field logistics'],
    }),
  ],
});
