const BLOCK_TAG = /<\/?(?:p|div|br|li|ul|ol|h[1-6]|tr|section)\b[^<>]*>/gi;
const INLINE_TAG = /<\/?[a-z][^<>]*>/gi;
const ENTITY = /&(#?\w{2,8});/g;
const ENTITY_TEXTS: Record<string, string | undefined> = {
  amp: '&',
  apos: "'",
  rsquo: "'",
  '#39': "'",
  '#x27': "'",
  '#8217': "'",
  bull: '•',
  ndash: '–',
  mdash: '–',
};
const LINK = /https?:\/\/\S+|www\.\S+|@\S+|\B#[A-Za-z]\S+/g;
/** Copying from a web page can drop the break between list items: "in PythonExperience with". */
const LOST_LINE_BREAK =
  /([a-z)])(Experience|Ability|Strong|Excellent|Knowledge|Proficien|Familiar|Understanding|Must|Bachelor|Minimum|Preferred|Require|Responsib|Qualifications|Benefits)/g;
const MIN_WRAPPED_LINE_LENGTH = 55;

function removeMarkup(text: string): string {
  return text
    .replace(BLOCK_TAG, '\n')
    .replace(INLINE_TAG, '')
    .replace(ENTITY, (_, name: string) => ENTITY_TEXTS[name] ?? ' ')
    .replace(/\*\*|[\u00AD\u200B]/g, '');
}

/** The non-empty lines of a pasted posting, without markup and links, and with wraps joined. */
export function splitPostingLines(description: string): string[] {
  const text = removeMarkup(description).replace(LINK, '').replace(LOST_LINE_BREAK, '$1\n$2');
  const lines: string[] = [];
  let previousLine = '';
  for (const line of text.split(/\r\n?|\n/).map((rawLine) => rawLine.trim())) {
    const isWrapped = previousLine.length >= MIN_WRAPPED_LINE_LENGTH && /^[a-z]\S/.test(line);
    if (isWrapped) lines.push(`${lines.pop()} ${line}`);
    else if (line !== '') lines.push(line);
    previousLine = line;
  }
  return lines;
}
