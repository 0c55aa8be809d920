/** As `text.split(' ')`, which in V8 costs a call into the runtime for each `text`. */
export function splitAtSpaces(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  for (let end = text.indexOf(' '); end >= 0; end = text.indexOf(' ', start)) {
    chunks.push(text.slice(start, end));
    start = end + 1;
  }
  chunks.push(text.slice(start));
  return chunks;
}
