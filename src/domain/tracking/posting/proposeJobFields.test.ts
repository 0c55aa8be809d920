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
  [
    'a whole page with its navigation',
    'Skip to search\nHome\nMy Network\nJobs\nMessaging\n3\nNotifications\nMe\nFor Business\nCompany logo for, Fernwave.\nFernwave\nStaff Software Engineer, Payments\nUnited States · Reposted 1 week ago',
    { role: 'Staff Software Engineer, Payments', company: 'Fernwave', location: 'United States' },
  ],
  [
    'a company above a street address',
    'Backend Developer\n- job post\nOstrava Systems\n4.1\n1200 Main Street, Dallas, TX 75201',
    { company: 'Ostrava Systems', location: '1200 Main Street, Dallas, TX 75201' },
  ],
  [
    'a company above the title',
    'Halden Robotics\n3.8★\nEmbedded Software Engineer II\nPittsburgh, PA',
    { role: 'Embedded Software Engineer II', company: 'Halden Robotics' },
  ],
  [
    'a shared link',
    'Check out this job at Corvid Labs: Machine Learning Engineer\nhttps://example.com/jobs/view/40',
    { role: 'Machine Learning Engineer', company: 'Corvid Labs' },
  ],
  [
    'a page title',
    'Corvid Labs hiring Machine Learning Engineer in Boston, MA | Job board',
    { role: 'Machine Learning Engineer', company: 'Corvid Labs' },
  ],
  [
    'a spreadsheet row',
    'QA Engineer\tAcme Tools, Inc.\tDenver, CO',
    { role: 'QA Engineer', company: 'Acme Tools, Inc.', location: 'Denver, CO' },
  ],
  [
    'headings joined to their text',
    'Buyer Position Summary\nCompany Overview Marlowe is a family-owned supplier of timber.',
    { role: 'Buyer', company: 'Marlowe' },
  ],
  ['a title in sentence case', 'Senior software engineer', { role: 'Senior software engineer' }],
  ['a name after a dash', 'Buyer – Acme\nAcme sells timber.', { role: 'Buyer', company: 'Acme' }],
  ['an em dash without spaces', 'Buyer—Acme Ltd', { role: 'Buyer', company: 'Acme Ltd' }],
  ['a possessive name', "Line Cook\nAt Luigi's, we love pasta.", { company: "Luigi's" }],
  ['a name before its team', "Join Plume's security team.", { company: 'Plume' }],
  ['an apposition', 'Tessel, a growing software company, needs you.', { company: 'Tessel' }],
  ['a salary with a bonus', 'We pay $90k-$110k plus bonus.', { salary: '$90k-$110k' }],
  ['a range with an em dash', '$50—$70 an hour', { salary: '$50—$70 an hour' }],
  ['one hourly rate', 'Picker\n£12.60 an hour - Full-time', { salary: '£12.60 an hour' }],
  [
    'HTML',
    '<h2>Backend Engineer</h2><p>Hale &amp; Moss is hiring.</p>',
    { role: 'Backend Engineer', company: 'Hale & Moss' },
  ],
  [
    'a sentence after an acronym',
    'You will practise TDD. Tessel is hiring.',
    { company: 'Tessel' },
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
  ['a team after a dash', 'Senior Engineer – Checkout\nOur Checkout team moves money.'],
  ['a team in an invitation', 'Senior Engineer\nJoin the Payments team.'],
  ['a team above a location', 'Senior Engineer\nData Platform\nLondon, UK'],
  ['a town after a dash', 'Staff Nurse – Kettering\nOur Kettering site has 40 beds.'],
  ['a skill after a dash', 'Senior Engineer – Kafka\nYou will run Kafka.\nKafka is a must.'],
  ['a selling point', 'Forklift Driver\nImmediate Start\nWeekly Pay'],
  ['a skill', 'Data Scientist\nPython is a must. Kubernetes is a big plus.'],
  ['a tool', 'Data Engineer\nKafka is the backbone of our platform.'],
  ['a department', 'Nurse\nThe Burns Unit provides specialist care.'],
  ['a requirement', 'DevOps Engineer\nAt Least 5 Years Experience\nJoin Us Today'],
  ['a past employer', 'Experience in a similar role at Globex is welcome.'],
  ['a sentence under a label', 'Company\nWe are small'],
  ['a URL path of an embedded form', 'https://boards.greenhouse.io/embed/job_app?token=123'],
])('does not propose %s as the company', (_kind, description) => {
  expect(proposeJobFields(description).company).toBe('');
});

test.each([
  ['the manager', 'Reports to Finance Director'],
  ['a requirement', 'Requirements\n- Sales Manager\nExperience as a Data Analyst is a plus.'],
  ['a duty', 'Partner with designers\nYou will act as a Scrum Master at times.'],
  ['a sentence under a label', 'Role\nYou will build things'],
])('does not propose %s as the role', (_kind, description) => {
  expect(proposeJobFields(description).role).toBe('');
});

test.each(['Swift, SwiftUI', 'Full Time, Permanent', 'Remote monitoring of pumps'])(
  'does not propose "%s" as the location',
  (line) => {
    expect(proposeJobFields(`Engineer\n${line}`).location).toBe('');
  },
);

test.each([
  'You will own a budget of $10-$20 million.',
  'Sign-on bonus of $5,000 - $10,000',
  '$500 - $1,000 learning budget',
  '£50 a month gym allowance',
])('does not propose a salary from "%s"', (description) => {
  expect(proposeJobFields(description).salary).toBe('');
});

test('does not propose a careers page as the link', () => {
  expect(proposeJobFields('Learn more at https://example.com/careers.').url).toBe('');
});
