import { proposeJobFields } from './proposeJobFields';

test.each([
  [
    'a page copy with a logo caption',
    'Larkspur Health logo\nLarkspur Health\nShare\nShow more options\nSenior Data Analyst\nColumbus, OH · 2 days ago · 45 applicants\nEasy Apply\nAbout the job',
    { role: 'Senior Data Analyst', company: 'Larkspur Health', location: 'Columbus, OH' },
  ],
  [
    'a page copy with a rating',
    'Warehouse Associate - job post\nTidewater Freight\n3.9\n3.9 out of 5 stars\nNorfolk, VA 23510\n$19 - $22.50 an hour - Full-time',
    {
      role: 'Warehouse Associate',
      company: 'Tidewater Freight',
      location: 'Norfolk, VA 23510',
      salary: '$19 - $22.50 an hour',
    },
  ],
  [
    'labelled fields',
    'Job Title: Staff Nurse (Band 5)\nEmployer: Rowan Valley NHS Trust\nLocation: Leeds\nSalary: £29,970 to £36,483 a year',
    {
      role: 'Staff Nurse (Band 5)',
      company: 'Rowan Valley NHS Trust',
      location: 'Leeds',
      salary: '£29,970 to £36,483 a year',
    },
  ],
  [
    'labels above their values',
    'Position\nPayroll Specialist\nCompany\nMaple & Finch\nLocation\nRemote',
    { role: 'Payroll Specialist', company: 'Maple & Finch', location: 'Remote' },
  ],
  [
    'Markdown',
    '# **Backend Engineer** (Remote)\n\n## About Quarry Cloud\nWe build storage.',
    { role: 'Backend Engineer', company: 'Quarry Cloud' },
  ],
  [
    'one line with separators',
    'Pinwheel Toys | Product Designer | Berlin, Germany | €60k-€75k',
    {
      role: 'Product Designer',
      company: 'Pinwheel Toys',
      location: 'Berlin, Germany',
      salary: '€60k-€75k',
    },
  ],
  [
    'a browser tab title',
    'Job Application for Account Executive, Mid-Market at Kestrel Air\nWhat you will do',
    { role: 'Account Executive, Mid-Market', company: 'Kestrel Air', location: '' },
  ],
  [
    'a sentence',
    'Juniper Books is looking for an experienced Store Manager to run our York branch.',
    { role: 'Store Manager', company: 'Juniper Books' },
  ],
  [
    'an invitation',
    "Join St. Brannock's Academy as a Teacher of Mathematics. You will teach years 7 to 11.",
    { role: 'Teacher of Mathematics', company: "St. Brannock's Academy" },
  ],
  [
    'a social post',
    "🚀 We're hiring: Growth Marketer!\nAt Orbit Pantry, we deliver groceries in an hour.",
    { role: 'Growth Marketer', company: 'Orbit Pantry' },
  ],
  [
    'a company that only the legal text names',
    'Journeyman Electrician\nResponsibilities\n- Install wiring\nHarrow Power LLC is an equal opportunity employer.',
    { role: 'Journeyman Electrician', company: 'Harrow Power LLC' },
  ],
  [
    'a company that the text shortens',
    'Sous Chef\nMüller Küche GmbH\nAbout Müller\nWe cook.',
    { role: 'Sous Chef', company: 'Müller Küche GmbH' },
  ],
  [
    'a link alone',
    'https://jobs.lever.co/civic-loop/4f2a',
    { role: '', company: 'Civic Loop', url: 'https://jobs.lever.co/civic-loop/4f2a' },
  ],
  [
    'a role with a company name that is also a role',
    'Paralegal\nStone & Partners\nBristol, England (Hybrid)',
    { role: 'Paralegal', company: 'Stone & Partners', location: 'Bristol, England (Hybrid)' },
  ],
  [
    'a title with a unit and a shift',
    'Registered Nurse - ICU - Nights\nMercy General Hospital\nSacramento, CA',
    { role: 'Registered Nurse', company: 'Mercy General Hospital' },
  ],
  [
    'a message from a recruiter',
    "Hi Sam,\nI'm recruiting for a DevOps Engineer role with Talon Systems in Austin.",
    { role: 'DevOps Engineer', company: 'Talon Systems' },
  ],
  [
    'a summary without a header',
    'Northwind Robotics builds warehouse robots.\nThe Maintenance Technician is responsible for repairs.',
    { role: 'Maintenance Technician', company: 'Northwind Robotics' },
  ],
])('reads %s', (_format, description, expected) => {
  expect(proposeJobFields(description)).toMatchObject(expected);
});

test('prefers the link to the posting over other links', () => {
  const description =
    'See https://example.com/about and https://example.com/careers/privacy. Apply at https://example.com/careers/812.';
  expect(proposeJobFields(description).url).toBe('https://example.com/careers/812');
});

test.each([
  ['a heading or a pronoun', 'Data Analyst\nJob Description\nAbout Us\nThis is a full-time role.'],
  ['a city', 'UX Designer\nNew York\nHybrid\nYou will work in New York.'],
  ['a selling point', 'Forklift Driver\nImmediate Start\nWeekly Pay'],
  ['a skill', 'Data Scientist\nPython is a must. Kubernetes is a big plus.'],
])('does not propose %s as the company', (_kind, description) => {
  expect(proposeJobFields(description).company).toBe('');
});

test('does not propose the manager or a requirement as the role', () => {
  const description =
    'Reports to Finance Director\nRequirements\n- 3 years as accountant or auditor\n- Work with the sales manager';
  expect(proposeJobFields(description).role).toBe('');
});

test('does not propose revenue as the salary', () => {
  expect(proposeJobFields('You will own a budget of $10-$20 million.').salary).toBe('');
});
