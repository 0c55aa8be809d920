/** Longer lines are cut, which bounds the cost of every pattern that reads a line. */
const MAX_LINE_LENGTH = 400;

/** Buttons and captions that a copy of a job board's page includes. */
const PAGE_CONTROL =
  /^(?:share|save|saved|save job|apply|apply now|easy apply|show more options|skip to (?:main )?content|back to (?:all )?(?:jobs|search|results)|sign in|log in|menu|home|careers|jobs|new|promoted|follow|view all jobs|\d(?:\.\d)?(?: out of 5 stars)?|\d+ reviews|we(?:'|’)?re hiring!?|now hiring!?)$/i;

const HEADER_LINE_COUNT = 8;
const LIST_HEADING =
  /^(?:(?:key |main |minimum )?(?:requirements|responsibilities|qualifications|duties|skills)|what you\b.{0,25}):?$/i;
const NAME_CONNECTORS = new Set(['&', 'and', 'of', 'for', 'de', 'la', 'van', 'von', '+']);

/** The lines of a posting, without Markdown marks, emoji and page controls. */
export function splitPostingLines(description: string): string[] {
  return description
    .split(/[\r\n]+/)
    .map((line) =>
      line
        .slice(0, MAX_LINE_LENGTH)
        .replace(/[*_]{2}|&nbsp;|[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf]|\ufe0f/g, '')
        .replace(/^[\s#>*•-]+/, '')
        .replace(/\s+/g, ' ')
        .trim(),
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
  return line.split(/ [|·•–—-] /).map((segment) => segment.trim());
}

/** The value of a "Label: value" field, or the line under a label that stands alone. */
export function findLabeledValue(lines: readonly string[], label: RegExp): string | undefined {
  for (const [lineIndex, line] of lines.entries()) {
    for (const field of line.split(/ [|·•] /)) {
      const [name = '', ...valueParts] = field.split(':');
      if (!label.test(name.trim())) continue;
      const value = valueParts.join(':').trim() || lines[lineIndex + 1];
      if (value && isShortPhrase(value)) return value;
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
  const prefix = word.slice(0, 2);
  return prefix !== prefix.toLowerCase();
}

export function isProperName(text: string): boolean {
  const words = text.split(' ');
  return (
    words.some(isCapitalized) &&
    words.every((word) => isCapitalized(word) || NAME_CONNECTORS.has(word) || /^\d+$/.test(word))
  );
}

/** The capitalised words that `text` starts with: "Hale & Moss" in "Hale & Moss, we build". */
export function readLeadingName(text: string): string {
  const words: string[] = [];
  for (const word of text.split(' ')) {
    if (!isCapitalized(word) && !(words.length > 0 && NAME_CONNECTORS.has(word))) break;
    const isAbbreviation = /^(?:St|Sr|Jr|Dr|[A-Z])\.$/.test(word);
    const bareWord = isAbbreviation ? word : word.replace(/(?:['’]s)?[.,;:!?]$/, '');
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
