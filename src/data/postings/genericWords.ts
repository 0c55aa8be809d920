/** Word lists that tell a skill from the ordinary language of a posting. Nouns are singular. */

/** Verbs that open a duty. Their -s, -ed and -ing forms are derived. */
export const DUTY_VERBS = `
  accept achieve act adapt address adhere adjust administer advise align allow analyze answer
  anticipate apply approve arrange ask assemble assess assign assist attend automate based become
  begin believe bring build built calculate carry champion check choose collaborate collect come
  commit communicate compile complete comply conduct configure confirm connect consider construct
  consult continue contribute convert coordinate create cultivate deal define deliver demonstrate
  deploy describe determine develop discuss distribute drive driven educate embrace empower enable
  encourage engage enhance enjoy ensure enter escalate establish evaluate exceed execute expand
  expect explain explore facilitate file find follow foster fulfill gain gather generate get give given
  go greet grow guide handle help hold identify implement improve include incorporate increase
  influence inform initiate inspect inspire install integrate interact interpret investigate involve
  join keep know lead learn led leverage lift limited listen live look love made maintain make
  manage maximize meet minimize monitor motivate move navigate need negotiate notify observe obtain
  offer operate optimize organize oversee own participate pass perform possess prefer prepare
  present prevent prioritize produce promote propose protect provide pursue put reach read receive
  recognize recommend reconcile reduce refer refine relate remain remove replace represent require
  resolve respond retain review run see seek select sell send serve set shape share show sit solve
  speak specify stand start stay streamline submit succeed suggest supervise support take teach
  think thrive track translate travel troubleshoot understand update uphold use utilize validate
  verify want work write written
`;

/** Modifiers that add nothing to the term after them. */
export const GENERIC_MODIFIERS = `
  able accurate active actual additional adequate advanced annual applicable appropriate available
  basic best better big broad busy capable certain clear close comfortable common competitive
  complex comprehensive concise consistent continual core correct creative critical cross current
  cutting daily day dedicated deep demonstrable demonstrated detailed different direct diverse
  dynamic eager edge effective efficient emerging end entire equivalent essential established
  excellent exceptional exciting existing expert extensive external familiar fast federal first five
  flexible following formal foundational four full functional fundamental future general global good
  great hand high higher highest ideal important independent individual initial innovative
  intermediate internal junior key large latest local long low main major maximum minimum minor
  modern monthly multi multiple national necessary new next ongoing open optimal outstanding overall
  paced past personal popular positive possible potential practical preferred previous primary prior
  proactive professional proficient progressive proper proven qualified quarterly real recent
  regional regular related relevant reliable required responsible right robust routine safe scalable
  seamless second senior short significant similar simple small smooth solid sound special
  specialized specific standard state strategic strong studying substantial successful superior technical ten
  thorough three timely top two typical unique unrestricted useful valid varied various weekly well
  wide willing working world
`;

/** Nouns that a term sheds at its end: "rendering platforms" is "rendering". */
export const GENERIC_SUFFIXES = `
  ability activity application approach background basic capability concept effort environment
  experience expertise field framework function fundamental industry initiative knowledge method
  methodology platform practice principle procedure process product program project sector setting
  skill solution space suite task technique technology tool work
`;

/** People and departments. A term before one of them names colleagues, not a skill. */
export const PEOPLE_NOUNS = `
  colleague company counterpart department director division executive expert firm group lead leader
  leadership member organization partner personnel professional provider staff stakeholder team
  vendor worker
`;

/** Skills that also name a department. After "work closely with" they are no keywords. */
export const DEPARTMENT_NAMES = `
  accounting, analytics, business development, compliance, customer service, customer success
  customer support, data engineering, data science, DevOps, finance, FP&A, HR, human resources
  logistics, manufacturing, marketing, nursing, operations, payroll, procurement, product design
  product development, product management, product marketing, project management, purchasing, QA
  quality assurance, quality control, R&D, recruiting, regulatory affairs, research, sales
  sales operations, supply chain, talent acquisition, tax, treasury, UI/UX, underwriting, UX
`;

/** Soft skills and everyday nouns. A phrase that ends with one is no keyword. */
export const GENERIC_NOUNS = `
  access accountability accuracy action acumen adaptability advantage age agency amount analytical
  applicant area aspect asset assignment assistance associate attendance attention attitude audience
  authorization availability awareness bachelor basis behavior benefit bonus brand business
  candidate capacity career case challenge change citizen citizenship client collaboration college
  combination commitment communication community competency completion component computer concern
  condition confidence consistency consumer content context coordination cost country courtesy
  coverage coworker creativity culture curiosity customer data date deadline decision degree
  deliverable delivery demand dependability desire detail diploma direction discipline discretion
  discussion diversity document domain drug duty education effectiveness efficiency email empathy
  emphasis employee employer employment energy enthusiasm error ethic evening event example
  excellence execution expectation facility factor family feature feedback file finding fit
  flexibility focus form format goal graduate growth guest guidance guideline holiday home honesty
  hour idea impact implementation improvement inclusion information innovation input inquiry insight
  instruction integrity interaction interest internet internship interpersonal issue item job
  judgment kind labor language law learning level life limit line list listening location management
  manager manner market master material matter meeting mindset mission month morning motivation
  multitasking nature need night note number objective office operation opportunity option oral
  order organizational outcome overtime ownership pace paperwork part party passion patience patient
  people performance period person personality phase phone place plan plus point policy population
  position preference preparation presence presentation pressure prioritization priority problem
  productivity professionalism proficiency progress public punctuality purpose quality question
  range rapport reading recognition recommendation record region regulation relationship reliability
  report request requirement resident resolution resource respect response responsibility result
  resume revenue risk role rule safety satisfaction scale schedule school scope screen sense service
  shift site situation size solving source specialty sponsorship stack stage status step store strategy
  structure student study style subject success supervision supervisor supply support system target
  teamwork term test thing thinking time title topic track transportation trend trust type
  understanding unit university urgency user value variety verbal visa vision volume way week
  weekend willingness word workflow workload workplace writing year
`;

/** Last words that make a phrase a skill even outside a list: "tariff analysis". */
export const SKILL_NOUNS = `
  accounting administration analysis analytics architecture assessment audit auditing automation
  calibration care certification coding compliance design diagram drafting drawing engineering
  equipment estimating fabrication forecasting handling inspection installation instruction
  integration licence license machine maintenance management mapping marketing migration modeling monitoring
  negotiation nursing optimization planning processing programming reconciliation repair reporting
  research sales scheduling screening software surgery testing therapy underwriting validation
  welding
`;

/** Capitalized words and acronyms of postings that are no skills: places, degrees, days, titles. */
export const COMMON_NAMES = `
  aa aas ad admin africa african alabama alaska am america american americas angeles apac april
  arizona arkansas asap asia atlanta august austin australia australian ba bay bba berlin boston
  british bs bsc california canada canadian carolina cdt ceo cet cfo chicago china cio city cmo
  colorado connecticut coo corp county covid cst ct cto cv dakota dallas december delaware denver
  diego doe dublin east edt eeo emea england eod eoe est et eu eur europe european evp faq february
  florida francisco friday ft fte gbp gcse ged georgia germany gmt gpa hawaii houston hq hr hrs hs
  id idaho ii iii illinois inc india indiana iowa ireland it iv january japan jersey jr july june
  kansas kentucky latam llc llp london los louisiana ltd ma maine manchester march maryland
  massachusetts mba md melbourne mexico miami michigan midwest minnesota mississippi missouri mon
  monday montana mph ms msc mst na nebraska nevada north northeast november nyc october ohio ok
  oklahoma ontario oregon ot ote pc pdf pdt pennsylvania phd philadelphia phoenix plc pm prn pst pt
  q1 q2 q3 q4 qanda san saturday scotland seattle september sf singapore sme south southeast sr
  sunday svp sydney tbd tennessee texas thursday toronto tuesday tv uk united us usa usd utah
  vancouver vermont virginia vp w2 wales washington wednesday west wfh wisconsin wyoming york
  zealand
`;
