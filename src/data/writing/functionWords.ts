import { createWordSet } from '@/utils/createWordSet';

export const DETERMINERS = createWordSet(`
    a all an any both each every her his its many multiple my new numerous our several some that the
    their them these this those various`);

export const PREPOSITIONS = createWordSet(`
    about across after against alongside among around as at before between by during for from in
    including into of on onto over per through throughout to under using via while with within
    without`);

export const CLAUSE_OPENERS = createWordSet(
  'because but how if so that when where which while who whose',
);

/** Gerunds that usually name a field or modify a noun, as in "marketing campaigns". */
export const NOUN_GERUNDS = createWordSet(`
    accounting advertising banking billing branding catering engineering financing funding
    fundraising housekeeping incoming landscaping learning manufacturing marketing networking
    nursing onboarding ongoing outgoing existing plumbing pricing purchasing reporting shipping
    staffing trading training upcoming wedding`);

export const NUMBER_WORDS: readonly string[] =
  'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** After one of these a verb is phrasal ("took over", "made up"), and a synonym would not fit. */
export const VERB_PARTICLES = createWordSet('away back down off out together up sure it');

export const FREQUENCY_ADJECTIVES = createWordSet(
  'annual daily general monthly quarterly regular weekly',
);

/** Compound nouns whose first word looks like a verb with its object. */
export const GERUND_COMPOUND =
  /^(?:operating (?:procedure|system|room|theatre|budget|cost)|teaching (?:assistant|material|staff)|cleaning (?:suppl|product|staff)|planning (?:application|permission)|building (?:maintenance|work|site|material|security)|closing (?:dut|procedure)|opening (?:hour|dut|procedure)|filing (?:system|cabinet))/;

/** After a comma, these state a result or a means: "managing stock, reducing waste". */
export const RESULT_GERUNDS = createWordSet(`
  achieving boosting cutting delivering driving enabling ensuring generating growing helping
  improving increasing keeping leading lowering maintaining raising reducing saving using working`);

/** Nouns that end like an activity but name where one works. */
export const WORKPLACE_NOUNS = createWordSet(`
  apartment building commission department equipment evening location morning position reception
  rotation section station`);
