import { addIndefiniteArticle, capitalizeFirstLetter } from '../formatText';

const MAX_ACRONYM_LENGTH = 4;
/** With no other word beside it, a longer word in capitals may be an acronym too: "TESOL". */
const MAX_LONE_ACRONYM_LENGTH = 6;
const MINOR_WORD = /^(?:and|at|for|in|of|the)$/i;
/** Short words of titles and names that would otherwise be read as acronyms. */
const SHORT_WORD =
  /^(?:arts?|bank|care|chef|city|cook|data|desk|fine|food|full|head|help|high|home|lead|line|new|park|part|site|team|test|time|unit|web)$/i;
/** An organization has one of these, so the title takes no article. */
const UNIQUE_TITLE =
  /^(?:(?:co-?)?(?:founder|owner)|president|treasurer|chair|C[A-Z]O|chief|(?:head|director|S?VP|vice president) of)\b/i;

/** The last word of a title that names a person. "Warehouse" and "Front Desk" name none. */
const PERSON_NOUN =
  /(?:[eo]r|ist|ian|[^m]ent|ant|ee|man|person|ive|eur|yst)$|^(?:advocate|aide|apprentice|architect|associate|attorney|barista|captain|chef|clerk|coach|cook|counsel|dean|fellow|guard|guide|hand|head|host|hostess|intern|lead|lifeguard|mechanic|medic|midwife|nanny|nurse|paralegal|paramedic|pilot|principal|rep|secretary|steward|surgeon|tech|temp|waitress)$/i;
const PERSON_INITIALS = /^(?!HR$|IT$|PR$|QA$)[A-Z]{2,4}$/;
/** Workplaces and fields that have an ending of `PERSON_NOUN`. */
const FIELD_NOUN = /^(?:automotive|center|content|counter|floor|plant|restaurant|talent)$/i;
/** A pay grade or a number of vacancies. After a label such as "Band", a numeral is part of the name. */
const TRAILING_NUMERAL =
  /(?<!\b(?:band|class|grade|level|stage|tier|year)) (?:I{1,3}|IV|(?:x ?)?\d)$/i;
const UNTITLED_POSITION = /^(?:work experience|(?:work )?placement|internship|various(?: \w+)?)$/i;

function capitalizeName(word: string): string {
  return /^(?!st$|ltd$)[^aeiouy]+$/.test(word) ? word.toUpperCase() : capitalizeFirstLetter(word);
}

/** Capitalizes a name that is typed in lower case. "monday.com" and "eBay" keep their form. */
function restoreCapitals(name: string): string {
  if (!/^[a-z'’& -]+$/.test(name)) return name;
  if (name.replace('&', '').length < MAX_ACRONYM_LENGTH) return name.toUpperCase();
  return name.replace(/[a-z][a-z'’]*/g, (word, offset: number) =>
    offset > 0 && MINOR_WORD.test(word) ? word : capitalizeName(word),
  );
}

/** Gives a phrase that is typed in capitals its usual case. Acronyms keep theirs: "ICU Nurse". */
export function normalizeCapitals(text: string): string {
  const isLoneAcronym =
    !text.includes(' ') && text.length <= MAX_LONE_ACRONYM_LENGTH && !PERSON_NOUN.test(text);
  if (/[a-z]/.test(text) || isLoneAcronym) return text;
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
    .replace(UNTITLED_POSITION, '')
    .replace(/^((?:Senior )?(?:Director|Head|Manager|S?VP|Vice President)), /i, '$1 of ')
    .replace(/,.*|\.$/, '')
    .replace(TRAILING_NUMERAL, '')
    .replace(/(Intern|Apprentice)ship$/, '$1');
  return removeTrailingInitials(normalizeCapitals(name));
}

export function isUniqueTitle(title: string): boolean {
  return UNIQUE_TITLE.test(title);
}

/** True unless `title` is known to name a person. "In a … role" is grammatical with any title. */
export function isFieldTitle(title: string): boolean {
  const noun =
    title
      .replace(/ (?:of|de|for|in|to) .*/, '')
      .split(/[ /-]/)
      .pop() ?? '';
  const namesPerson =
    (PERSON_NOUN.test(noun) && !FIELD_NOUN.test(noun)) || PERSON_INITIALS.test(noun);
  return !namesPerson && !isUniqueTitle(title);
}

/** `title` as it reads after "work": "as an Analyst", "as Head of Sales", "in a Retail role". */
export function formatRolePhrase(title: string): string {
  if (isFieldTitle(title)) return `in ${addIndefiniteArticle(title)} role`;
  return `as ${isUniqueTitle(title) ? title : addIndefiniteArticle(title)}`;
}

/** `name` as it reads after "at": "the University of Leeds", and nothing for "Self-employed". */
export function formatOrganization(name: string): string {
  if (
    /^(?:self(?:[ -]?employed)?|confidential|private|undisclosed|unknown|freelancer?|independent|various|n\/a|-)$/i.test(
      name.trim(),
    )
  )
    return '';
  const plainName = restoreCapitals(name.trim().replace(/ (?:\(|via ).*/, ''));
  // One word in capitals is how many companies write their name: "NVIDIA".
  return (plainName.includes(' ') ? normalizeCapitals(plainName) : plainName)
    .replace(/, [^,]*\b(?:Department|Dept|Division|Faculty|Team|Unit)\b.*/, '')
    .replace(
      /^(?=(?:University|College|Institute|School|Department|Ministry|City) (?:of|for) |(?:U\.?S\.?|United States|British|Royal) (?:Army|Navy|Air Force|Marine)|NHS$)/,
      'the ',
    );
}
