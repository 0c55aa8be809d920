import { findNameInSentence, isCompanyName, ORGANIZATION_WORD } from './companyNames';
import {
  findFirstValue,
  findLabeledValue,
  getHeaderLines,
  isProperName,
  readLeadingName,
  splitSegments,
} from './postingLines';
import { isPostingLocation } from './proposeLocation';

const COMPANY_LABEL = /^(?:company(?: name)?|employer|(?:hiring )?organi[sz]ation|agency)$/i;
/** Captions and page titles of job boards that contain the employer's name. */
const CAPTION_PATTERNS = [
  /^company logo for,? (.+?)\.?$/i,
  /^(.+) logo$/,
  /^check out this job at ([^:]+):/i,
  /^(.+) hiring .+ in .+ \| /,
];
/** Applicant tracking systems that put the employer's name in the URL. */
const EMPLOYER_URL_PATTERNS = [
  /(?:greenhouse\.io|lever\.co|ashbyhq\.com|smartrecruiters\.com|apply\.workable\.com)\/(?!embed\b)([a-z][\w-]+)/i,
  /\/\/([a-z][\w-]+)\.(?:wd\d+\.myworkdayjobs|bamboohr|recruitee|teamtailor)\.com/i,
];
const EMPLOYER_PREFIX = /(?:^|[.!?] |\b(?:at|join|joining|why) )$/i;
/** Words that make the name before them a department, a site or a skill. */
const NON_EMPLOYER_SUFFIX =
  /^(?:\w| (?:team|department|division|unit|office|site|branch|store|experience|knowledge|skills|is (?:required|essential|a (?:must|plus)))\b)/i;

/** Reads "Larkspur Health logo" and "Data Analyst at Larkspur Health". */
function findNameInHeader(line: string, role: string | undefined): string | undefined {
  const captionName = findFirstValue(CAPTION_PATTERNS, (pattern) => pattern.exec(line)?.[1]);
  if (captionName) return captionName;
  const [title = '', employer = ''] = line.split(/ (?:at|@) /);
  const name = role && title.endsWith(role) ? readLeadingName(employer) : '';
  return isCompanyName(name) ? name : undefined;
}

/** True for "Acme moves money" and "at Acme", false for "our Payments team" and "in Leeds". */
function isMentionedAsEmployer(name: string, line: string): boolean {
  const nameIndex = line.indexOf(name);
  if (nameIndex < 0) return false;
  const prefix = line.slice(0, nameIndex);
  const suffix = line.slice(nameIndex + name.length);
  if (NON_EMPLOYER_SUFFIX.test(suffix)) return false;
  return EMPLOYER_PREFIX.test(prefix) || /^['’]s\b/.test(suffix);
}

/** A name beside the title may be a town or a shift, so it needs a second sign of being a company. */
function hasCompanyEvidence(name: string, lines: readonly string[], lineIndex: number): boolean {
  const isBeforeLocation = lines
    .slice(lineIndex, lines[lineIndex] === name ? lineIndex + 3 : lineIndex + 1)
    .flatMap(splitSegments)
    .some(
      (segment) => isPostingLocation(segment) && !/^(?:remote|hybrid|on-?site)$/i.test(segment),
    );
  const isRepeated = lines
    .slice(lineIndex + 1)
    .some((laterLine) => isMentionedAsEmployer(name, laterLine));
  return (
    ORGANIZATION_WORD.test(name) || isBeforeLocation || (isRepeated && name !== name.toUpperCase())
  );
}

/** The company names on the lines next to the title and on its own line. */
function findNamesNearRole(lines: readonly string[], role: string | undefined): string[] {
  const roleIndex = getHeaderLines(lines).findIndex(
    (line) => role !== undefined && line.includes(role),
  );
  if (roleIndex < 0) return [];
  return [roleIndex + 1, roleIndex - 1, roleIndex].flatMap((lineIndex) =>
    splitSegments(lines[lineIndex] ?? '')
      .map((segment) => segment.replace(/ \([^()]*\)$/, ''))
      .filter((name) => isCompanyName(name) && hasCompanyEvidence(name, lines, lineIndex)),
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
  const labeledName = findLabeledValue(
    lines,
    COMPANY_LABEL,
    (value) => isProperName(value) || !value.includes(' '),
  );
  const statedName =
    labeledName ?? findFirstValue(headerLines, (line) => findNameInHeader(line, role));
  if (statedName) return statedName;

  const nearbyNames = findNamesNearRole(lines, role);
  const sentences = lines.flatMap((line) => line.split(/(?<=[A-Za-z]{3}[.!?]) /));
  const sentenceName = findFirstValue(sentences, findNameInSentence);
  // The header often has the full form of a name that the text shortens.
  const fullName = sentenceName && nearbyNames.find((name) => name.includes(sentenceName));
  return fullName ?? sentenceName ?? nearbyNames[0] ?? findNameInUrl(url);
}
