import { createWordSet } from '@/utils/createWordSet';

import { isProperName, isShortPhrase, readLeadingName } from './postingLines';
import { isPostingLocation } from './proposeLocation';
import { isRoleTitle } from './proposeRole';

/** A name that consists only of these words is a heading, a department or a pronoun. */
const GENERIC_WORDS = createWordSet(
  `a about analytics and at backend benefits billing candidate casual client cloud commercial
  company compliance contract core customer data day department description design details
  development duties employer engineering finance frontend full growth he here hours hr ideal
  infrastructure internship it job key legal location marketing me mission mobile night now of
  operations opportunity organisation organization our overview part pay payments people permanent
  platform position posting product purpose qualifications requirements research responsibilities
  role salary sales security she shift skills success summary support team temporary that the
  there they this time today type us we web what who work you your`,
);

export const ORGANIZATION_WORD =
  /\b(?:inc|llc|llp|ltd|plc|gmbh|corp|group|hospital|health system|university|college|school|bank|trust|council|partners|labs)\b/i;

/** A phrase before a name, and the text that must follow the name. */
const NAME_CONTEXTS = [
  { prefix: /^(?:about|why join|why work at|life at) (?:the )?/i, suffix: /^[.?]?(?::|$)/ },
  { prefix: /^(?:at|here at|welcome to) (?:the )?/i, suffix: /^\.?[,!]/ },
  { prefix: /^join (?:the )?(?:team at )?/i, suffix: /^(?:[.,!]|$| (?:as|in|and|to)\b|.* team)/ },
  {
    prefix:
      /(?<!(?:similar|previous|prior|a) )\b(?:team|role|position|career) (?:at|with) (?:the )?/i,
    suffix: /^/,
  },
];

const EMPLOYER_PREDICATE =
  / (?:is (?:currently |now )?(?:hiring|seeking|looking|recruiting|searching|proud|committed|on a mission|an equal)|seeks|has an opening)\b/;
/** "Kafka is the backbone of our platform" has the same form as "Quarry is a storage company". */
const DEFINITION_PREDICATE =
  /(?: is|,) (?:an?|the|one of) (?:(?!our )\S+ ){0,10}?(?:compan(?:y|ies)|firm|business|startup|provider|supplier|manufacturer|distributor|retailer|agency|organi[sz]ation|non-?profit|charity|school|hospital|leader|subsidiary|brand|platform)s?\b/;
const ACTIVITY_PREDICATE = / (?:builds|provides|helps|makes)\b/;
const ANY_PREDICATE = / (?:is|has|was) /;

export function isCompanyName(text: string): boolean {
  const words = text.toLowerCase().split(/[\s,-]+/);
  return (
    words.length <= 7 &&
    isShortPhrase(text) &&
    isProperName(text) &&
    !words.every((word) => GENERIC_WORDS.has(word)) &&
    !/^(?:our|my|this|your|about|posted) | team$|[$£€]/i.test(text) &&
    !isPostingLocation(text) &&
    !isRoleTitle(text)
  );
}

/** Reads "About Larkspur Health" and "At Larkspur Health, we". */
function listNamesAfterPhrase(sentence: string): string[] {
  return NAME_CONTEXTS.flatMap(({ prefix, suffix }) => {
    const match = prefix.exec(sentence);
    if (!match) return [];
    const text = sentence.slice(match.index + match[0].length);
    const name = readLeadingName(text);
    const remainder = text.slice(name.length);
    if (!suffix.test(remainder)) return [];
    return /^(?: \w+){0,2} team/.test(remainder) ? name.replace(/['’]s$/, '') : name;
  });
}

/** Reads "Larkspur Health is hiring" and "Larkspur Health is a hospital group". */
function listSubjectNames(sentence: string): string[] {
  const readSubject = (predicate: RegExp): string =>
    sentence.slice(0, Math.max(0, sentence.search(predicate)));
  const subject = readSubject(ANY_PREDICATE);
  return [
    readSubject(EMPLOYER_PREDICATE),
    readSubject(DEFINITION_PREDICATE),
    // "The Intensive Care Unit provides" describes a department.
    sentence.startsWith('The ') ? '' : readSubject(ACTIVITY_PREDICATE),
    subject.includes(' ') && ORGANIZATION_WORD.test(subject) ? subject : '',
  ];
}

/** The employer that `sentence` names, if its wording identifies one. */
export function findNameInSentence(sentence: string): string | undefined {
  return [...listNamesAfterPhrase(sentence), ...listSubjectNames(sentence)].find(isCompanyName);
}
