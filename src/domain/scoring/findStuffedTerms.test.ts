import { analyzeWords } from './analyzeWords';
import { findStuffedTerms } from './findStuffedTerms';

function listTerms(text: string, wordCount: number, skillNames: string[] = []): string[] {
  return findStuffedTerms([analyzeWords(text).terms], skillNames, wordCount).map(
    ({ term }) => term,
  );
}

test('flags a term that occurs more than 6 times', () => {
  expect(listTerms('Python '.repeat(7) + 'SQL '.repeat(6), 800)).toEqual(['python']);
});

test('flags a term that is more than 3% of the words', () => {
  expect(listTerms('Python '.repeat(4) + 'SQL '.repeat(3), 100)).toEqual(['python']);
});

test('the 3% rule needs three occurrences', () => {
  expect(listTerms('Python Python Python SQL SQL', 10)).toEqual(['python']);
});

test('ignores stop words and numbers', () => {
  expect(listTerms('and the 12 '.repeat(9), 100)).toEqual([]);
});

test('ignores letter case', () => {
  expect(listTerms('SQL sql Sql', 10)).toEqual(['sql']);
});

test('counts a skill as one term', () => {
  expect(listTerms('data SQL '.repeat(6), 800, ['Data quality', 'SQL'])).toEqual(['sql']);
});

test('counts the repeated words inside one skill', () => {
  expect(listTerms('', 800, ['SQL '.repeat(7)])).toEqual(['sql']);
});
