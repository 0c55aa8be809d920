const ABBREVIATIONS: ReadonlyMap<string, string> = new Map([
  ['w/', 'with'],
  ['w/o', 'without'],
  ['approx', 'approximately'],
  ['approx.', 'approximately'],
  ['incl', 'including'],
  ['incl.', 'including'],
  ['dept', 'department'],
  ['mgmt', 'management'],
  ['hrs', 'hours'],
  ['yrs', 'years'],
]);

/** A dash directly before an amount is its sign. */
const LIST_MARKER = /^(?:[•·▪●*]|[–—-](?![\d$£€])) ?/;

/** Removes the list marker, final punctuation and repeated spaces of `bulletText`. */
export function trimBulletText(bulletText: string): string {
  return bulletText
    .replace(/\s+/g, ' ')
    .trim()
    .replace(LIST_MARKER, '')
    .replace(/ ?[.,;!…]{1,5}$/, '');
}

/** Also spells out the shorthand that a bullet allows and a sentence does not. */
export function normalizeBulletText(bulletText: string): string {
  return trimBulletText(bulletText)
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ')
    .replace(/ & (?=[a-z\d])/g, ' and ');
}
