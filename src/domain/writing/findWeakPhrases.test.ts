import { WEAK_PHRASES } from '@/data/writing/weakPhrases';

import { findWeakPhrases } from './findWeakPhrases';

const listPhrases = (text: string) => findWeakPhrases(text).map(({ phrase }) => phrase);

test('bundles at least 100 weak phrases', () => {
  expect(WEAK_PHRASES.size).toBeGreaterThanOrEqual(100);
});

test('finds every bundled phrase whole', () => {
  const phrases = [...WEAK_PHRASES.keys()].map((phrase) => phrase.replace('*', ''));
  expect(phrases.flatMap(listPhrases)).toEqual(phrases);
});

test('returns the offsets of a phrase', () => {
  expect(findWeakPhrases('I was Responsible for sales')).toMatchObject([
    { phrase: 'Responsible for', start: 6, end: 21 },
  ]);
});

test('matches a phrase written with a hyphen', () => {
  expect(listPhrases('A hard-working team player')).toEqual(['hard-working', 'team player']);
});

test('ignores a phrase that ends inside a word', () => {
  expect(listPhrases('Helped without delay and etched circuit boards')).toEqual([]);
});

test('ignores a present form that is a noun inside a sentence', () => {
  expect(listPhrases('Published research work on vaccines')).toEqual([]);
});
