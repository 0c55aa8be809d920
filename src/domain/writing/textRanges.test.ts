import { findChangedRanges, findUnsupportedNumbers, type TextRange } from './textRanges';

const sliceRanges = (text: string, ranges: TextRange[]) =>
  ranges.map(({ start, end }) => text.slice(start, end));

test.each([
  ['Cut costs 18% at 40 sites', 'Cut costs 18%', ['40']],
  ['1. Why us?\n2. Why you?', '', []],
  ['Led 5 people', 'Led five people', []],
  ['Served 1,200 guests', 'Served 1200 guests', []],
  ['Grew sales 5%', 'Led 5 people', ['5%']],
  ['Doubled sales in twenty stores', 'Grew sales', ['Doubled', 'twenty']],
])('marks the numbers of "%s" that "%s" lacks', (text, sourceText, expected) => {
  expect(sliceRanges(text, findUnsupportedNumbers(text, sourceText))).toEqual(expected);
});

test('marks the first of two equal words as the removed one', () => {
  const text = 'Responsible for dashboards for managers';
  expect(sliceRanges(text, findChangedRanges(text, 'Built dashboards for managers'))).toEqual([
    'Responsible for',
  ]);
});
