import { normalizeLine, splitIntoParagraphs } from './normalizeText';

describe('normalizeLine', () => {
  it.each([
    ['drops a trailing vertical tab', 'waste <2%\u000b', 'waste <2%'],
    ['drops control characters', 'a\u0000b\u0007c\u0085', 'abc'],
    ['keeps words apart at a line break', 'first\u000bsecond\nthird', 'first second third'],
    ['drops soft hyphens', 'work\u00adflow', 'workflow'],
    ['drops a lone surrogate', 'a\ud83db', 'ab'],
    ['expands ligatures', 'e\ufb03cient', 'efficient'],
    ['composes combining marks', 'Ine\u0301s', 'Inés'],
    ['keeps emoji and joiners', '👩\u200d💻 m²', '👩\u200d💻 m²'],
  ])('%s', (_, text, expectedText) => {
    expect(normalizeLine(text)).toBe(expectedText);
  });
});

describe('splitIntoParagraphs', () => {
  it('splits at blank lines and keeps single line breaks', () => {
    expect(splitIntoParagraphs('Dear Ana,\r\n \r\n\r\nRegards,\r\nPriya')).toEqual([
      ['Dear Ana,'],
      ['Regards,', 'Priya'],
    ]);
  });
});
