import { splitBulletText } from './splitBulletText';

describe('typing', () => {
  test('keeps the text as typed, with its trailing space', () => {
    expect(splitBulletText('Led', 'Led ').texts).toEqual(['Led ']);
  });

  test.each(['-', '*', '•'])('removes the marker %s when a space follows it', (marker) => {
    expect(splitBulletText(marker, `${marker} `).texts).toEqual(['']);
  });

  test.each([
    ['-', '-5'],
    ['o', 'o '],
    ['>', '> '],
    ['+', '+ '],
    ['§', '§ '],
    ['3.', '3.5'],
  ])('keeps the start of text that changes from "%s" to "%s"', (previousText, text) => {
    expect(splitBulletText(previousText, text).texts).toEqual([text]);
  });
});

describe('Enter', () => {
  test('adds a blank bullet at the end of the text', () => {
    expect(splitBulletText('Led a team', 'Led a team\n').texts).toEqual(['Led a team', '']);
  });

  test('adds a blank bullet when the last word is autocorrected in the same change', () => {
    expect(splitBulletText('Led a taem', 'Led a team\n').texts).toEqual(['Led a team', '']);
  });

  test('splits the text at the caret', () => {
    expect(splitBulletText('Led a team. Cut costs', 'Led a team.\n Cut costs')).toEqual({
      texts: ['Led a team.', 'Cut costs'],
      caretIndex: 0,
    });
  });

  test('adds nothing in a blank bullet', () => {
    expect(splitBulletText('', '\n').texts).toEqual(['']);
  });
});

describe('pasting', () => {
  test.each([
    ['bullets', '• Led a team\n• Cut costs'],
    ['hyphens and CRLF', '- Led a team\r\n- Cut costs\r\n'],
    ['numbers', '1. Led a team\n2. Cut costs'],
    ['Word symbols and tabs', '\uF0B7\tLed a team\v\uF0B7\tCut costs'],
    ['blank lines', '\nLed a team\n\n\nCut costs\n'],
    ['a wrapped line', '• Led a\n  team\n• Cut costs'],
  ])('makes one bullet per item of a list with %s', (_description, text) => {
    expect(splitBulletText('', text).texts).toEqual(['Led a team', 'Cut costs']);
  });

  test('keeps a leading number or sign that is part of the text', () => {
    expect(splitBulletText('', '-5% churn\n3.5x faster builds').texts).toEqual([
      '-5% churn',
      '3.5x faster builds',
    ]);
  });

  test('does not join lower-case lines in a list without markers', () => {
    expect(splitBulletText('', 'led a team\ncut costs').texts).toEqual(['led a team', 'cut costs']);
  });

  test('removes the marker of a single line', () => {
    expect(splitBulletText('', '• Led a team').texts).toEqual(['Led a team']);
  });

  test('removes the marker of a line that replaces the text', () => {
    expect(splitBulletText('Old text', '• Led a team\n').texts).toEqual(['Led a team']);
  });

  test('puts the caret at the end of the last bullet', () => {
    expect(splitBulletText('', 'Led a team\nCut costs').caretIndex).toBe('Cut costs'.length);
  });
});
