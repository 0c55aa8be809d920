import { createWordSet } from '@/utils/createWordSet';

/**
 * `company`, `benefits` and `details` hold no keywords. `details` is a labelled fact, such as the
 * location, and ends with its line.
 */
export type PostingZone =
  'overview' | 'duties' | 'requirements' | 'preferred' | 'company' | 'benefits' | 'details';

/** Tested in order against a heading's lower-case words, without apostrophes. */
export const HEADING_PATTERNS: readonly (readonly [PostingZone, RegExp])[] = [
  // "Benefits administration:" and "Cost and schedule control:" introduce duties.
  ['duties', /^(?!why|what|about).*\b(?:administration|management|control|therapy|planning)$/],
  [
    'requirements',
    /\b(?:qualifications|skills|you offer)\b.*\b(?:physical|conditions|environment|us)\b/,
  ],
  [
    'benefits',
    /\b(?:benefits?|perks|offers?|rewards|in it for you|in return|why (?:join|work|you|choose)|you(?:ll| will)? (?:get|receive|love)|equal|eeo|diversity|accommodations?|disclaimer|privacy|notice|to apply|application|(?:interview|hiring|recruitment) process|next steps|physical|work(?:ing)? (?:conditions|environment))\b/,
  ],
  ['requirements', /\b(?:required|minimum|essential) (?:and|or) (?:preferred|desired|desirable)/],
  [
    'preferred',
    /\b(?:preferred|preferences|desired|desirable|(?:nice|good|great) to haves?|bonus (?:points|skills|if|qualifications)|^bonus$|plus(?:es)?|stand out|extra credit|even better|optional|advantageous|assets)\b/,
  ],
  [
    'duties',
    /\b(?:responsibilit(?:y|ies)|duties|accountabilities|functions|tasks|day to day|day in the life|typical day|scope|(?:you|youll) (?:will )?(?:do|be doing|work on|own)|you will$|your (?:role|impact|mission))\b/,
  ],
  [
    'requirements',
    /\b(?:requirements?|required|qualifications?|skills|experience|education|knowledge|abilities|competencies|certifications?|licen[cs]es?|licensure|credentials|must haves?|essentials?|criteria|about you|who you are|you are$|(?:you|youll) (?:will |should |must )?(?:have|bring|need)|looking for|we need|candidate|your (?:profile|background)|person specification|stack|technologies|tools)\b/,
  ],
  [
    'details',
    /\b(?:locations?|salary|pay|compensation|wages?|rate|schedule|shifts?|hours|type|duration|date|department|category|reports to|id|status|travel|address|contact)\b/,
  ],
  ['company', /\b(?:company|organi[sz]ation|employer|who we are|what we do|life at)\b/],
  ['overview', /\b(?:role|position|job|opportunity|summary|overview|description|purpose|team)\b/],
  [
    'company',
    /^(?:about|why|our (?:mission|story|values|culture|vision|commitment|history|client))\b/,
  ],
];

/**
 * A line without a colon is a heading only if it has just these words and stop words. That keeps
 * "Benefits administration" and "Excel skills" in their list.
 */
export const HEADING_WORDS = createWordSet(`
  abilities accommodation accommodations accountabilities additional address advantageous
  application apply assets attributes background basic benefit benefits better bonus bring candidate
  category certification certifications classification company compensation competencies conditions
  core credentials credit criteria culture daily date day demands department description desirable
  desired details disclaimer diversity duration duties education educational eeo employer employment
  environment equal equity essential essentials expect experience extra flsa functions general get
  good great haves hiring hours id ideal impact inclusion information interview job join key
  knowledge licences licenses licensure life listed location look looking love main major makes
  mandatory minimum mission need next nice notice offer opportunity optional overview pay perks
  person personal physical plus pluses points position posted preferences preferred primary
  principal privacy process professional profile purpose qualification qualifications range rate
  receive recruitment reports required requirement requirements responsibilities responsibility
  return rewards role salary schedule scope shift skills special specific specification stack stand
  start statement status steps story succeed successful summary tasks team tech technical title
  total travel type typical unique values wage whats work working
`);
