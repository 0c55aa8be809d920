/** Nouns that end or lead a job title. */
export const JOB_TITLE_WORDS = `
  accountant actor actuary adjuster administrator adviser advisor advocate agent aide ambassador
  analyst anesthetist animator apprentice architect archivist artist assembler assessor assistant
  associate athlete attendant attorney auditor author babysitter baker banker barber barista barrister
  bartender bookkeeper bricklayer broker builder butcher buyer captain caregiver carer carpenter
  caseworker cashier ceo cfo chair chairman chairperson chef chemist chief cio ciso cleaner clerk
  clinician cmo coach cofounder columnist commander composer concierge conductor consultant contractor
  contributor controller coo cook coordinator copywriter correspondent counsel counsellor counselor
  courier creator cto curator custodian dancer dean dentist designer detective dev developer dietitian
  director dishwasher dispatcher doctor drafter driver economist editor educator electrician emt
  engineer estimator evangelist examiner executive expert facilitator farmer fellow firefighter fitter
  foreman founder freelancer fundraiser gardener generalist grader guard guide hairdresser handler head
  host hostess housekeeper hygienist illustrator inspector installer instructor intern internship
  interpreter investigator janitor journalist keeper laborer labourer lawyer lead leader lecturer
  liaison librarian lieutenant lifeguard machinist maintainer maker manager marketer master mechanic
  member mentor merchandiser midwife moderator musician nanny negotiator nurse nutritionist officer
  operative operator organiser organizer owner packer painter paralegal paramedic partner pastor peer
  pharmacist phlebotomist photographer physician physicist physiotherapist picker pilot planner plumber
  porter postdoc practitioner presenter president principal processor producer professor programmer
  psychologist radiographer ranger realtor receptionist recruiter registrar rep reporter representative
  researcher resident reviewer rn salesperson scholar scientist sde secretary sergeant server singer
  solicitor specialist sre steward strategist student stylist superintendent supervisor surgeon surveyor
  svp swe teacher technician technologist teller tester therapist trader trainee trainer translator
  treasurer trustee tutor underwriter veterinarian videographer vocalist volunteer vp waiter waitress
  webmaster welder worker writer entwickler ingenieur leiter berater praktikant werkstudent ingénieur
  développeur stagiaire responsable ingeniero desarrollador gerente analista
`;

/** Words that usually qualify a job title and rarely appear in a company name. */
export const JOB_RANK_WORDS = 'senior junior sr jr staff graduate deputy interim acting ii iii';

/** Legal forms, which may follow a comma inside an organisation's name. */
export const LEGAL_FORM_WORDS =
  'inc incorporated llc llp lp ltd limited plc corp co gmbh ag sa sl sas srl bv nv ab oy pty pvt pc pllc';

export const ORGANIZATION_WORDS = `
  academy agency airlines airways army associates association authority bakery bank bistro board
  brothers bureau cafe café capital center centre charity church city clinic club college commission
  communications company consulting corporation council county department district employed enterprises
  farms federation firm foods foundation freelance fund gallery global government group health
  healthcare holdings hospice hospital hotel hotels industries infirmary institute insurance
  international lab laboratories laboratory labs library logistics markets media ministry motors museum
  navy networks nhs office organisation organization partners pharmacy press restaurant school schools
  services shop society solutions store stores studio studios systems technologies theater theatre
  trust union university ventures works
`;

export const SCHOOL_WORDS = `
  university universities college school institute academy polytechnic conservatory conservatoire
  seminary faculty campus lycée gymnasium universität universidad universidade université università
  universiteit universitat uniwersytet hochschule fachhochschule hogeschool école escuela instituto
  institut politechnika politecnico politécnica vidyalaya tafe mit ucla ucl eth epfl iit nit nyu lse caltech uc tu
`;

export const DEGREE_WORDS = `
  bachelor bachelors master masters doctor doctorate doctoral associate associates diploma degree
  certificate certification baccalaureate baccalauréat abitur licenciatura licence grado laurea diplom
  diplôme magister licencjat máster apprenticeship major minor gcse gcses levels level highers matriculation undergraduate
  postgraduate bootcamp
`;

/** Written without their full stops, and matched in this letter case or in capitals. */
export const DEGREE_ABBREVIATIONS = `
  AA AAS AS BA BAS BASc BArch BBA BCA BCom BComm BE BEd BEng BFA BM BMus BN BPharm BS BSBA BSc BSE BSEE
  BSN BSW BTEC BTech CertHE DDS DipHE DMD DNP DPhil DPT DVM EdD EMBA GED HNC HND HSC JD LLB LLM MA MAcc
  MArch MASc MAT MBA MBBS MBChB MCA MCom MD ME MEd MEng MFA MM MPA MPH MPharm MPhil MPP MRes MS MSc MSE
  MSN MSW MTech NVQ PGCE PGDip PGDM PharmD PhD PsyD SSC ADN
`;

/** Lower-case words that also appear inside names and titles. */
export const CONNECTOR_WORDS =
  'a an and at by for from in of on or the to with & de del della di da du des der den van von la le y e et und für';

/** Licences and certificates that are often listed on one line. None is also the name of an issuer. */
export const CREDENTIAL_NAMES = `
  ACLS, AED, ATLS, BCLS, BLS, CCRN, CEN, CNA, CNOR, CPR, EMT, ENPC, LPN, NIHSS, NRP, PALS, PCCN, RN,
  TNCC, First Aid, CAIA, CFA, CFE, CFP, CIA, CMA, CPA, FRM, SIE, Series 6, Series 7, Series 24,
  Series 63, Series 65, Series 66, Series 79, CAPM, CSM, CSPO, ITIL, PMP, PRINCE2, PSM, PHR, SPHR,
  SHRM-CP, SHRM-SCP, CCNA, CCNP, CEH, CISA, CISM, CISSP, CKA, OSCP, A+, Network+, Security+, CDL,
  CSCS, EPA 608, HAZWOPER, OSHA 10, OSHA 30, Forklift, TWIC, CELTA, TEFL, TESOL
`;
