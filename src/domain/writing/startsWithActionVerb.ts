import { findLeadingVerb } from './findLeadingVerb';

/** Accepts every tense, British and American spelling, and an adverb before the verb. */
export function startsWithActionVerb(text: string): boolean {
  return findLeadingVerb(text)?.isActionVerb ?? false;
}
