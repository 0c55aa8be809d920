import { WRITING_PAIRS } from '@test/fixtures/writingPairs';

import { findSkillGap } from './findSkillGap';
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
