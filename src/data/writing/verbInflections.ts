import { createWordSet } from '@/utils/createWordSet';

export const IRREGULAR_PAST_FORMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    beat: 'beat',
    become: 'became',
    begin: 'began',
    bend: 'bent',
    bring: 'brought',
    broadcast: 'broadcast',
    build: 'built',
    buy: 'bought',
    'cross-sell': 'cross-sold',
    cut: 'cut',
    deal: 'dealt',
    dig: 'dug',
    do: 'did',
    draw: 'drew',
    drive: 'drove',
    feed: 'fed',
    find: 'found',
    fly: 'flew',
    forecast: 'forecast',
    get: 'got',
    give: 'gave',
    go: 'went',
    grind: 'ground',
    grow: 'grew',
    hit: 'hit',
    hold: 'held',
    input: 'input',
    keep: 'kept',
    lay: 'laid',
    lead: 'led',
    make: 'made',
    meet: 'met',
    overcome: 'overcame',
    oversee: 'oversaw',
    pay: 'paid',
    proofread: 'proofread',
    put: 'put',
    read: 'read',
    rebuild: 'rebuilt',
    rewrite: 'rewrote',
    ring: 'rang',
    run: 'ran',
    see: 'saw',
    seek: 'sought',
    sell: 'sold',
    send: 'sent',
    set: 'set',
    shoot: 'shot',
    shrink: 'shrank',
    speak: 'spoke',
    speed: 'sped',
    spend: 'spent',
    sweep: 'swept',
    take: 'took',
    teach: 'taught',
    troubleshoot: 'troubleshot',
    typeset: 'typeset',
    undertake: 'undertook',
    underwrite: 'underwrote',
    uphold: 'upheld',
    upsell: 'upsold',
    win: 'won',
    write: 'wrote',
  }),
);

/** Regular spellings that are accepted beside an irregular past form. */
export const VERBS_WITH_TWO_PAST_FORMS = createWordSet(
  'broadcast forecast input speed troubleshoot',
);

/** Verbs whose last consonant doubles before -ed and -ing in every spelling. */
export const DOUBLING_VERBS = createWordSet(`
    admit begin blog control cut debug dig embed enrol equip fit flag fulfil get hit input log map
    mop patrol plan prep program put refer retrofit rig run scan set ship submit transfer typeset
    vet win`);

/** Verbs whose last consonant doubles in British spelling only. */
export const BRITISH_DOUBLING_VERBS = createWordSet('counsel label model remodel travel');

/** British base forms that the -ize to -ise rule does not produce. */
export const BRITISH_BASE_FORMS: ReadonlyMap<string, string> = new Map([
  ['catalog', 'catalogue'],
  ['enroll', 'enrol'],
  ['fulfill', 'fulfil'],
  ['maneuver', 'manoeuvre'],
  ['mold', 'mould'],
]);
