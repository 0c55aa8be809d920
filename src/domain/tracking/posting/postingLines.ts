import { removeMarkup } from '@/domain/keywords/extraction/splitPostingLines';

/** Longer lines are cut, which bounds the cost of every pattern that reads a line. */
const MAX_LINE_LENGTH = 400;

/** Buttons, navigation and captions that a copy of a job board's page includes. */
const PAGE_CONTROL = new RegExp(
  `^(?:${[
    'share|saved?|save job|follow|new|promoted|job post|show more options',
    '(?:easy |quick )?apply(?: now| for this job| on \\w+ site)?',
    'skip to .{1,20}|back to .{1,20}|(?:view all|search(?: for)?|find) jobs|sign in|log in|english',
    'menu|home|careers(?: home)?|jobs|my network|messaging|notifications|me|for business',
    '\\w+ premium.{0,20}|.{1,100} page is loaded',
    '\\d{1,3}|\\d\\.\\d(?: out of 5 stars)?|[\\d,]+ reviews',
    "we['’]?re hiring!?|now hiring!?",
  ].join('|')})$`,
  'i',
);
/** A copy from a web page can join a heading to the text before or after it. */
const JOINED_HEADING = /\b(?:Company|Position|Job|Role) (?:Overview|Summary|Description)\b:?/g;

const HEADER_LINE_COUNT = 8;
const LIST_HEADING =
  /^(?:(?:key |main |minimum )?(?:requirements|responsibilities|qualifications|duties|skills)|what you\b.{0,25}):?$/i;
const NAME_CONNECTORS = new Set(['&', 'and', 'of', 'for', 'de', 'la', 'van', 'von', '+']);

/** The lines of a posting, without markup, emoji and page controls. */
export function listContentLines(description: string): string[] {
  return removeMarkup(description)
    .replace(JOINED_HEADING, '\n$&\n')
    .split(/[\r\n]+/)
    .map((line) =>
      line
        .slice(0, MAX_LINE_LENGTH)
        .replace(/_{2}|[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf]|\ufe0f/g, '')
        .replace(/^[\s#>*•-]+/, '')
        .trim()
        .replace(/\t+/g, ' | ')
        .replace(/\s+/g, ' '),
    )
    .filter((line) => line !== '' && !PAGE_CONTROL.test(line));
}

/** The first lines, where a posting states its role, company and location. */
export function getHeaderLines(lines: readonly string[]): string[] {
  const headerLines = lines.slice(0, HEADER_LINE_COUNT);
  const listIndex = headerLines.findIndex((line) => LIST_HEADING.test(line));
  return listIndex < 0 ? headerLines : headerLines.slice(0, listIndex);
}

/** Splits "Analyst | Larkspur Health · Remote" at its separators. */
export function splitSegments(line: string): string[] {
  return line.split(/ [|·•–-] |—/).map((segment) => segment.trim());
}

/** The first valid value of a "Label: value" field, or of the line under a label. */
export function findLabeledValue(
  lines: readonly string[],
  label: RegExp,
  isValid: (value: string) => boolean,
): string | undefined {
  for (const [lineIndex, line] of lines.entries()) {
    for (const field of line.split(/ [|·•] /)) {
      const [name = '', ...valueParts] = field.split(':');
      if (!label.test(name.trim())) continue;
      const value = valueParts.join(':').trim() || lines[lineIndex + 1];
      if (value && isShortPhrase(value) && isValid(value)) return value;
    }
  }
  return undefined;
}

/** True for a title or a name, as opposed to a sentence or a labelled field. */
export function isShortPhrase(text: string): boolean {
  const wordCount = text.split(' ').length;
  const isSentence = /[.!?]$/.test(text) && wordCount > 4;
  return wordCount <= 10 && !isSentence && !/:(?: |$)|\?$/.test(text);
}

/** True for "Larkspur", "3M" and "eBay". */
export function isCapitalized(word: string): boolean {
  const prefix = word.replace(/^\(/, '').slice(0, 2);
  return prefix !== prefix.toLowerCase();
}

export function isProperName(text: string): boolean {
  const words = text.split(' ');
  return (
    words.some(isCapitalized) &&
    words.every((word) => isCapitalized(word) || NAME_CONNECTORS.has(word) || !/[a-z]/i.test(word))
  );
}

/** The capitalised words that `text` starts with: "Hale & Moss" in "Hale & Moss, we build". */
export function readLeadingName(text: string): string {
  const words: string[] = [];
  for (const word of text.split(' ')) {
    if (word.startsWith('(')) break;
    if (!isCapitalized(word) && !(words.length > 0 && NAME_CONNECTORS.has(word))) break;
    const isAbbreviation = /^(?:St|Sr|Jr|Dr|[A-Z])\.$/.test(word);
    const bareWord = isAbbreviation ? word : word.replace(/[.,;:!?]$/, '');
    words.push(bareWord);
    if (bareWord !== word) break;
  }
  while (NAME_CONNECTORS.has(words[words.length - 1] ?? '')) words.pop();
  return words.join(' ');
}

/** The first value that `read` gives for an item of `items`. */
export function findFirstValue<Item>(
  items: readonly Item[],
  read: (item: Item) => string | undefined,
): string | undefined {
  for (const item of items) {
    const value = read(item);
    if (value) return value;
  }
  return undefined;
}
