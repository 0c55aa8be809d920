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

/** Removes the list marker, final punctuation and repeated spaces of `bulletText`. */
export function trimBulletText(bulletText: string): string {
  return bulletText
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^[•·▪●*–—-] ?(?=\D)|^[•·▪●*–—-] /, '')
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
