import { buildEntry, buildResume, buildSection } from '@test/fixtures/builders';
import { WRITING_PAIRS } from '@test/fixtures/writingPairs';

import { describeCoverage, findSkillGap } from './findSkillGap';
import { formatInterviewQuestions, listInterviewQuestions } from './listInterviewQuestions';

const { resume, job } = WRITING_PAIRS.analyst;
const questions = listInterviewQuestions(resume, job).flatMap((group) => group.questions);
const findQuestion = (term: string) => questions.find(({ question }) => question.includes(term));

test('asks about skills, bullets and gaps', () => {
  expect(listInterviewQuestions(resume, job).map(({ title }) => title)).toEqual([
    'To open',
    'On the job’s skills',
    'On your experience',
    'On the gaps',
  ]);
});

test('answers a matched skill from the bullet that shows it', () => {
  expect(findQuestion('SQL')?.bullet).toMatchObject({
    text: 'Automated month-end reporting in SQL, saving 30 hours a month',
    isDirect: true,
  });
});

test('answers a gap from the bullet nearest to the sentence of the posting', () => {
  expect(findQuestion('dbt')?.bullet).toMatchObject({
    text: 'Migrated 40 Excel workbooks to a shared Tableau workspace',
    isDirect: false,
  });
});

test.each(Object.entries(WRITING_PAIRS))(
  'fills every slot in the questions for %s',
  (_name, pair) => {
    expect(formatInterviewQuestions(listInterviewQuestions(pair.resume, pair.job))).not.toMatch(
      /undefined|[{}]| {2}| [.,?]/,
    );
  },
);

test('lists required gaps before preferred gaps', () => {
  expect(findSkillGap(resume, job).groups.map(({ importance }) => importance)).toEqual([
    'required',
    'preferred',
  ]);
});

test('quotes the sentence of the posting for a gap', () => {
  expect(
    findSkillGap(resume, job).groups[0]?.keywords.find(({ term }) => term === 'dbt')?.sentence,
  ).toContain('Experience with Tableau and dbt');
});

describe('a skill that is being learned', () => {
  const entry = buildEntry({ bullets: ['Currently learning Power BI'] });
  const learnerResume = buildResume({ sections: [buildSection('experience', [entry])] });
  const posting = { description: 'Power BI is required.' };

  test('is asked about as a gap', () => {
    expect(listInterviewQuestions(learnerResume, posting).slice(1)).toMatchObject([
      {
        title: 'On the gaps',
        questions: [{ question: 'Where do you stand with Power BI today?' }],
      },
    ]);
  });

  test('is named with the coverage', () => {
    expect(describeCoverage(findSkillGap(learnerResume, posting))).toBe(
      'Your resume shows 1 of 1 skill in this posting. That counts Power BI, which it lists as still to come.',
    );
  });
});

test('asks nothing about the personal bullets of a career break', () => {
  const entry = buildEntry({ title: 'Career break', bullets: ['Cared for my mother'] });
  const breakResume = buildResume({ sections: [buildSection('experience', [entry])] });
  expect(formatInterviewQuestions(listInterviewQuestions(breakResume, job))).not.toContain(
    'mother',
  );
});
