import {
  DETERMINERS,
  NOUN_GERUNDS,
  PREPOSITIONS,
  VERB_PARTICLES,
} from '@/data/writing/functionWords';
import { containsResultNumber } from '@/domain/scoring/containsResultNumber';
import { createWordSet } from '@/utils/createWordSet';

import { hasForm, isSeparator } from '../conjugateClause';
import { findLeadingVerb } from '../findLeadingVerb';
import { findObject, isPluralNoun, type NounPhrase } from '../findObject';
import { splitWords, type Word } from '../splitWords';
import { findVerb } from '../verbForms';

export interface NumberPrompt {
  question: string;
  example: string;
  /** Returns the bullet with the user's `answer` in it. */
  insertAnswer: (answer: string) => string;
}

const CHANGE_VERBS = createWordSet(`
  accelerate boost cut decrease enhance exceed expand grow improve increase lift lower raise reduce
  shorten shrink slash`);
const MAX_PHRASE_WORD_COUNT = 10;
const VAGUE_QUANTIFIERS = createWordSet('many multiple numerous several some various');
const UNCOUNTED_PLURALS = createWordSet(
  'finances minutes operations payables receivables services',
);
const CLAUSE_BOUNDARY = /[,;]| (?:by|through|using|with|while|via|after|and \w+ed) |[.!]{0,3}$/;

function insertText(text: string, index: number, insertion: string): string {
  return text.slice(0, index) + insertion + text.slice(index);
}

function findClauseEnd(text: string, startIndex: number): number {
  return startIndex + text.slice(startIndex).search(CLAUSE_BOUNDARY);
}

/** True for "filed" in "and filed reports", and for "developing" in "to developing features". */
function isInnerVerb(words: readonly Word[], index: number): boolean {
  const [word, previousWord] = [words[index]?.text ?? '', words[index - 1]?.text ?? ''];
  const form = findVerb(word)?.form;
  // In "with shared and synchronized calendars", both participles are adjectives.
  const followsAdjective = index > 2 && /ed$/.test(words[index - 2]?.text ?? '');
  if (form === 'past') return isSeparator(words[index - 1]) && !followsAdjective;
  return form === 'gerund' && PREPOSITIONS.has(previousWord) && !NOUN_GERUNDS.has(word);
}

/** The noun phrase after each verb and each preposition, in order. */
function listNounPhrases(words: readonly Word[]): NounPhrase[] {
  return words.flatMap((word, index) => {
    const nextWord = words[index + 1]?.text ?? '';
    const opensPhrase = index === 0 || PREPOSITIONS.has(word.text) || isInnerVerb(words, index);
    const nextForm = index === 0 ? undefined : findVerb(nextWord)?.form;
    const precedesVerb = nextForm === 'gerund' || (word.text === 'to' && nextForm === 'base');
    return (
      (opensPhrase &&
        !precedesVerb &&
        findObject(
          words.slice(
            index + (VERB_PARTICLES.has(nextWord) ? 2 : 1),
            index + MAX_PHRASE_WORD_COUNT,
          ),
        )) ||
      []
    );
  });
}

function createCountPrompt(
  text: string,
  { words, head, category }: NounPhrase,
): NumberPrompt | undefined {
  const [firstWord] = words;
  if (!firstWord || !category || category === 'results') return undefined;
  if (!isPluralNoun(head.text) || UNCOUNTED_PLURALS.has(head.text)) return undefined;
  const hasDeterminer = DETERMINERS.has(firstWord.text) && firstWord.text !== 'new';
  if (hasDeterminer && !VAGUE_QUANTIFIERS.has(firstWord.text)) return undefined;
  return {
    question: `How many ${text.slice(head.start, head.end)}?`,
    example: '12',
    insertAnswer(answer) {
      const rateIndex = answer.search(/ (?:an?|per|each|every) \w+$/);
      const [count, rate] =
        rateIndex < 0 ? [answer, ''] : [answer.slice(0, rateIndex), answer.slice(rateIndex)];
      const rateEnd = /^ (?:and|or|of) /.test(text.slice(head.end))
        ? findClauseEnd(text, head.end)
        : head.end;
      const phraseStart = hasDeterminer ? firstWord.end + 1 : firstWord.start;
      // A user who types "12 reports" has already named the noun.
      const amount = count.toLowerCase().endsWith(` ${head.text}`)
        ? count.slice(0, -head.text.length - 1)
        : count;
      return `${text.slice(0, firstWord.start)}${amount} ${insertText(text, rateEnd, rate).slice(phraseStart)}`;
    },
  };
}

function createSizePrompt(text: string, { head }: NounPhrase): NumberPrompt | undefined {
  if (text.startsWith(' of ', head.end)) return undefined;
  const insertAnswer = (answer: string): string => insertText(text, head.end, ` of ${answer}`);
  if (/^(?:team|crew|squad|class)$/.test(head.text)) {
    return { question: `How many people in the ${head.text}?`, example: '8', insertAnswer };
  }
  return head.text === 'budget'
    ? { question: 'How large was the budget?', example: '$50,000', insertAnswer }
    : undefined;
}

function createChangePrompt(text: string, verbEnd: number): NumberPrompt {
  return {
    question: 'By how much?',
    example: '20%',
    insertAnswer: (answer) =>
      insertText(
        text,
        findClauseEnd(text, verbEnd),
        ` by ${answer.replace(/^by /i, '')}`.replace(/^ by (?=from |to )/, ' '),
      ),
  };
}

function createResultPrompt(text: string): NumberPrompt {
  return {
    question: 'What was the result, in numbers?',
    example: 'saving 5 hours a week',
    insertAnswer: (answer) =>
      insertText(
        text,
        text.search(/[.!]{0,3}$/),
        /^[a-z]+ing\b/i.test(answer)
          ? `, ${answer.charAt(0).toLowerCase()}${answer.slice(1)}`
          : ` (${answer})`,
      ),
  };
}

/** The question that asks for the number that `text` lacks. `undefined` when it has one. */
export function createNumberPrompt(text: string): NumberPrompt | undefined {
  if (containsResultNumber(text)) return undefined;
  const verb = findLeadingVerb(text);
  if (!verb) return createResultPrompt(text);
  const complement = text.slice(verb.end);
  const money = /^ (?:money|funds)\b/.exec(complement)?.[0];
  if (money && /^(?:raise|save)$/.test(verb.conjugation.base)) {
    const insertAnswer = (answer: string): string =>
      `${text.slice(0, verb.end)} ${answer}${complement.slice(money.length)}`;
    return { question: 'How much?', example: '$5,000', insertAnswer };
  }
  const isMeasurable = !/^ (?:concerns|invoices|purchase)/.test(complement);
  if (CHANGE_VERBS.has(verb.conjugation.base) && isMeasurable)
    return createChangePrompt(text, verb.end);

  const words = splitWords(text).filter((word) => word.start >= verb.start);
  // In "helped organise events", the object belongs to the second verb.
  const hasSecondVerb = verb.conjugation.base === 'help' && hasForm(words[1], 'base');
  for (const phrase of listNounPhrases(hasSecondVerb ? words.slice(1) : words)) {
    const prompt = createCountPrompt(text, phrase) ?? createSizePrompt(text, phrase);
    if (prompt) return prompt;
  }
  return createResultPrompt(text);
}
