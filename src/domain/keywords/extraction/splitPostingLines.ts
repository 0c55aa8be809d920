const BLOCK_TAG = /<\/?(?:p|div|br|li|ul|ol|h[1-6]|tr|section)\b[^<>]*>/gi;
const INLINE_TAG = /<\/?[a-z][^<>]*>/gi;
const ENTITY = /&(#?\w{2,8});/g;
const ENTITY_TEXTS = new Map(
  Object.entries({
    amp: '&',
    apos: "'",
    rsquo: "'",
    '#39': "'",
    '#x27': "'",
    '#8217': "'",
    bull: '•',
    ndash: '–',
    mdash: '–',
  }),
);
const LINK = /https?:\/\/\S+|www\.\S+|@\S+|\B#[A-Za-z]\S+/g;
const LINK_MARKERS = ['://', 'www.', '@', '#'];
const INNER_CAPITAL = /\B[A-Z](?=[a-z]{2})/g;
const FIRST_WORD_OF_ITEM =
  /^(?:Experience|Ability|Strong|Excellent|Knowledge|Proficien|Familiar|Understanding|Must|Bachelor|Minimum|Preferred|Require|Responsib|Qualifications|Benefits|(?:Perform|Work|Develop|Manage|Support|Maintain|Ensure|Assist|Provide|Collaborate) )/;
const LOWER_CASE_WORD_END = /\s[a-z]{4,}$/;
const CONTEXT_LENGTH = 20;

const MIN_WRAPPED_LINE_LENGTH = 55;

export function removeMarkup(text: string): string {
  const untagged = text.includes('<')
    ? text.replace(BLOCK_TAG, '\n').replace(INLINE_TAG, '')
    : text;
  return untagged
    .replace(ENTITY, (_, name: string) => ENTITY_TEXTS.get(name) ?? ' ')
    .replace(/\*\*|[\u00AD\u200B]/g, '');
}

/** Hermes tries each alternative of `LINK` at every offset, so only a text with a marker is searched. */
function removeLinks(text: string): string {
  return LINK_MARKERS.some((marker) => text.includes(marker)) ? text.replace(LINK, '') : text;
}

/** Copying from a web page can drop the break between list items: "in PythonExperience with". */
function restoreLineBreaks(text: string): string {
  return text.replace(INNER_CAPITAL, (capital: string, offset: number) => {
    const isBreak =
      FIRST_WORD_OF_ITEM.test(text.slice(offset, offset + CONTEXT_LENGTH)) ||
      LOWER_CASE_WORD_END.test(text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset));
    return isBreak ? `\n${capital}` : capital;
  });
}

/** The non-empty lines of a pasted posting, without markup and links, and with wraps joined. */
export function splitPostingLines(description: string): string[] {
  const text = restoreLineBreaks(removeLinks(removeMarkup(description)));
  const lines: string[] = [];
  let previousLine = '';
  for (const rawLine of text.replace(/\r\n?/g, '\n').split('\n')) {
    const line = rawLine.trim();
    const isWrapped = previousLine.length >= MIN_WRAPPED_LINE_LENGTH && /^[a-z]\S/.test(line);
    if (isWrapped) lines.push(`${lines.pop()} ${line}`);
    else if (line !== '') lines.push(line);
    previousLine = line;
  }
  return lines;
}
