import { formatDateRange } from '@/domain/dates/resumeDates';
import { isDetailSection, isSkillSection } from '@/domain/editing/resumeSections';
import { isValidPhone } from '@/domain/scoring/contactValidation';
import { createTestId } from '@test/fixtures/builders';
import { describeContent } from '@test/fixtures/describeContent';
import { RESUME_TEXT, UNKNOWN_SECTION_TEXT } from '@test/fixtures/import/resumeText';

import { parseResumeText } from './parseResumeText';

const parseText = (text: string) => parseResumeText(text, createTestId);
const parseBody = (body: string) => parseText(`Ana Ruiz\nana@example.com\n\n${body}`);
const parseEntries = (body: string) =>
  parseBody(body)
    .content.sections.filter(isDetailSection)
    .flatMap(({ entries }) => entries);
const parseSkills = (body: string) =>
  parseBody(body)
    .content.sections.filter(isSkillSection)
    .flatMap(({ entries }) => entries);
const listBullets = (body: string) =>
  parseEntries(body).map(({ bullets }) => bullets.map(({ text }) => text));

describe('contact details', () => {
  test('keeps an accented, hyphenated name and an international number whole', () => {
    expect(parseText(RESUME_TEXT).content.contact).toEqual({
      name: "Inés O'Farrell-Muñoz",
      email: 'ines@example.com',
      phone: '+34 655 50 01 42',
      location: 'Madrid, Spain',
      links: [],
    });
  });

  test('reads a phone number that the report accepts', () => {
    expect(isValidPhone(parseText(RESUME_TEXT).content.contact.phone)).toBe(true);
  });

  test.each(['Олена Ткачук', 'Nguyễn Thị Ánh', '林美玲', 'Dmitri van der Berg'])(
    'reads the name %s',
    (name) => {
      expect(parseText(`Curriculum Vitae\n${name}\nhello@example.com`).content.contact.name).toBe(
        name,
      );
    },
  );

  test('rewrites a name in capitals', () => {
    expect(parseText("ANN O'NEIL-MCLEOD III\nann@example.com").content.contact.name).toBe(
      "Ann O'Neil-McLeod III",
    );
  });

  test('keeps an invalid phone number and marks it', () => {
    expect(parseText('Ana Ruiz\nana@example.com | (503) 555-O148')).toMatchObject({
      content: { contact: { phone: '(503) 555-O148' } },
      doubtfulPaths: ['contact.phone'],
    });
  });

  test('does not take the email address of a referee', () => {
    expect(parseText('Ana Ruiz\n\nREFERENCES\nBo Lind, bo@example.com').content.contact.email).toBe(
      '',
    );
  });
});

describe('experience', () => {
  test.each([
    'Staff Nurse | Oakfield | Salem, OR | Mar 2020 - Jun 2022',
    'Oakfield, Salem, OR\tMar 2020 - Jun 2022\nStaff Nurse',
    'Mar 2020 - Jun 2022\nStaff Nurse\nOakfield - Salem, OR',
    'Staff Nurse at Oakfield, Salem, OR (03/2020 to 06/2022)',
    'Oakfield — Staff Nurse\nMarch 2020 – June 2022 · Salem, OR',
    'Employer: Oakfield\nPosition: Staff Nurse\nLocation: Salem, OR\nDates: 2020-03 - 2022-06',
  ])('reads the header %j', (header) => {
    expect(parseEntries(`EXPERIENCE\n${header}\n- Ran triage`)).toMatchObject([
      {
        title: 'Staff Nurse',
        org: 'Oakfield',
        location: 'Salem, OR',
        startDate: '2020-03',
        endDate: '2022-06',
      },
    ]);
  });

  test('keeps an unmarked sentence with its job, before three intact bullets', () => {
    expect(
      listBullets(
        'EXPERIENCE\nSupervisor, Acme\n2020 - 2022\nRan the night shift at a regional depot.\n• Hired 4\n• Cut waste\n• Won an award',
      ),
    ).toEqual([
      ['Ran the night shift at a regional depot.', 'Hired 4', 'Cut waste', 'Won an award'],
    ]);
  });

  test('gives several roles their one employer', () => {
    const body =
      'EXPERIENCE\nGlobex Corporation\t2012 – Present\nFinance Director (2018 – Present)\n* Raised $4M\nVP, Finance (2012 – 2018)\n* Built the team';
    expect(parseEntries(body)).toMatchObject([
      { title: 'Finance Director', org: 'Globex Corporation', startDate: '2018' },
      { title: 'VP, Finance', org: 'Globex Corporation', startDate: '2012' },
    ]);
  });

  test('orders unfamiliar names as the other entries do', () => {
    expect(
      parseEntries(
        'EXPERIENCE\nLunar | Head Chef | 2020 - 2022\n- Cooked\nNord | Commis | 2018 - 2020\n- Chopped',
      )[1],
    ).toMatchObject({ title: 'Commis', org: 'Nord' });
  });

  test('marks a title that could be the employer', () => {
    expect(parseBody('EXPERIENCE\nNord | Commis | 2018 - 2020').doubtfulPaths).toContainEqual(
      expect.stringMatching(/\.title$/),
    );
  });

  test('keeps a legal form with its employer', () => {
    expect(parseEntries('EXPERIENCE\nForeman, Sun Electric, Inc., 2019 - 2021')[0]?.org).toBe(
      'Sun Electric, Inc.',
    );
  });

  test('joins wrapped bullets and flattens nested ones', () => {
    expect(
      listBullets(
        'EXPERIENCE\nChef, Nord, 2020\n- Wrote seasonal menus with the owner and costed every\n  dish\n    o Halved waste',
      ),
    ).toEqual([['Wrote seasonal menus with the owner and costed every dish', 'Halved waste']]);
  });

  test('replaces ligatures', () => {
    expect(listBullets('EXPERIENCE\nClerk, Nord, 2020\n- Ran e\ufb03cient work\ufb02ows')).toEqual([
      ['Ran efficient workflows'],
    ]);
  });
});

describe('education', () => {
  test.each([
    'BSc Logistics, University of Valencia, 2014 – 2018',
    'University of Valencia, BSc Logistics\t2014 – 2018',
    'University of Valencia\nBSc Logistics\n2014 – 2018',
    '2014 – 2018\nUniversity of Valencia\n• BSc Logistics',
  ])('reads %j', (text) => {
    expect(parseEntries(`EDUCATION\n${text}`)).toMatchObject([
      { title: 'BSc Logistics', org: 'University of Valencia', startDate: '2014', endDate: '2018' },
    ]);
  });

  test('invents no month for years', () => {
    expect(
      parseEntries('EDUCATION\nBSc Logistics, University of Valencia, 2014 – 2018').map(
        formatDateRange,
      ),
    ).toEqual(['2014 – 2018']);
  });

  test('separates undated degrees', () => {
    expect(
      parseEntries('EDUCATION\nMBA\nEmory University\nBA Economics\nMorehouse College').map(
        ({ title }) => title,
      ),
    ).toEqual(['MBA', 'BA Economics']);
  });

  test('reads a grade', () => {
    expect(
      parseEntries('EDUCATION\nBA History | Reed College | 2016 | GPA: 3.8/4.0')[0]?.extra,
    ).toEqual({ grade: 'GPA: 3.8/4.0' });
  });
});

describe('skills', () => {
  test('splits at neither an inner comma, a slash nor a line wrap', () => {
    const skills = parseSkills(
      'SKILLS\nSpreadsheets (pivot tables, macros), UI/UX Design, Health and Safety Risk Assessment, Vendor\nManagement',
    );
    expect(skills.map(({ name }) => name)).toEqual([
      'Spreadsheets (pivot tables, macros)',
      'UI/UX Design',
      'Health and Safety Risk Assessment',
      'Vendor Management',
    ]);
  });

  test.each([
    'Data: SQL, Redis',
    'Data\tSQL, Redis',
    'Data:\n- SQL\n- Redis',
    '• Data – SQL, Redis',
  ])('reads the group in %j', (text) => {
    expect(parseSkills(`SKILLS\n${text}`)).toMatchObject([
      { name: 'SQL', group: 'Data' },
      { name: 'Redis', group: 'Data' },
    ]);
  });

  test.each([
    'SQL (Advanced)',
    'SQL – Advanced',
    'SQL: Advanced',
    'SQL\tAdvanced',
    'SQL ●●●○○\nAdvanced',
  ])('reads the level in %j', (text) => {
    expect(parseSkills(`SKILLS\n${text}`)).toMatchObject([{ name: 'SQL', level: 'Advanced' }]);
  });

  test('tells programming languages from spoken ones', () => {
    expect(
      parseBody('SKILLS\nLanguages: Go, Rust\nLanguages: French, Urdu').content.sections,
    ).toMatchObject([
      { type: 'skills', entries: [{ name: 'Go' }, { name: 'Rust' }] },
      { type: 'languages', entries: [{ name: 'French' }, { name: 'Urdu' }] },
    ]);
  });
});

describe('headings', () => {
  test.each([
    ['Employment History', 'experience'],
    ['W O R K E X P E R I E N C E', 'experience'],
    ['## Berufserfahrung', 'experience'],
    ['Volunteer Experience:', 'volunteering'],
    ['EDUCATION & TRAINING', 'education'],
    ['Licences and Certifications', 'certifications'],
    ['Honours', 'awards'],
    ['Core Competencies', 'skills'],
    ['Memberships', 'custom'],
  ])('recognises %j', (heading, type) => {
    expect(parseBody(`${heading}\nTreasurer, Oakfield, 2020`).content.sections).toMatchObject([
      { type },
    ]);
  });

  test('puts the text under an unknown heading in a note', () => {
    expect(parseText(RESUME_TEXT + UNKNOWN_SECTION_TEXT).notes).toMatchObject([
      {
        heading: 'GIVING BACK',
        text: 'First-aid lead at the Riverside Marathon. Ran a tent of 8 volunteers.',
      },
    ]);
  });

  test('does not take a label inside a job for a heading', () => {
    expect(listBullets('EXPERIENCE\nChef, Nord, 2020\nAchievements:\n- Halved waste')).toEqual([
      ['Achievements: Halved waste'],
    ]);
  });
});

test.each([
  ['CRLF line ends', (text: string) => text.replace(/\n/g, '\r\n')],
  ['CR line ends', (text: string) => text.replace(/\n/g, '\r')],
  ['no empty lines', (text: string) => text.replace(/\n+/g, '\n')],
  ['an empty line after every line', (text: string) => text.replace(/\n/g, '\n\n')],
  ['indented lines with trailing spaces', (text: string) => text.replace(/^.+$/gm, '  $&  ')],
  ['decomposed accents', (text: string) => text.normalize('NFD')],
  ['no-break spaces', (text: string) => text.replace(/ /g, '\u00a0')],
  [
    'lower-case headings',
    (text: string) => text.replace(/^[A-Z]+$/gm, (heading) => heading.toLowerCase()),
  ],
  ['numeric dates', (text: string) => text.replace('Mar 2021 – Present', '03/2021 to now')],
])('reads text with %s like the clean text', (_, transform) => {
  expect(describeContent(parseText(transform(RESUME_TEXT)).content)).toEqual(
    describeContent(parseText(RESUME_TEXT).content),
  );
});
