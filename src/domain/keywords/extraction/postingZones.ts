import type { PostingZone } from '@/data/postings/postingHeadings';

import type { Token } from '../tokenizeText';

import type { Heading } from './findHeading';
import { hasCue, type CueSpan } from './postingCues';
import { getWordClass } from './wordClasses';

/** A fact under "Location" or "Schedule" is short, so a longer sentence ends that section. */
const MAX_DETAIL_LENGTH = 8;

export function isIgnoredZone(zone: PostingZone): boolean {
  return zone === 'company' || zone === 'benefits' || zone === 'details';
}

/** The zone of the section after `heading`. A label such as "Salary:" does not end a section. */
export function getSectionZone(heading: Heading, currentZone: PostingZone): PostingZone {
  const { zone, isInline, tokenCount } = heading;
  if (!zone)
    return isIgnoredZone(currentZone) && currentZone !== 'benefits' ? 'overview' : currentZone;
  if (!isInline) return zone;
  // "Experience:" among the nice-to-haves is one more of them.
  const isSubheading = currentZone === 'preferred' && tokenCount === 1 && zone === 'requirements';
  return isIgnoredZone(zone) || zone === 'preferred' || isSubheading ? currentZone : zone;
}

/** A sentence's own words overrule its section: benefits and legal text turn up anywhere. */
export function getSentenceZone(
  tokens: readonly Token[],
  cues: readonly CueSpan[],
  sectionZone: PostingZone,
): PostingZone {
  const asksForSkills = hasCue(cues, 'skillList');
  if (hasCue(cues, 'boilerplate')) {
    // "Administer payroll and the 401(k) plan" is a duty.
    const isDuty = sectionZone === 'duties' && tokens[0] && getWordClass(tokens[0]) === 'verb';
    return (asksForSkills || isDuty) && !isIgnoredZone(sectionZone) ? sectionZone : 'benefits';
  }
  if (sectionZone === 'benefits')
    return asksForSkills && hasCue(cues, 'role') ? 'overview' : sectionZone;
  if (hasCue(cues, 'role')) return isIgnoredZone(sectionZone) ? 'overview' : sectionZone;
  const zone =
    sectionZone === 'details' && tokens.length > MAX_DETAIL_LENGTH ? 'overview' : sectionZone;
  return zone === 'overview' && hasCue(cues, 'company') ? 'company' : zone;
}
