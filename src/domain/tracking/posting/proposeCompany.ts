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

const NAME_AFTER_PHRASE =
  /^(?:about|at|here at|why join|why work at|life at|welcome to|join) (?:the )?|\b(?:team|role|position|career) (?:at|with) (?:the )?/i;
/** "Python is a plus" has the same form as "Quarry Cloud is a storage company". */
const NAME_BEFORE_PHRASE =
  / (?:is (?:hiring|seeking|looking|recruiting|searching|one of|proud|committed|on a mission|the|an?(?! (?:\w+ )?(?:plus|must|bonus|asset|advantage|requirement)))|seeks|builds|provides|helps|has an opening)\b/;
const ORGANIZATION_WORD =
  /\b(?:inc|llc|llp|ltd|plc|gmbh|corp|group|hospital|university|college|school|bank|trust|council|partners|labs)\b/i;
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
  const prefix = NAME_AFTER_PHRASE.exec(sentence);
  const suffixIndex = sentence.search(NAME_BEFORE_PHRASE);
  const names = [
    prefix
      ? readLeadingName(sentence.slice(prefix.index + prefix[0].length).replace(/^team at /, ''))
      : '',
    suffixIndex > 0 ? sentence.slice(0, suffixIndex) : '',
  ];
  return names.find(isCompanyName);
}

/** A name beside the title may be a city or a shift, so it needs a second sign of being a company. */
function hasCompanyEvidence(name: string, lines: readonly string[], lineIndex: number): boolean {
  const [line = '', nextLine = ''] = lines.slice(lineIndex);
  const isBesideLocation =
    line === name
      ? nextLine.includes(',') && isLocation(splitSegments(nextLine)[0] ?? '')
      : splitSegments(line).some(isLocation);
  const isRepeated = lines
    .slice(lineIndex + 1)
    .some((laterLine) => laterLine.includes(name) && !laterLine.includes(`in ${name}`));
  return (
    ORGANIZATION_WORD.test(name) || isBesideLocation || (isRepeated && name !== name.toUpperCase())
  );
}

/** The company names on the lines next to the title and on its own line. */
function findNamesNearRole(lines: readonly string[], role: string | undefined): string[] {
  const roleIndex = getHeaderLines(lines).findIndex(
    (line) => role !== undefined && line.includes(role),
  );
  if (roleIndex < 0) return [];
  return [roleIndex + 1, roleIndex - 1, roleIndex].flatMap((lineIndex) =>
    splitSegments(lines[lineIndex] ?? '').filter(
      (name) => isCompanyName(name) && hasCompanyEvidence(name, lines, lineIndex),
    ),
  );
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

  const nearbyNames = findNamesNearRole(lines, role);
  const sentences = lines.flatMap((line) => line.split(/(?<=[a-z]{3}[.!?]) /));
  const sentenceName = findFirstValue(sentences, findNameInSentence);
  // The header often has the full form of a name that the text shortens.
  const fullName = sentenceName && nearbyNames.find((name) => name.includes(sentenceName));
  return fullName ?? sentenceName ?? nearbyNames[0] ?? findNameInUrl(url);
}
