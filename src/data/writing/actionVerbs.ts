import { createWordSet } from '@/utils/createWordSet';

/** Base forms in American spelling. `verbForms.ts` derives the tenses and British spellings. */
const ACTION_VERBS_BY_FIELD = {
  leadership: `
    administer appoint approve assign authorize captain chair champion coach command commission
    conduct consolidate control convene coordinate cultivate decide delegate direct drive empower
    enable enforce establish execute facilitate found govern guide handle head hire host implement
    influence initiate inspire institute instigate introduce launch lead manage mentor mobilize
    moderate motivate onboard orchestrate organize oversee own pilot pioneer plan preside
    prioritize recruit reorganize restructure run schedule set shape spearhead sponsor staff start
    steer steward strategize supervise unify unite`,
  results: `
    accelerate accomplish achieve add advance amplify attain avert avoid beat boost bring broaden capture combine
    clear complete conserve convert cut decrease deepen deliver double earn elevate eliminate
    enhance enrich ensure exceed expand expedite extend finalize finish fulfill gain generate grow
    halve hit improve increase keep lift lower maximize meet minimize mitigate modernize multiply
    optimize outpace outperform overcome overhaul pass prevent quadruple raise rank reach realize
    receive recover reduce refine refresh remove replace resolve retain revamp reverse revitalize
    revive save scale score secure shorten shrink simplify slash solve speed stabilize standardize
    streamline strengthen succeed surpass sustain tackle tighten transform transition triple turn
    unblock unlock upgrade win yield`,
  analysis: `
    analyze appraise assess audit benchmark calculate categorize characterize check classify collate
    collect compare compile compute confirm correlate critique define derive detect determine
    diagnose discover estimate evaluate examine experiment explore extract flag forecast formulate
    gather hypothesize identify inspect interpret interview investigate isolate locate map measure
    mine model monitor observe pinpoint predict probe profile prove qualify quantify read research review
    sample scope screen segment sequence simulate study summarize survey synthesize tabulate test
    trace track uncover validate verify vet visualize`,
  communication: `
    address advertise advise advocate align announce answer articulate author blog brief broadcast
    campaign clarify collaborate communicate consult contact contribute convey convince correspond
    debate demonstrate describe disseminate document draft edit engage escalate explain inform
    liaise lobby localize mediate narrate network notify outline partner persuade pitch post present
    promote proofread propose publicize publish recommend report represent respond revise rewrite
    share speak transcribe translate write`,
  technology: `
    adapt adopt apply architect automate build cache code configure connect containerize create
    customize debug decommission decouple deploy design develop devise digitize embed encrypt
    engineer harden index ingest innovate instrument integrate invent iterate maintain merge migrate
    modify normalize parallelize patch port program prototype provision query rearchitect rebuild
    redesign reengineer refactor release restore roll script ship specify structure synchronize
    troubleshoot tune update virtualize wireframe`,
  finance: `
    accrue acquire adjust allocate amortize balance bill broker budget capitalize close depreciate
    disburse divest finance fund fundraise hedge invest invoice issue liquidate pay price procure
    purchase quote reconcile recoup refinance reimburse renegotiate settle source syndicate tender
    trade underwrite value`,
  sales: `
    attract book brand buy canvass cross-sell display greet market merchandise negotiate nurture
    offer order penetrate personalize position prospect rebrand relaunch renew ring seat sell serve
    showcase sign solicit tailor target upsell welcome`,
  healthcare: `
    accompany admit aid alleviate assist bathe cannulate care catheterize chart comfort counsel
    de-escalate discharge dispense dress escort feed immunize inject intervene intubate medicate
    nurse precept prescribe protect provide reassure refer rehabilitate rescue resuscitate safeguard
    scan sterilize support suture titrate transfer treat triage vaccinate`,
  education: `
    assimilate differentiate educate encourage enroll equip foster grade graduate induct instruct
    invigilate lecture mark master orient proctor scaffold teach train tutor upskill volunteer`,
  law: `
    adjudicate amend appeal apprehend arbitrate argue arrest certify defend depose enact file
    litigate notarize obtain patent patrol petition prosecute redline register regulate remediate
    testify uphold`,
  trades: `
    anchor assemble bend braze calibrate construct demolish dig disassemble dismantle drill erect
    excavate fabricate fit fix forge frame grind harvest install insulate irrigate landscape lay
    lubricate machine manufacture mill mix mold mount operate paint pave plant plaster plumb polish
    pour prune refurbish reinforce remodel renovate repair retrofit rewire rig sand seal service
    solder splice terminate tile weld wire`,
  operations: `
    archive arrange bake brew carry cash catalog cater clean cook count dispatch distribute enter
    fly grill haul inventory label load log maneuver move navigate open pack package pick plate
    prep prepare process produce record recycle relocate replenish restock retrieve rotate route
    sanitize select sort stack stock store submit supply transport unload weigh`,
  creative: `
    animate capture choreograph compose conceive conceptualize craft curate decorate draw exhibit
    film illustrate originate perform photograph print rehearse reimagine render retouch sculpt sew
    shoot sketch stage storyboard style typeset`,
};

export const ACTION_VERBS = createWordSet(Object.values(ACTION_VERBS_BY_FIELD).join(' '));

/** Verbs that a rewrite must conjugate but that earn no credit at the start of a bullet. */
export const ORDINARY_VERBS = createWordSet(`
  act allow ask attempt attend become begin call change comply cover deal do email empty fill
  find fold follow get give go help hold input join learn leverage listen look make mop
  participate play put see seek send shadow show spend sweep take talk tidy travel try type
  undertake use utilize visit walk wash watch work`);

/** Words that end in -ed and describe a person or a state when they open a bullet. */
export const NON_VERB_PARTICIPLES = createWordSet(`
  accredited acquainted accustomed aged assorted based charged concerned continued dedicated
  detailed devoted employed entrusted expected experienced exposed focused hundred interested
  involved licenced licensed limited needed related required respected seasoned skilled specialised
  specialized stationed talented tasked varied versed wanted`);
