import { isBritishSpelling } from '../normalizeWord';
import { tokenizeText } from '../tokenizeText';

/**
 * `dictionarySpelling` with the British words of `postingText`, which has the same keys: an employer
 * who writes "data modelling" searches for that, and not for "data modeling".
 */
export function adoptRegionalSpelling(dictionarySpelling: string, postingText: string): string {
  if (postingText === dictionarySpelling) return dictionarySpelling;
  const britishWords = tokenizeText(postingText).filter(({ word }) => isBritishSpelling(word));
  if (britishWords.length === 0) return dictionarySpelling;
  return tokenizeText(dictionarySpelling).reduceRight(
    (spelling, { key, text, word, start, end }) => {
      const britishWord = britishWords.find((token) => token.key === key)?.word;
      if (!britishWord || isBritishSpelling(word)) return spelling;
      const initial = text === word ? britishWord.charAt(0) : britishWord.charAt(0).toUpperCase();
      return spelling.slice(0, start) + initial + britishWord.slice(1) + spelling.slice(end);
    },
    dictionarySpelling,
  );
}
