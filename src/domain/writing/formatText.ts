export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function lowercaseFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** Gives `replacement` the initial capital of `original`, if that has one. */
export function matchCapitalization(replacement: string, original: string): string {
  return /^[A-Z]/.test(original) ? capitalizeFirstLetter(replacement) : replacement;
}

/** Joins `items` as "a, b and c". */
export function joinList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Chooses "a" or "an" by the first sound of `phrase`: "an RN", "a UX designer", "an hour". */
export function addIndefiniteArticle(phrase: string): string {
  const isInitialism = /^[A-Z](?:[A-Z]{1,3}[a-z]{0,2})?\b/.test(phrase);
  const startsWithVowelSound = isInitialism
    ? /^[AEFHILMNORSX]/.test(phrase)
    : /^(?:[aio]|e(?!u)|u(?!ni|s[ae]|ti|r[ao])|hono|hour|8|1[18]\b)/i.test(phrase);
  return `${startsWithVowelSound ? 'an' : 'a'} ${phrase}`;
}
