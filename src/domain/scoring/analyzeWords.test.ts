import fc from 'fast-check';

import { analyzeWords } from './analyzeWords';
import { countWords } from './countWords';

test('lists the lower-case terms without stop words and numbers', () => {
  expect(analyzeWords('Moved 12 of the APIs to Node.js/C++').terms).toEqual([
    'moved',
    'apis',
    'node.js',
    'c++',
  ]);
});

test('counts the same words as countWords', () => {
  const unit = fc.constantFrom('a', 'É', '7', ' ', '\n', '-', '•', '履', '歴');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(analyzeWords(text).wordCount).toBe(countWords(text));
    }),
    { seed: 1 },
  );
});
