/**
 * The grammatical role of a keyword: one uses a `tool`, performs a `method`, knows a `domain`,
 * holds a `credential` and speaks a `language`.
 */
export const KEYWORD_KINDS = ['tool', 'method', 'domain', 'credential', 'language'] as const;
export type KeywordKind = (typeof KEYWORD_KINDS)[number];

export type KeywordImportance = 'required' | 'preferred';

export interface JobKeyword {
  /** The form that is shown and added to a resume, such as "Data analysis" or "dbt". */
  term: string;
  importance: KeywordImportance;
  /** The sentence of the posting that asks for the keyword. Empty for the skills of a role. */
  sentence: string;
  kind: KeywordKind;
  /** Other spellings that count as a match. When absent, the dictionary supplies them. */
  aliases?: readonly string[];
}

/**
 * The dictionary entries of one field, by kind. Commas and line breaks separate entries, and `|`
 * separates the spellings of one entry, each written as it appears in the middle of a sentence.
 *
 * - `!Go` is also an ordinary word, so it needs its capitals or a list around it.
 * - `?training` is too general to be a keyword unless the posting stresses it.
 * - `~k8s` is slang, a verb or an adjective, so the entry's first spelling is shown for it.
 */
export type SkillField = Partial<Record<KeywordKind, string>>;
