export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** True when every word of `query` occurs in one of `fields`, ignoring case and accents. */
export function matchesQuery(fields: readonly (string | undefined)[], query: string): boolean {
  const text = foldText(fields.join('\n'));
  return foldText(query)
    .split(/\s+/)
    .every((word) => text.includes(word));
}
