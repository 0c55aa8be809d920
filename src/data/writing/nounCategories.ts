import { createWordSet } from '@/utils/createWordSet';

export interface NounCategory {
  /** Singular forms. */
  nouns: ReadonlySet<string>;
  /** Verbs that take these nouns as an object. The first claims no more than "responsible for". */
  verbs: string[];
}

function defineCategory(verbs: string[], nouns: string): NounCategory {
  return { verbs, nouns: createWordSet(nouns) };
}

export const NOUN_CATEGORIES = {
  colleagues: defineCategory(
    ['manage', 'supervise', 'lead', 'coach'],
    `accountant agent analyst apprentice assistant associate cashier chef clerk colleague consultant
    contractor cook crew department designer developer driver electrician employee engineer hire
    intern member nurse operator people personnel recruit rep representative researcher scientist
    server specialist squad staff starter subcontractor teacher team technician trainee volunteer
    worker workforce`,
  ),
  partners: defineCategory(
    ['manage', 'coordinate', 'liaise with', 'advise'],
    `agency architect attorney auditor carrier director doctor executive lawyer leader leadership
    manager owner partner pharmacist physician solicitor stakeholder supervisor supplier surgeon
    therapist vendor`,
  ),
  customers: defineCategory(
    ['serve', 'advise', 'support', 'manage'],
    `buyer caller candidate client customer diner donor family guest parent passenger shopper tenant
    user visitor`,
  ),
  patients: defineCategory(
    ['care for', 'support', 'monitor', 'supervise'],
    'adult animal baby child dog infant kid patient resident toddler',
  ),
  learners: defineCategory(
    ['supervise', 'teach', 'mentor', 'coach'],
    'athlete camper learner pupil student teenager undergraduate',
  ),
  documents: defineCategory(
    ['produce', 'prepare', 'deliver', 'write'],
    `analysis article brief brochure content copy documentation drawing estimate forecast guide
    manual minute newsletter paper post presentation proposal quote report specification statement
    summary video`,
  ),
  records: defineCategory(
    ['maintain', 'manage', 'organize', 'update'],
    'archive calendar chart data diary file ledger log paperwork record rota schedule spreadsheet',
  ),
  systems: defineCategory(
    ['maintain', 'manage', 'own', 'build'],
    `api app application backend dashboard database feature frontend infrastructure integration
    model module network page pipeline platform portal script software system tool website`,
  ),
  equipment: defineCategory(
    ['maintain', 'operate', 'service', 'inspect'],
    `aircraft boiler car computer device engine equipment fleet forklift hardware instrument laptop
    machine machinery panel printer pump truck vehicle`,
  ),
  food: defineCategory(
    ['handle', 'prepare', 'serve'],
    'beverage breakfast burger cocktail coffee dinner drink food lunch meal pizza salad sandwich',
  ),
  money: defineCategory(
    ['manage', 'control', 'oversee', 'track'],
    `account asset budget cash contract expense finance fund inventory payable payroll portfolio
    receivable spend stock`,
  ),
  transactions: defineCategory(
    ['process', 'handle', 'manage', 'coordinate'],
    `appointment booking claim delivery invoice order payment prescription refund reservation return
    shipment transaction`,
  ),
  requests: defineCategory(
    ['handle', 'resolve', 'manage', 'respond to'],
    `bug call case complaint defect dispute email emergency enquiry escalation fault incident
    inquiry issue problem query question request ticket`,
  ),
  events: defineCategory(
    ['run', 'organize', 'coordinate', 'deliver'],
    `activity class conference course event exhibition festival fundraiser lesson meeting seminar
    session tour training trip webinar workshop`,
  ),
  checks: defineCategory(
    ['conduct', 'complete', 'carry out', 'coordinate'],
    `assessment audit check count evaluation experiment inspection interview investigation
    reconciliation repair research review study survey test trial`,
  ),
  projects: defineCategory(
    ['manage', 'lead', 'deliver', 'coordinate'],
    `campaign care close design effort initiative launch maintenance migration move operation plan
    process product program programme project redesign release rollout setup strategy transition upgrade`,
  ),
  standards: defineCategory(
    ['oversee', 'maintain', 'ensure', 'monitor'],
    'accuracy cleanliness compliance hygiene quality safety satisfaction security welfare wellbeing',
  ),
  results: defineCategory(
    ['deliver', 'achieve', 'drive', 'secure'],
    'decrease drop gain growth improvement increase rating reduction rise saving score uplift',
  ),
} satisfies Record<string, NounCategory>;

export type NounCategoryName = keyof typeof NOUN_CATEGORIES;

/** For an object that belongs to no category. */
export const GENERAL_VERBS = ['manage', 'handle', 'oversee', 'coordinate'];

export const IRREGULAR_PLURALS: ReadonlyMap<string, string> = new Map([
  ['analyses', 'analysis'],
  ['children', 'child'],
  ['people', 'people'],
  ['staff', 'staff'],
]);

/** "The management of X" becomes "managed X". */
export const VERBS_BY_NOMINALIZATION: ReadonlyMap<string, string> = new Map(
  Object.entries({
    administration: 'administer',
    assembly: 'assemble',
    assessment: 'assess',
    collection: 'collect',
    completion: 'complete',
    configuration: 'configure',
    construction: 'construct',
    coordination: 'coordinate',
    creation: 'create',
    delivery: 'deliver',
    deployment: 'deploy',
    design: 'design',
    development: 'develop',
    distribution: 'distribute',
    evaluation: 'evaluate',
    execution: 'execute',
    implementation: 'implement',
    inspection: 'inspect',
    installation: 'install',
    maintenance: 'maintain',
    management: 'manage',
    migration: 'migrate',
    negotiation: 'negotiate',
    operation: 'operate',
    oversight: 'oversee',
    preparation: 'prepare',
    procurement: 'procure',
    production: 'produce',
    reconciliation: 'reconcile',
    recruitment: 'recruit',
    repair: 'repair',
    resolution: 'resolve',
    review: 'review',
    supervision: 'supervise',
  }),
);

/** Singular nouns that need no article, besides those that their ending marks as abstract. */
export const MASS_NOUNS = createWordSet(`
  access accuracy advice attendance business care cash charge churn code content control copy cost
  coverage data debt demand design downtime duty energy evidence feedback food freight fuel growth
  hand hardware health history home homework hygiene infrastructure inventory labor labour leave
  literacy mail material math merchandise money music oil output overtime paperwork payroll
  personnel policy practice profit progress quota research revenue risk safety school science
  service site software speed spend stock support target throughput time traffic travel turnover
  uptime volume waste water work year`);

/** Nouns that usually complete a compound after a noun or a gerund: "wiring diagrams". */
export const COMPOUND_HEAD_NOUNS = createWordSet(`
  ability cases certificate certification diagrams docs drawings duties experience instructions
  knowledge licence license manuals materials methods plans procedures regulations requirements
  schedules skills standards techniques`);

/** Verbs that do take `COMPOUND_HEAD_NOUNS` as their object. */
export const AUTHORING_VERBS = createWordSet(`
  create design develop document draft draw edit enforce follow gather implement improve interpret
  maintain manage order prepare produce read review set update write`);

/** Nouns that name a duty by themselves, besides the keys of `VERBS_BY_NOMINALIZATION`. */
export const ACTIVITY_NOUNS = createWordSet(
  'admin care checks control counts duties entry inspections paperwork repairs service support tasks upkeep work',
);

/** Verbs that fit any duty as their object. */
export const GENERAL_DUTY_VERBS = createWordSet(
  'complete conduct coordinate deliver direct handle lead manage oversee perform provide run supervise',
);

/** Verbs for repeated tasks. Whoever helps with one also does it: "helped serve food". */
export const ROUTINE_TASK_VERBS = createWordSet(`
  answer bake clean cook feed file greet pack restock serve sort stock tidy train tutor unload
  wash`);

/** Common nouns of everyday skills that name no product: "Shelf stacking", "Telephone manner". */
export const EVERYDAY_SKILL_NOUNS = createWordSet(`
  allergen arithmetic barista bed behavior behaviour cake carpentry childcare classroom cookery
  crowd etiquette face floristry garden grammar hair joinery kitchen knife laundry lawn literacy
  makeup manner masonry math maths money nail numeracy pallet pastry playground reception shelf
  stockroom telephone till upholstery warehouse window wine wound`);
