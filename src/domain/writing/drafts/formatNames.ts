import { addIndefiniteArticle, capitalizeFirstLetter } from '../formatText';

const MAX_ACRONYM_LENGTH = 4;
const MINOR_WORD = /^(?:and|at|for|in|of|the)$/i;
/** Short words of titles and names that would otherwise be read as acronyms. */
const SHORT_WORD =
  /^(?:arts?|bank|care|chef|city|cook|data|desk|fine|food|full|head|help|high|home|lead|line|new|park|part|site|team|test|time|unit|web)$/i;
/** An organization has one of these, so the title takes no article. */
const UNIQUE_TITLE =
  /^(?:(?:co-?)?(?:founder|owner)|president|treasurer|chair|C[A-Z]O|chief|(?:head|director|S?VP|vice president) of)\b/i;

/** Gives a phrase that is typed in capitals its usual case. Acronyms keep theirs: "ICU Nurse". */
export function normalizeCapitals(text: string): string {
  if (/[a-z]/.test(text) || !text.includes(' ')) return text;
  return text.replace(/[A-ZÀ-Þ][A-ZÀ-Þ'’]*/g, (word, offset: number) => {
    if (offset > 0 && MINOR_WORD.test(word)) return word.toLowerCase();
    const isAcronym =
      word.length <= MAX_ACRONYM_LENGTH && !SHORT_WORD.test(word) && !MINOR_WORD.test(word);
    return isAcronym ? word : capitalizeFirstLetter(word.toLowerCase());
  });
}

/** Removes a note that follows a name: "Analyst (Remote) | REQ-12" gives "Analyst". */
export function removeTrailingNote(name: string): string {
  return (name.split(/\(|\[|\|| [-–—] /)[0] ?? '').trim().replace(/[,:]$/, '');
}

/** "Registered Nurse RN" gives "Registered Nurse". */
function removeTrailingInitials(title: string): string {
  const words = title.split(' ');
  const lastWord = words.pop();
  return words.length > 1 && lastWord === words.map((word) => word[0]).join('')
    ? words.join(' ')
    : title;
}

/** The name of a role as it reads in a sentence, without its note, department or pay grade. */
export function formatTitle(title: string): string {
  const name = removeTrailingNote(title)
    .replace(/^((?:Senior )?(?:Director|Head|Manager|S?VP|Vice President)), /i, '$1 of ')
    .replace(/,.*|\.$/, '')
    .replace(/ (?:I{1,3}|IV)$/, '');
  return removeTrailingInitials(normalizeCapitals(name));
}

export function isUniqueTitle(title: string): boolean {
  return UNIQUE_TITLE.test(title);
}

/** `title` as it reads after "as": "an Analyst", but "Head of Sales". */
export function formatRole(title: string): string {
  return isUniqueTitle(title) ? title : addIndefiniteArticle(title);
}

/** `name` as it reads after "at": "the University of Leeds", and nothing for "Self-employed". */
export function formatOrganization(name: string): string {
  if (/^(?:self[ -]?employed|freelancer?|independent|various|n\/a|-)$/i.test(name.trim()))
    return '';
  return normalizeCapitals(name.trim().replace(/ \(.*/, ''))
    .replace(/, [^,]*\b(?:Department|Dept|Division|Faculty|Team|Unit)\b.*/, '')
    .replace(
      /^(?=(?:University|College|Institute|School|Department|Ministry|City) (?:of|for) )/,
      'the ',
    );
}
