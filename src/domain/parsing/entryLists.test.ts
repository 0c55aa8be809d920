import { isDetailSection } from '@/domain/editing/resumeSections';
import { createTestId } from '@test/fixtures/builders';

import { parseResumeText } from './parseResumeText';

/** Each entry as its non-empty fields and bullets, separated by slashes. */
function describeEntries(...lines: string[]): string[] {
  return parseResumeText(`Ana Ruiz\nana@example.com\n\n${lines.join('\n')}`, createTestId)
    .content.sections.filter(isDetailSection)
    .flatMap(({ entries }) => entries)
    .map(({ title, org, location, startDate, endDate, extra, bullets }) =>
      [title, org, location, startDate, endDate, extra.url, ...bullets.map(({ text }) => text)]
        .filter(Boolean)
        .join(' / '),
    );
}

describe('several roles on one line', () => {
  test.each([
    'Globex Corp\nStore Manager (2019 – 2022); Cashier (2016 – 2019)',
    'Globex Corp\nStore Manager, 2019–2022 | Cashier, 2016–2019',
    'Globex Corp\n2019–2022 Store Manager; 2016–2019 Cashier',
    'Store Manager (2019–22) and Cashier (2016–19)\nGlobex Corp',
    'Globex Corp — Store Manager (2019–2022), Cashier (2016–2019)',
    'Store Manager (2019-2022) / Cashier (2016-2019), Globex Corp',
  ])('gives each role of %j the employer, and the first one the bullets', (header) => {
    expect(describeEntries('EXPERIENCE', header, '- Opened two stores')).toEqual([
      'Store Manager / Globex Corp / 2019 / 2022 / Opened two stores',
      'Cashier / Globex Corp / 2016 / 2019',
    ]);
  });

  test.each([
    'Lifeguard, YMCA, Jun 2018 – Aug 2018, Jun 2019 – Aug 2019',
    'Analyst | Globex Corp | 2019 – 2022 | Promoted 2020',
  ])('reads %j as one job', (header) => {
    expect(describeEntries('EXPERIENCE', header)).toHaveLength(1);
  });

  test('gives each degree the school', () => {
    expect(
      describeEntries('EDUCATION', 'Rice University', 'M.S., Statistics (2016); B.A., Art (2014)'),
    ).toEqual(['M.S., Statistics / Rice University / 2016', 'B.A., Art / Rice University / 2014']);
  });
});

describe('earlier jobs', () => {
  const JOB_LINES = ['EXPERIENCE', 'Globex Corp', 'Analyst\t2019 – 2022'];

  test.each([
    ['Earlier: Cashier, Walgreens (2008 – 2010)', ['Cashier / Walgreens / 2008 / 2010']],
    ['- Previously: Cashier at Walgreens, 2008–2010.', ['Cashier / Walgreens / 2008 / 2010']],
    [
      'Earlier roles: Barista at Costa (2006–2008); Lifeguard, YMCA (2004–2006)',
      ['Barista / Costa / 2006 / 2008', 'Lifeguard / YMCA / 2004 / 2006'],
    ],
    ['Prior positions: Barista, Costa; Lifeguard, YMCA', ['Barista / Costa', 'Lifeguard / YMCA']],
  ])('reads %j as jobs of their own', (line, expectedJobs) => {
    expect(describeEntries(...JOB_LINES, '- Built the forecast', line)).toEqual([
      'Analyst / Globex Corp / 2019 / 2022 / Built the forecast',
      ...expectedJobs,
    ]);
  });

  test('reads a role directly below the header as one at the same employer', () => {
    expect(
      describeEntries(...JOB_LINES, 'Previously: Clerk (2016 – 2019)', '- Built the forecast'),
    ).toEqual([
      'Analyst / Globex Corp / 2019 / 2022 / Built the forecast',
      'Clerk / Globex Corp / 2016 / 2019',
    ]);
  });

  test('keeps a label on its own line out of the bullets', () => {
    expect(
      describeEntries(
        ...JOB_LINES,
        '- Built the forecast',
        'Prior roles:',
        'Initech LLC',
        'Clerk\t2015',
      )[0],
    ).toBe('Analyst / Globex Corp / 2019 / 2022 / Built the forecast');
  });

  test('keeps a labelled sentence as a bullet', () => {
    expect(describeEntries(...JOB_LINES, '- Other: trained every new analyst')).toHaveLength(1);
  });
});

describe('several licences on one line', () => {
  test.each([
    ['New York (2016); New Jersey (2017)', ['New York / 2016', 'New Jersey / 2017']],
    ['Illinois, 2010; Indiana, 2012', ['Illinois / 2010', 'Indiana / 2012']],
    ['New York, New Jersey and Ohio', ['New York', 'New Jersey', 'Ohio']],
    ['Texas; U.S. Tax Court', ['Texas', 'U.S. Tax Court']],
    [
      'Admitted in California (2015) and Nevada (2017)',
      ['Admitted in California / 2015', 'Admitted in Nevada / 2017'],
    ],
    ['RN, Ohio (2016), RN, Kentucky (2018)', ['RN / Ohio / 2016', 'RN / Kentucky / 2018']],
    ['CPA | CMA | CIA', ['CPA', 'CMA', 'CIA']],
    ['• BLS (2024) • ACLS (2025) • NIHSS', ['BLS / 2024', 'ACLS / 2025', 'NIHSS']],
    [
      'BLS, ACLS – American Heart Association, 2025',
      ['BLS / American Heart Association / 2025', 'ACLS / American Heart Association / 2025'],
    ],
  ])('splits %j', (line, expectedEntries) => {
    expect(describeEntries('LICENSES', line)).toEqual(expectedEntries);
  });

  test.each([
    'First Aid and CPR, Red Cross, 2024',
    'PMP, PMI, 2021',
    'CPA | AICPA | 2019',
    'Notary Public, New York, New York',
    'Supreme Court, Texas',
    'Forklift Operator (2019), Renewed (2022)',
  ])('reads %j as one licence', (line) => {
    expect(describeEntries('LICENSES', line)).toHaveLength(1);
  });
});

describe('references', () => {
  test('reads references that stand side by side one after the other', () => {
    expect(
      describeEntries(
        'REFERENCES',
        'Karen Whitlock, RN\tSamir Haddad',
        'Nurse Manager\tIntensivist',
        'Riverside\tOhioHealth',
        'karen@example.org\t(614) 555-0188',
      ),
    ).toEqual([
      'Karen Whitlock, RN / Nurse Manager / Riverside / karen@example.org',
      'Samir Haddad / Intensivist / OhioHealth / (614) 555-0188',
    ]);
  });

  test('reads one reference a row across', () => {
    expect(
      describeEntries('REFERENCES', 'Karen Whitlock\tNurse Manager', 'Samir Haddad\tHead Chef'),
    ).toEqual(['Karen Whitlock / Nurse Manager', 'Samir Haddad / Head Chef']);
  });
});
