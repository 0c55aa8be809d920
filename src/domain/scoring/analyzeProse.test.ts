import { WEAK_PHRASES } from '@/data/writing/weakPhrases';

import { analyzeProse } from './analyzeProse';

test('finds every bundled weak phrase', () => {
  const phrases = [...WEAK_PHRASES].map(([phrase]) => phrase.replace('*', '').toUpperCase());
  const missedPhrases = phrases.filter(
    (phrase) => analyzeProse(`(${phrase})`).weakPhrases.length === 0,
  );
  expect(phrases.length).toBeGreaterThan(50);
  expect(missedPhrases).toEqual([]);
});
