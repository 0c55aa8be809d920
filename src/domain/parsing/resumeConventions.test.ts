import { isDetailSection, isSkillSection } from '@/domain/editing/resumeSections';
import { createTestId } from '@test/fixtures/builders';

import { parseResumeText } from './parseResumeText';

const parseText = (text: string) => parseResumeText(`Ana Ruiz\n${text}`, createTestId).content;
const parseSections = (body: string) => parseText(`ana@example.com\n\n${body}`).sections;
const parseEntries = (body: string) =>
  parseSections(body)
    .filter(isDetailSection)
    .flatMap(({ entries }) => entries);
const parseSkills = (body: string) =>
  parseSections(body)
    .filter(isSkillSection)
    .flatMap(({ entries }) => entries);

describe('jobs', () => {
  test('reads a job that is written as a sentence', () => {
    expect(
      parseEntries(
        'EXPERIENCE\n- Worked as a Site Engineer in Sobha Ltd from July 2016 to May 2019.',
      ),
    ).toMatchObject([
      { title: 'Site Engineer', org: 'Sobha Ltd', startDate: '2016-07', endDate: '2019-05' },
    ]);
  });

  test('splits an employer from a town after a bare hyphen', () => {
    expect(parseEntries('EXPERIENCE\nPrep Cook\nGlobex-Clovis, CA\n2019 to 2022')).toMatchObject([
      { title: 'Prep Cook', org: 'Globex', location: 'Clovis, CA' },
    ]);
  });

  test('keeps a hyphenated town whole below an employer', () => {
    expect(
      parseEntries('EXPERIENCE\nPrep Cook\nGlobex\nWinston-Salem, NC\n2019 to 2022'),
    ).toMatchObject([{ org: 'Globex', location: 'Winston-Salem, NC' }]);
  });

  test('reads jobs in lower case', () => {
    const jobs =
      'experience\nglobex - cashier\n2020 - 2022\nran the register\n\ninitech - warehouse associate\n2022 - now';
    expect(parseEntries(jobs)).toMatchObject([
      { title: 'cashier' },
      { title: 'warehouse associate', org: 'initech' },
    ]);
  });

  test('reads a client as the employer', () => {
    expect(parseEntries('EXPERIENCE\nClient: Globex\t2020 – 2022\nRole: Developer')).toMatchObject([
      { title: 'Developer', org: 'Globex' },
    ]);
  });

  test('keeps the employer above a client', () => {
    expect(
      parseEntries('EXPERIENCE\nDeveloper, Initech\t2020 – 2022\nClient: Globex'),
    ).toMatchObject([{ org: 'Initech' }]);
  });

  test('keeps an advisor out of the employer', () => {
    expect(
      parseEntries('EXPERIENCE\nFellow, Lund University\t2016 – 2021\nAdvisor: Prof. Berg'),
    ).toMatchObject([
      { title: 'Fellow', org: 'Lund University', bullets: [{ text: 'Advisor: Prof. Berg' }] },
    ]);
  });

  test.each([
    ['(Summers 2014, 2015 and 2016)', '2014', '2016'],
    ['Summers 2014 – 2016', '2014', '2016'],
    ['01/09/2018 – Present', '2018-09', 'present'],
    ['09/01/2018 – Present', '2018-09', 'present'],
    ['03/10/2011 – 15/07/2014', '2011-10', '2014-07'],
    ['03/10/2011 – 07/15/2014', '2011-03', '2014-07'],
    ['03/10/2011 – 04/07/2014', '2011', '2014'],
  ])('reads the dates %s', (dates, startDate, endDate) => {
    expect(parseEntries(`EXPERIENCE\nLifeguard, YMCA ${dates}`)).toMatchObject([
      { org: 'YMCA', startDate, endDate },
    ]);
  });
});

describe('education', () => {
  test('takes a location from between the school and the degree', () => {
    expect(parseEntries('EDUCATION\nOwens College, Toledo, OH - Diploma, 2012')).toMatchObject([
      { title: 'Diploma', org: 'Owens College', location: 'Toledo, OH' },
    ]);
  });

  test('keeps activities out of the degree', () => {
    expect(
      parseEntries(
        'EDUCATION\nColumbia Law School\nJ.D., May 2015\nActivities: Law Review, Editor',
      ),
    ).toMatchObject([{ title: 'J.D.', bullets: [{ text: 'Activities: Law Review, Editor' }] }]);
  });

  test('starts an entry at a professional licence', () => {
    expect(
      parseEntries('EDUCATION\nBBA – University of Michigan\nCertified Public Accountant'),
    ).toMatchObject([{ title: 'BBA' }, { title: 'Certified Public Accountant' }]);
  });

  test('starts an entry at a dated course', () => {
    expect(
      parseEntries(
        'EDUCATION\nB.S., Logistics, Rice University, 2020\nLeader Course, U.S. Army, 2015',
      ),
    ).toMatchObject([{ org: 'Rice University', endDate: '2020' }, { endDate: '2015' }]);
  });
});

describe('licences', () => {
  test('does not take an expiry date for the date of issue', () => {
    expect(
      parseEntries('LICENSES\nRegistered Nurse, Ohio Board of Nursing, #RN145522, Exp. 01/2027'),
    ).toMatchObject([
      {
        org: 'Ohio Board of Nursing',
        endDate: null,
        extra: { credentialId: '#RN145522' },
        bullets: [{ text: 'Exp. 01/2027' }],
      },
    ]);
  });

  test('reads one licence a line when only one has a date', () => {
    expect(
      parseEntries('LICENSES\nJourneyman Electrician\nOSHA 30, 2019\nCDL Class B'),
    ).toMatchObject([
      { title: 'Journeyman Electrician' },
      { title: 'OSHA 30', endDate: '2019' },
      { title: 'CDL Class B' },
    ]);
  });
});

test('reads a Europass language grid as one entry a language', () => {
  const grid = [
    'LANGUAGE SKILLS',
    'Mother tongue(s): Romanian',
    'Other language(s):',
    'UNDERSTANDING\tSPEAKING\tWRITING',
    'Listening\tReading\tSpoken production\tSpoken interaction',
    'English\tC1\tC1\tB2\tB2\tC1',
    'Levels: A1 and A2: Basic user; B1 and B2: Independent user',
  ];
  expect(parseSkills(grid.join('\n'))).toMatchObject([
    { name: 'Romanian', level: 'Mother tongue' },
    { name: 'English', level: 'C1/B2' },
  ]);
});

test.each([
  ['CURRENT POST', 'experience', 'Current Post'],
  ['WHERE I’VE WORKED', 'experience', 'Where I’ve Worked'],
  ['IT SKILLS', 'skills', 'IT Skills'],
])('reads the heading %s', (heading, type, title) => {
  expect(parseSections(`${heading}\nRegistrar`)).toMatchObject([{ type, title }]);
});

test('splits skills at tildes, and keeps "bilingual" as a skill', () => {
  expect(parseSkills('SKILLS\nTreasury ~ Audit ~ Bilingual').map(({ name }) => name)).toEqual([
    'Treasury',
    'Audit',
    'Bilingual',
  ]);
});

test('takes the letters after a name out of it', () => {
  expect(
    parseResumeText('Fatima Al-Sayed MBBS MRCP\nfatima@example.com', createTestId).content,
  ).toMatchObject({ contact: { name: 'Fatima Al-Sayed' }, headline: 'MBBS MRCP' });
});

test('does not take a registration number for the phone number', () => {
  expect(parseText('GMC No: 7012345\nPh: 07700 900111').contact).toMatchObject({
    phone: '07700 900111',
    location: '',
  });
});

test('reads "Less than 1 year" as a level', () => {
  expect(parseSkills('SKILLS\n• Knife skills (Less than 1 year)')).toMatchObject([
    { name: 'Knife skills', level: 'Less than 1 year' },
  ]);
});

test.each([
  ['ana@example.com | Brunswick VIC 3056', 'Brunswick VIC 3056'],
  ['ana@example.com | Address: Cluj-Napoca, Romania (Home)', 'Cluj-Napoca, Romania'],
  ['Curriculum Vitae\tana@example.com', ''],
])('reads the location in %j', (header, location) => {
  expect(parseText(header).contact.location).toBe(location);
});
