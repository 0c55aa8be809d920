import type { NounCategoryName } from './nounCategories';

/** Replacements by the category of the verb's object. `any` applies to every other object. */
export type VerbReplacements = Partial<Record<NounCategoryName | 'any', string[]>>;

const CREATION_VERBS: VerbReplacements = {
  documents: ['produce', 'write', 'prepare'],
  records: ['prepare', 'compile', 'design'],
  systems: ['build', 'develop', 'design'],
  events: ['design', 'develop', 'plan'],
  projects: ['develop', 'design', 'devise'],
};
const COMPLETION_VERBS: VerbReplacements = {
  documents: ['produce', 'prepare', 'complete'],
  records: ['prepare', 'maintain', 'complete'],
  transactions: ['process', 'complete', 'handle'],
  events: ['deliver', 'run', 'complete'],
  checks: ['conduct', 'complete', 'carry out'],
  any: ['complete', 'carry out', 'handle'],
};
const MANAGEMENT_VERBS: VerbReplacements = {
  colleagues: ['lead', 'supervise', 'manage'],
  money: ['control', 'oversee', 'manage'],
  transactions: ['process', 'coordinate', 'manage'],
  requests: ['resolve', 'respond to', 'manage'],
  events: ['run', 'coordinate', 'organize'],
  projects: ['lead', 'direct', 'coordinate'],
  any: ['oversee', 'coordinate', 'manage'],
};

export const STRONGER_VERBS: ReadonlyMap<string, VerbReplacements> = new Map(
  Object.entries<VerbReplacements>({
    analyze: { any: ['evaluate', 'examine', 'assess'] },
    answer: { requests: ['resolve', 'handle', 'respond to'] },
    build: { systems: ['develop', 'engineer', 'deliver'] },
    call: { customers: ['contact'], partners: ['contact', 'liaise with'] },
    change: { equipment: ['replace'], any: ['revise', 'update', 'redesign'] },
    check: {
      equipment: ['inspect', 'test'],
      patients: ['assess', 'monitor'],
      any: ['verify', 'review', 'inspect'],
    },
    complete: { projects: ['deliver', 'finalize'], checks: ['conduct', 'carry out'] },
    coordinate: { events: ['organize', 'run', 'plan'], any: ['organize', 'manage'] },
    create: { ...CREATION_VERBS, any: ['develop', 'design', 'produce'] },
    cut: { money: ['reduce', 'lower'] },
    decrease: { any: ['reduce', 'cut', 'lower'] },
    design: { systems: ['architect', 'develop'], events: ['plan', 'develop'] },
    develop: { systems: ['build', 'engineer', 'deliver'], documents: ['write', 'produce'] },
    do: COMPLETION_VERBS,
    enter: { records: ['record', 'log', 'process'], transactions: ['process', 'log'] },
    find: { any: ['identify', 'uncover', 'discover'] },
    fix: {
      requests: ['resolve', 'diagnose'],
      equipment: ['repair', 'restore'],
      any: ['repair', 'resolve'],
    },
    get: { any: ['secure', 'earn', 'obtain'] },
    give: {
      events: ['deliver', 'lead'],
      documents: ['deliver', 'present'],
      any: ['provide', 'deliver'],
    },
    grow: { any: ['expand', 'increase'] },
    handle: { ...MANAGEMENT_VERBS, projects: ['manage', 'coordinate'] },
    hold: { events: ['host', 'run', 'organize'] },
    implement: { any: ['introduce', 'deliver', 'launch'] },
    improve: {
      systems: ['optimize', 'upgrade', 'refine'],
      projects: ['streamline', 'refine'],
      any: ['enhance'],
    },
    increase: { any: ['grow', 'raise', 'boost'] },
    keep: { records: ['maintain', 'organize'] },
    lead: {
      colleagues: ['direct', 'manage', 'head'],
      events: ['run', 'facilitate'],
      projects: ['direct', 'drive', 'spearhead'],
    },
    leverage: { any: ['apply'] },
    maintain: {
      equipment: ['service', 'inspect'],
      records: ['manage', 'update'],
      systems: ['administer', 'support'],
    },
    make: {
      ...CREATION_VERBS,
      food: ['prepare'],
      results: ['deliver', 'achieve'],
    },
    manage: MANAGEMENT_VERBS,
    organize: { events: ['coordinate', 'run', 'plan'] },
    perform: { checks: ['conduct', 'complete', 'carry out'] },
    prepare: { documents: ['produce', 'draft', 'compile'] },
    provide: {
      projects: ['deliver'],
      events: ['deliver', 'run'],
      documents: ['deliver', 'produce'],
    },
    reduce: { any: ['cut', 'lower'] },
    run: {
      events: ['lead', 'deliver', 'organize'],
      checks: ['conduct', 'execute'],
      projects: ['lead', 'manage'],
    },
    send: { documents: ['distribute', 'issue'], transactions: ['issue', 'dispatch'] },
    start: { any: ['launch', 'establish', 'initiate'] },
    supervise: { colleagues: ['lead', 'manage', 'oversee'] },
    take: { transactions: ['process', 'handle'], requests: ['handle', 'answer'] },
    teach: { learners: ['instruct', 'coach', 'tutor'], events: ['deliver', 'lead'] },
    test: { systems: ['validate', 'verify'], equipment: ['inspect', 'verify'] },
    train: { colleagues: ['coach', 'mentor', 'onboard'] },
    update: { systems: ['upgrade', 'modernize'], documents: ['revise'], records: ['maintain'] },
    use: { equipment: ['operate'] },
    watch: { patients: ['supervise', 'monitor'], learners: ['supervise'] },
    write: {
      systems: ['develop', 'build'],
      checks: ['develop', 'design'],
      documents: ['author', 'produce', 'draft'],
    },
  }),
);
