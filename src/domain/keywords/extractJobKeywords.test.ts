import fc from 'fast-check';

import { DATA_ANALYST_POSTING } from '@test/fixtures/postings';

import { extractJobKeywords, MAX_KEYWORD_COUNT } from './extractJobKeywords';

const listTerms = (description: string, company?: string) =>
  extractJobKeywords(description, { company }).map(({ term }) => term);
const listSortedTerms = (description: string) => listTerms(description).sort();
const getImportances = (description: string) =>
  Object.fromEntries(
    extractJobKeywords(description).map(({ term, importance }) => [term, importance]),
  );

describe('dictionary terms', () => {
  test('lists whole technology names and no fragment of them', () => {
    expect(
      listSortedTerms('We need C++, C#, .NET and Node.js. You know C++, C#, .NET and Node.js.'),
    ).toEqual(['.NET', 'C#', 'C++', 'Node.js']);
  });

  test('restores the proper capitals', () => {
    expect(listTerms('python and kubernetes')).toEqual(['Python', 'Kubernetes']);
  });

  test('lists the aliases of one skill once', () => {
    expect(listTerms('Deploy to Amazon Web Services. AWS is essential.')).toEqual(['AWS']);
  });

  test('shows slang by its usual name', () => {
    expect(listTerms('You will run k8s')).toEqual(['Kubernetes']);
  });

  test.each([
    ['behaviour management', 'Behaviour management'],
    ['Data Modelling', 'Data modelling'],
    ['data modeling', 'Data modeling'],
  ])('keeps the regional spelling of "%s"', (spelling, expected) => {
    expect(listTerms(`Experience with ${spelling}`)).toEqual([expected]);
  });

  test('reads the activity after "experience" as the skill', () => {
    expect(listTerms('Requirements\n- Experience mentoring engineers.')).toEqual(['Mentoring']);
  });

  test('lists the named method of a team, but no ordinary word', () => {
    expect(listTerms('You will join a Scrum team. You will like our lean team.')).toEqual([
      'Scrum',
    ]);
  });

  test('lists a tool that is named only by its use', () => {
    expect(listTerms('Required\n- Two years, including ventilator management')).toEqual([
      'Ventilators',
    ]);
  });

  test('prefers the longest phrase', () => {
    expect(listTerms('Experience with React Native')).toEqual(['React Native']);
  });

  test('lists a tool and its use once', () => {
    expect(
      listTerms('Experience with ventilator management. Comfortable with ventilators.'),
    ).toEqual(['Ventilators']);
  });

  test('reads the licence class C+E as one term', () => {
    expect(listTerms('You must have: C+E licence, Driver CPC')).toEqual([
      'Driver CPC',
      'C+E licence',
    ]);
  });

  test('finds no second skill inside a phrase', () => {
    expect(listTerms('Experience with UI/UX design')).toEqual(['UI/UX design']);
  });

  test('finds both skills that share a word', () => {
    expect(listSortedTerms('Experience with accounts payable and receivable')).toEqual([
      'Accounts payable',
      'Accounts receivable',
    ]);
  });

  test.each([
    'Go the extra mile for our guests.',
    'You excel at what you do.',
    'We raised a Series C, then grew.',
    'Our office is in Leeds.',
    'Serve French fries.',
    'React quickly when plans change.',
  ])('finds no skill in "%s"', (description) => {
    expect(listTerms(description)).toEqual([]);
  });

  test('finds Go, R and Excel where they are skills', () => {
    expect(listSortedTerms('Services are written in Go. Analysts use R, SQL and Excel.')).toEqual([
      'Excel',
      'Go',
      'R',
      'SQL',
    ]);
  });

  test('gives an acronym the meaning of the field', () => {
    const keywords = extractJobKeywords('Run clinical trials with informed consent under GCP');
    expect(keywords.find(({ term }) => term === 'GCP')?.aliases).toContain(
      'Good Clinical Practice',
    );
  });
});

describe('terms that the dictionary lacks', () => {
  test('lists an acronym that is marked as desirable', () => {
    expect(listTerms('About you\nNPQSL desirable.')).toEqual(['NPQSL']);
  });

  test('lists a product without the word "software"', () => {
    expect(listTerms('Requirements\nExperience with Passare software')).toEqual(['Passare']);
  });

  test('lists the handling of something as a skill', () => {
    expect(listTerms('Art handling experience required')).toEqual(['Art handling']);
  });

  test.each([
    ['Experience with hammer voicing is essential', 'Hammer voicing'],
    ['Requirements\n- Proficient in Word, Outlook and Worldox', 'Worldox'],
    ['Duties\n- Enter billable time in TimeSolv', 'TimeSolv'],
    ['You must hold a current QXRT certification', 'QXRT'],
  ])('finds a term in "%s"', (description, expected) => {
    expect(listTerms(description)).toContain(expected);
  });

  test('lists no soft skill', () => {
    expect(
      listTerms(
        'Requirements\n- Experience with teamwork, attention to detail and strong communication skills',
      ),
    ).toEqual([]);
  });

  test('treats an acronym in brackets as an alias', () => {
    const keywords = extractJobKeywords('Knowledge of Tidal Passage Rules (TPR) is essential');
    expect(keywords.map(({ term, aliases = [] }) => [term, ...aliases].sort())).toEqual([
      ['TPR', 'Tidal Passage Rules'],
    ]);
  });

  test('ranks them after dictionary terms', () => {
    expect(listTerms('Experience with hammer voicing. Payroll is a plus.')).toEqual([
      'Payroll',
      'Hammer voicing',
    ]);
  });
});

describe('text that asks for nothing', () => {
  test.each([
    ['a company section', 'About us\nOur clinics lead in oncology.\nRequirements\nSQL'],
    ['an opening blurb', 'Brightloop sells payroll tools. Our app runs on AWS.\nRequirements\nSQL'],
    ['a benefits section', 'Requirements\nSQL\nWhat we offer\nMental health support\nChildcare'],
    ['a benefit without a heading', 'SQL is required. We offer childcare and paid time off.'],
    ['legal text', 'SQL is required. We are an equal opportunity employer and follow HIPAA.'],
    ['a field of study', 'Requirements\nA degree in statistics or economics\nSQL'],
    ['other departments', 'Duties\nPartner with product management and DevOps\nWrite SQL'],
    ['a link', 'SQL is required. See https://example.com/python/jobs'],
  ])('ignores %s', (_, description) => {
    expect(listTerms(description)).toEqual(['SQL']);
  });

  test('ignores a tool that is the employer', () => {
    expect(listTerms('You will build Stripe with Ruby on Rails', 'Stripe')).toEqual([
      'Ruby on Rails',
    ]);
  });

  test('keeps a duty that is about benefits', () => {
    expect(listTerms('Duties\nAdminister payroll and the 401(k) plan')).toContain('Payroll');
  });

  test('keeps the skills of a note that only describes the employer', () => {
    expect(listTerms('We are a startup using Python')).toEqual(['Python']);
  });
});

describe('importance', () => {
  test.each([
    'Requirements\nSQL\nNice to have\nPython',
    'SQL required, Python preferred',
    'You know SQL. Python is a plus.',
    'You know SQL, ideally with Python',
    'SQL (Python preferred)',
    'Duties\nWrite SQL and Python\nPreferred qualifications\nPython',
    'Required: SQL\nPreferred: Python',
  ])('separates required from preferred in "%s"', (description) => {
    expect(getImportances(description)).toEqual({ SQL: 'required', Python: 'preferred' });
  });

  test('ranks required before preferred', () => {
    expect(listTerms('Python is a plus. Python is helpful. You write SQL.')).toEqual([
      'SQL',
      'Python',
    ]);
  });
});

describe('formats', () => {
  const expected = listSortedTerms(DATA_ANALYST_POSTING);

  test.each([
    ['CRLF line breaks', DATA_ANALYST_POSTING.replace(/\n/g, '\r\n')],
    [
      'HTML tags',
      `<p>${DATA_ANALYST_POSTING.replace(/\n/g, '</p><p>').replace(/ and /g, ' &amp; ')}</p>`,
    ],
    ['Markdown headings', DATA_ANALYST_POSTING.replace(/^(?=Requirements|Benefits|Nice)/gm, '## ')],
    ['non-breaking spaces', DATA_ANALYST_POSTING.replace(/ /g, '\u00A0')],
  ])('finds the same keywords with %s', (_, description) => {
    expect(listSortedTerms(description)).toEqual(expected);
  });

  test('reads a posting in capitals', () => {
    expect(
      listSortedTerms('COOK WANTED. MUST KNOW FOOD SAFETY AND PORTION CONTROL. BE ON TIME.'),
    ).toEqual(['Food safety', 'Portion control']);
  });

  test('separates list items that lost their line break', () => {
    expect(listSortedTerms('Fluent in PythonExperience with Docker')).toEqual(['Docker', 'Python']);
  });
});

test('quotes the sentence that asks for a keyword', () => {
  expect(
    extractJobKeywords('Join us. You will model data in dbt. Apply now.').find(
      ({ term }) => term === 'dbt',
    )?.sentence,
  ).toBe('You will model data in dbt.');
});

test('returns at most 30 keywords', () => {
  const tools =
    'Java Kotlin Scala Perl PHP Haskell Erlang Clojure Lua COBOL Fortran Docker Jenkins Ansible Terraform Grafana';
  expect(listTerms(`${DATA_ANALYST_POSTING}\nSkills\n${tools.replace(/ /g, ', ')}`)).toHaveLength(
    MAX_KEYWORD_COUNT,
  );
});

test('returns distinct, non-blank terms for any shuffle of a posting', () => {
  const words = DATA_ANALYST_POSTING.split(' ');
  fc.assert(
    fc.property(fc.shuffledSubarray(words), (shuffledWords) => {
      const terms = listTerms(shuffledWords.join(' '));
      return new Set(terms).size === terms.length && terms.every((term) => term.trim() !== '');
    }),
    { seed: 1, numRuns: 50 },
  );
});
