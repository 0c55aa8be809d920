import { splitIntoHeadingWords } from '../classifyHeading';
import { isLetterSpaced } from '../lines/removeLetterSpacing';
import type { TextFragment } from './pageLayout';

const MIN_AMBIGUOUS_LENGTH = 13;
const MAX_AMBIGUOUS_LENGTH = 200;

/** True for letter-spaced text such as "A N A R U I Z", whose words only the drawn spaces can tell apart. */
export function hasLostWordSpaces({ text }: TextFragment): boolean {
  return (
    text.length >= MIN_AMBIGUOUS_LENGTH &&
    text.length <= MAX_AMBIGUOUS_LENGTH &&
    isLetterSpaced(text) &&
    !/[@/]/.test(text) &&
    !splitIntoHeadingWords(text.replace(/ /g, ''))
  );
}

/** Replaces letter-spaced text by the same characters in `drawnText`, which has only real spaces. */
export function restoreWordSpaces(
  fragments: readonly TextFragment[],
  drawnText: string,
): TextFragment[] {
  const characterIndexes = [...drawnText.matchAll(/\S/g)].map((match) => match.index);
  const drawnCharacters = drawnText.replace(/\s/g, '');
  return fragments.map((fragment) => {
    const characters = hasLostWordSpaces(fragment) ? fragment.text.replace(/\s/g, '') : '';
    const start = characters ? drawnCharacters.indexOf(characters) : -1;
    if (start < 0) return fragment;
    const end = (characterIndexes[start + characters.length - 1] ?? 0) + 1;
    return {
      ...fragment,
      text: drawnText.slice(characterIndexes[start], end),
      isLetterSpaced: true,
    };
  });
}
