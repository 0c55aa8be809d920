import { createWordSet } from '@/utils/createWordSet';

import {
  findFirstValue,
  findLabeledValue,
  getHeaderLines,
  isCapitalized,
  isProperName,
  isShortPhrase,
  readLeadingName,
  splitSegments,
} from './postingLines';

const ROLE_LABEL = /^(?:(?:job|position|role|post) title|title|position|role|vacancy|post)$/i;

const ROLE_NOUNS = createWordSet(
  `accountant actuary administrator adviser advisor advocate agent aide ambassador analyst
  apprentice architect artist assistant associate attendant attorney auditor baker banker barista
  bartender bookkeeper buyer caregiver carer carpenter cashier ceo cfo chef chemist cleaner clerk
  cna coach concierge consultant controller cook coordinator copywriter counsel counsellor counselor
  cto curator dentist designer developer director dispatcher doctor driver economist editor educator
  engineer estimator executive fellow fitter foreman guard handler head housekeeper illustrator
  inspector installer instructor intern internship investigator janitor joiner laborer labourer
  lawyer lead leader lecturer librarian lpn machinist manager marketer master mechanic member
  merchandiser midwife nanny nurse officer operative operator owner packer paralegal paramedic
  partner pharmacist photographer picker pilot planner plumber porter practitioner president
  producer professor programmer recruiter rep representative researcher rn scheduler secretary
  server solicitor sre strategist stylist superintendent supervisor surgeon surveyor teacher teller
  tester trainee trainer translator tutor underwriter veterinarian vp waiter waitress welder worker
  writer`,
);
/** Covers trades that `ROLE_NOUNS` lacks, such as electrician, therapist and radiographer. */
const ROLE_SUFFIX = /^[a-z]{3,}(?:ician|[gnprlt]ist|grapher|keeper)$/;
const NON_TITLE_START = /^(?:about|we|you|our|join|as|are|what|why|who|reports?|reporting|meet)\b/i;
const EMPLOYMENT_TYPE = /^(?:(?:full|part)[ -]time|permanent|contract)\b/i;
/** "As a" names the role only in an invitation, not in "experience as a" or "act as a". */
const HIRING_PHRASE = new RegExp(
  [
    '\\b(?:hiring|seeking|seeks|(?:looking|searching|opening|role) for|recruiting(?: for)?) (?:an?|our(?: next| new| first)?) ',
    '(?:^|[.!] |\\bjoin .{1,60}?)as (?:an?|our(?: next| new| first)?) ',
    '\\b(?:role|position|post) of ',
    '^The (?=.{1,60} (?:is responsible|will) )',
  ].join('|'),
  'gi',
);

function containsRoleNoun(text: string): boolean {
  return text
    .toLowerCase()
    .split(/[^a-z]+/)
    .some((word) => ROLE_NOUNS.has(word) || ROLE_SUFFIX.test(word));
}

export function isRoleTitle(text: string): boolean {
  return (
    isShortPhrase(text) &&
    containsRoleNoun(text) &&
    !NON_TITLE_START.test(text) &&
    !/ (?:is|are|seeks|needs) |\b(?:inc|llc|ltd|plc|gmbh)\b|:\/\//i.test(text)
  );
}

/** A title in sentence case ends with its noun, unlike a duty such as "Partner with designers". */
function hasTitleForm(text: string): boolean {
  const words = text.replace(/ \(.*$/, '').split(' ');
  const endsWithRoleNoun = words.length <= 4 && containsRoleNoun(words[words.length - 1] ?? '');
  const isTitleCase = isProperName(words.filter((word) => word.length > 3).join(' '));
  return isTitleCase || (endsWithRoleNoun && !/ (?:with|to|as|the|an?|our) /.test(text));
}

/** Removes what job boards add to a title: the company, "(Remote)", "(m/f/d)". */
function cleanTitle(text: string): string {
  const [title = ''] = text
    .replace(/^job application for |^check out this job at [^:]+: /i, '')
    .replace(/^.+ hiring (?!Manager)(.+) in .+$/, '$1')
    .split(/ (?:at|@) /);
  return title
    .replace(/ ?\((?:remote|hybrid|on-?site|(?:full|part)[ -]time|[mfw]\/)[^()]*\)/gi, '')
    .replace(/(?: (?:wanted|needed|required)!?|!)$/i, '');
}

function findTitleInHeader(line: string): string | undefined {
  const text = line.replace(/^(?:we(?:'|’| a)re |now )?hiring[:!] /i, '');
  return splitSegments(text)
    .map(cleanTitle)
    .find((title) => isRoleTitle(title) && hasTitleForm(title));
}

/** Reads "Data Analyst" from "We are looking for an experienced Data Analyst to join us". */
function findTitleInSentence(line: string): string | undefined {
  return findFirstValue([...line.matchAll(HIRING_PHRASE)], (match) => {
    const words = line.slice(match.index + match[0].length).split(' ');
    const titleIndex = words.slice(0, 5).findIndex(isCapitalized);
    const title = titleIndex < 0 ? '' : readLeadingName(words.slice(titleIndex).join(' '));
    return isRoleTitle(title) ? title : undefined;
  });
}

/** "Position" and "Role" also label an employment type or a paragraph. */
function isLabeledTitle(value: string): boolean {
  const title = cleanTitle(value);
  return (
    hasTitleForm(title) &&
    !NON_TITLE_START.test(title) &&
    (containsRoleNoun(title) || !EMPLOYMENT_TYPE.test(title))
  );
}

export function proposeRole(lines: readonly string[]): string | undefined {
  const labeledTitle = findLabeledValue(lines, ROLE_LABEL, isLabeledTitle);
  if (labeledTitle) return cleanTitle(labeledTitle);
  return (
    findFirstValue(
      getHeaderLines(lines),
      (line) => findTitleInHeader(line) ?? findTitleInSentence(line),
    ) ?? findFirstValue(lines, findTitleInSentence)
  );
}
