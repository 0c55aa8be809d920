import { countWords } from './countWords';

test.each([
  ['', 0],
  ['• Cut costs – by 18% | Node.js', 5],
  ['Олена Ткачук\nŁucja', 3],
  ['负责数据分析', 3],
])('"%s" has %i words', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});
