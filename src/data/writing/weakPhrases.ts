/** What an opening phrase claims. A rewrite must claim no more than that. */
export type OpenerClaim =
  /** The writer did or owned the work. */
  | 'ownership'
  /** The writer looked after people, a place or a piece of work. */
  | 'care'
  /** The work was one of the writer's tasks. */
  | 'duty'
  /** The writer helped someone else with it. */
  | 'assistance'
  /** The writer was one of several people. */
  | 'participation'
  | 'workOn'
  | 'workWith'
  | 'handling'
  /** The writer did the infinitive that follows. */
  | 'infinitive';

export type WeakPhraseRule =
  | { kind: 'opener'; claim: OpenerClaim }
  /** `replacement` fits wherever the phrase does. An empty one deletes the phrase. */
  | { kind: 'wordy'; replacement: string }
  /** Only the writer knows what should replace the phrase. */
  | { kind: 'vague' };

/** A leading `*` marks a base verb that is matched in every tense. */
const OPENERS: Record<OpenerClaim, string[]> = {
  ownership: [
    'responsible for',
    'accountable for',
    'in charge of',
    'entrusted with',
    'had responsibility for',
  ],
  care: ['*take care of', '*look after'],
  duty: [
    'tasked with',
    'charged with',
    'duties included',
    'duties include',
    'duties involved',
    'responsibilities included',
    'responsibilities include',
    'tasks included',
    'tasks include',
    'role involved',
    'role involves',
    'role included',
    'job involved',
  ],
  assistance: [
    '*help with',
    '*help out with',
    '*help in',
    '*help to',
    '*assist with',
    '*assist in',
    '*aid in',
    '*give help with',
    '*provide assistance with',
    '*provide help with',
  ],
  participation: [
    'involved in',
    'involved with',
    '*participate in',
    '*take part in',
    '*play a role in',
    '*play a part in',
    '*play a key role in',
    'had a hand in',
    'instrumental in',
  ],
  workOn: ['*work on'],
  workWith: ['*work with', '*work closely with', '*work alongside', '*work together with'],
  handling: ['*deal with'],
  infinitive: [
    'was able to',
    'managed to',
    'had to',
    'was asked to',
    'was required to',
    'tasked to',
    'had the opportunity to',
    'had the chance to',
    'job was to',
    'role was to',
  ],
};

const REPLACEMENTS: Record<string, string> = {
  'in order to': 'to',
  'in an effort to': 'to',
  'so as to': 'to',
  'due to the fact that': 'because',
  'in the event that': 'if',
  'with regard to': 'regarding',
  'with regards to': 'regarding',
  'on a daily basis': 'daily',
  'on a day-to-day basis': 'daily',
  'on a weekly basis': 'weekly',
  'on a monthly basis': 'monthly',
  'on a quarterly basis': 'quarterly',
  'on a regular basis': 'regularly',
  'on an ongoing basis': 'continually',
  'in a timely manner': 'promptly',
  'in a timely fashion': 'promptly',
  'in a professional manner': 'professionally',
  'in an efficient manner': 'efficiently',
  'each and every': 'every',
  'including but not limited to': 'including',
  'made use of': 'used',
  'made sure': 'ensured',
  'making sure': 'ensuring',
  'came up with': 'devised',
  'made improvements to': 'improved',
  'made changes to': 'revised',
  'kept track of': 'tracked',
  'gave presentations': 'delivered presentations',
  'provided assistance to': 'supported',
  'got rid of': 'eliminated',
  'got promoted': 'earned promotion',
  'figured out': 'determined',
  'looked into': 'investigated',
  utilized: 'used',
  utilised: 'used',
  utilizing: 'using',
  utilising: 'using',
  successfully: '',
  basically: '',
  actually: '',
};

const VAGUE_PHRASES = [
  'team player',
  'hard worker',
  'hard working',
  'go getter',
  'self starter',
  'self motivated',
  'highly motivated',
  'detail oriented',
  'results driven',
  'results oriented',
  'goal oriented',
  'people person',
  'quick learner',
  'fast learner',
  'strong work ethic',
  'proven track record',
  'think outside the box',
  'thinking outside the box',
  'thinks outside the box',
  'thought leader',
  'go to person',
  'best of breed',
  'world class',
  'value add',
  'synergy',
  'guru',
  'rockstar',
  'jack of all trades',
  'wore many hats',
  'hit the ground running',
  'above and beyond',
  'go the extra mile',
  'went the extra mile',
  'works well under pressure',
  'can do attitude',
  'excellent communication skills',
  'good communication skills',
  'dynamic individual',
  'seasoned professional',
  'references available',
  'familiar with',
  'exposure to',
  'was exposed to',
  'gained experience',
  'learned about',
  'learnt about',
  'tried to',
  'attempted to',
  'various tasks',
  'various duties',
  'various projects',
  'other duties',
  'as assigned',
  'and so on',
  'etc',
  'stuff',
  'lots of',
  'a lot of',
  'a bit of',
];

export const WEAK_PHRASES: ReadonlyMap<string, WeakPhraseRule> = new Map<string, WeakPhraseRule>([
  ...(Object.keys(OPENERS) as OpenerClaim[]).flatMap((claim) =>
    OPENERS[claim].map((phrase) => [phrase, { kind: 'opener', claim }] as const),
  ),
  ...Object.entries(REPLACEMENTS).map(
    ([phrase, replacement]) => [phrase, { kind: 'wordy', replacement }] as const,
  ),
  ...VAGUE_PHRASES.map((phrase) => [phrase, { kind: 'vague' }] as const),
]);
