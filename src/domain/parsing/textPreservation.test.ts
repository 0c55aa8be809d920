import fc from 'fast-check';

import { createTestId } from '@test/fixtures/builders';
import { describeContent } from '@test/fixtures/describeContent';

import { type NotePlacement, placeNote } from './notePlacement';
import { parseResumeText } from './parseResumeText';

const HEADINGS = [
  'EXPERIENCE',
  'Education',
  'SKILLS',
  'Languages',
  'Projects',
  'CERTIFICATIONS',
  'Awards:',
  'Publications',
  'SUMMARY',
  'Contact',
  'Volunteering',
  'Interests',
  'X',
];
/** `x`, `T` and `X` stand for a unique word in lower case, capitalised and in capitals. */
const LINE_SHAPES = [
  '',
  'T',
  'X',
  'T T',
  'x x x',
  'T x x x x.',
  'T:',
  'T: T, T, x x',
  '• T x x',
  '    - T',
  '1. T x',
  'T, T (T), T',
  'T | T | T | T | T',
  'T Manager, T Ltd, 2019 - 2021',
  'T Engineer at T',
  'T Inc.\tAustin, TX',
  'T — T\tMar 2020 – Present',
  'T Nurse (2018)',
  '2015 - 2017\tT',
  'BSc T, T University',
  'T College, T, UK',
  'T (Advanced)',
  'French: x',
  'T\tT\tT',
  'x@example.com',
  'example.com/x',
  'GPA: 3.9 · T',
  'Credential ID: T',
  'Company: T',
  'T: T x x x x x.',
  'T x x x x x x x x x x x x x-',
  'Expert',
  'Jan 2020',
  'T / T; T',
  'T Manager (2019–2021); T Clerk (2015–2019), T',
  'Earlier: T Clerk, T (2010–2012); T Driver, T',
  'BLS T, ACLS T, T Association',
  'T T\tT T',
];
const PLACEMENTS: NotePlacement[] = [
  'summary',
  'experience',
  'education',
  'skills',
  'languages',
  'awards',
  'custom',
];
const WORD_PATTERN = /zq[a-j]+z/gi;

function fillWords(template: string): string {
  let wordCount = 0;
  return template.replace(/\b[xTX]\b/g, (shape) => {
    const word = `zq${String(wordCount++).replace(/\d/g, (digit) => 'abcdefghij'.charAt(Number(digit)))}z`;
    return { T: `Z${word.slice(1)}`, X: word.toUpperCase() }[shape] ?? word;
  });
}

function listMissingWords(text: string, outputs: string[]): string[] {
  const output = outputs.join('\n').toLowerCase();
  return (text.match(WORD_PATTERN) ?? []).filter((word) => !output.includes(word.toLowerCase()));
}

const lineArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...HEADINGS), weight: 1 },
  { arbitrary: fc.constantFrom(...LINE_SHAPES), weight: 5 },
);
const textArbitrary = fc
  .array(lineArbitrary, { maxLength: 30, size: 'max' })
  .map((lines) => fillWords(lines.join('\n')));

test('every word of the input is in a field or in a note', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const { content, notes } = parseResumeText(text, createTestId);
      expect(
        listMissingWords(text, [
          ...describeContent(content),
          ...notes.flatMap((note) => [note.heading, note.text]),
        ]),
      ).toEqual([]);
    }),
    { seed: 4, numRuns: 600 },
  );
});

test('every word of a placed note is in a field', () => {
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(...PLACEMENTS), (text, placement) => {
      const { content, notes } = parseResumeText(text, createTestId);
      for (const note of notes) {
        expect(
          listMissingWords(
            note.text,
            describeContent(placeNote(content, note, placement, createTestId)),
          ),
        ).toEqual([]);
      }
    }),
    { seed: 4, numRuns: 200 },
  );
});
