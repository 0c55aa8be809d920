import { createWordSet } from '@/utils/createWordSet';

import {
  findFirstValue,
  findLabeledValue,
  getHeaderLines,
  isProperName,
  isShortPhrase,
  readLeadingName,
  splitSegments,
} from './postingLines';
import { isLocation } from './proposeLocation';
import { isRoleTitle } from './proposeRole';

const COMPANY_LABEL = /^(?:company(?: name)?|employer|(?:hiring )?organi[sz]ation|agency)$/i;

/** A name that consists only of these words is a heading or a pronoun. */
const GENERIC_WORDS = createWordSet(
  `a about and at benefits casual company contract department description details duties employer
  full he here hours ideal internship it job key me of opportunity organisation organization our
  overview part pay permanent position posting qualifications requirements responsibilities role
  salary she skills summary team temporary that the there they this time type us we what who work
  you your candidate location mission purpose`,
);

const NAME_AFTER_PHRASE = /^(?:about|at|here at|why join|why work at|life at|welcome to|join) /i;
const NAME_BEFORE_PHRASE =
  / (?:is (?:hiring|seeking|looking|recruiting|searching|an?|the|one of|proud|committed)|seeks|has an opening)\b/;
/** Applicant tracking systems that put the employer's name in the URL. */
const EMPLOYER_URL_PATTERNS = [
  /(?:greenhouse\.io|lever\.co|ashbyhq\.com|smartrecruiters\.com|apply\.workable\.com)\/([a-z][\w-]+)/i,
  /\/\/([a-z][\w-]+)\.(?:wd\d+\.myworkdayjobs|bamboohr|recruitee|teamtailor)\.com/i,
];

function isCompanyName(text: string): boolean {
  const words = text.toLowerCase().split(/[\s-]+/);
  return (
    words.length <= 7 &&
    isShortPhrase(text) &&
    isProperName(text) &&
    !words.every((word) => GENERIC_WORDS.has(word)) &&
    !/^(?:our|this|your|about|posted) /i.test(text) &&
    !isLocation(text) &&
    !isRoleTitle(text)
  );
}

/** Reads "Larkspur Health logo" and "Data Analyst at Larkspur Health". */
function findNameInHeader(line: string, role: string | undefined): string | undefined {
  const logoName = /^(.+) logo$/.exec(line)?.[1];
  const [title = '', employer = ''] = line.split(/ (?:at|@) /);
  if (logoName) return logoName;
  const name = role && title.includes(role) ? readLeadingName(employer) : '';
  return isCompanyName(name) ? name : undefined;
}

/** Reads "About Larkspur Health" and "Larkspur Health is hiring". */
function findNameInSentence(sentence: string): string | undefined {
  const prefix = NAME_AFTER_PHRASE.exec(sentence)?.[0];
  const suffixIndex = sentence.search(NAME_BEFORE_PHRASE);
  const names = [
    prefix ? readLeadingName(sentence.slice(prefix.length).replace(/^the team at /, '')) : '',
    suffixIndex > 0 ? sentence.slice(0, suffixIndex) : '',
  ];
  return names.find(isCompanyName);
}

/** The names on the title's line and on the lines next to it, nearest first. */
function findNamesNearRole(headerLines: readonly string[], role: string | undefined): string[] {
  const roleIndex = headerLines.findIndex((line) => role !== undefined && line.includes(role));
  if (roleIndex < 0) return [];
  return [roleIndex, roleIndex + 1, roleIndex - 1]
    .flatMap((lineIndex) => splitSegments(headerLines[lineIndex] ?? ''))
    .filter(isCompanyName);
}

function findNameInUrl(url: string): string | undefined {
  return findFirstValue(EMPLOYER_URL_PATTERNS, (pattern) => pattern.exec(url)?.[1])
    ?.split(/[_-]/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

export function proposeCompany(
  lines: readonly string[],
  role: string | undefined,
  url: string,
): string | undefined {
  const headerLines = getHeaderLines(lines);
  const labeledName = findLabeledValue(lines, COMPANY_LABEL);
  const statedName =
    labeledName ?? findFirstValue(headerLines, (line) => findNameInHeader(line, role));
  if (statedName) return statedName;

  const nearbyNames = findNamesNearRole(headerLines, role);
  const sentences = lines.flatMap((line) => line.split(/(?<=[a-z]{3}[.!?]) /));
  const sentenceName = findFirstValue(sentences, findNameInSentence);
  // The header often has the full form of a name that the text shortens.
  const fullName = sentenceName && nearbyNames.find((name) => name.includes(sentenceName));
  return fullName ?? sentenceName ?? nearbyNames[0] ?? findNameInUrl(url);
}
