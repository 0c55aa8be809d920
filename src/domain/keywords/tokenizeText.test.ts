import fc from 'fast-check';

import { tokenizeText } from './tokenizeText';

const listTexts = (text: string) => tokenizeText(text).map((token) => token.text);
const getKey = (word: string) => tokenizeText(word)[0]?.key;

test('keeps the signs and dots of a technology name in one token', () => {
  expect(listTexts('C++, C#, .NET, Node.js and R&D.')).toEqual([
    'C++',
    'C#',
    '.NET',
    'Node.js',
    'and',
    'R&D',
  ]);
});

test('splits sentences that lack a space after the full stop', () => {
  expect(tokenizeText('Uses SQL.Must travel').map(({ separator }) => separator)).toEqual([
    'stop',
    'space',
    'stop',
    'space',
  ]);
});

test('starts no sentence after an abbreviation', () => {
  expect(tokenizeText('B.S. in physics')[1]?.separator).toBe('space');
});

test.each([
  ['dashboards', 'dashboard'],
  ['policies', 'policy'],
  ['RNs', 'RN'],
  ['optimisation', 'optimization'],
  ['licences', 'license'],
  ['paediatrics', 'pediatrics'],
  ['sautéing', 'sauteing'],
  ['driver’s', "driver's"],
])('gives %s the key of %s', (left, right) => {
  expect(getKey(left)).toBe(getKey(right));
});

test.each([
  ['securities', 'security'],
  ['Canvas', 'Canva'],
  ['C#', 'C'],
  ['.NET', 'net'],
])('gives %s another key than %s', (left, right) => {
  expect(getKey(left)).not.toBe(getKey(right));
});

test('reports offsets that slice each token out of any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) =>
      tokenizeText(text).every((token) => text.slice(token.start, token.end) === token.text),
    ),
    { seed: 1 },
  );
});
