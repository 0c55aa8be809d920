/** Comma-separated phrases that say what a sentence of a posting is about. */
export const POSTING_CUES = {
  /** Pay, benefits, legal text, physical demands and how to apply. */
  boilerplate: `
    equal opportunity, equal employment, EEO employer, affirmative action employer, regard to race
    sexual orientation, gender identity, national origin, veteran status, protected veteran
    protected by law, reasonable accommodation, qualified applicants, drug-free, vaccinated
    COVID vaccination, COVID-19 vaccination, fair chance, criminal histories, participates in E-Verify
    E-Verify employer, authorized to work, work authorization, visa sponsorship, eligible to work
    privacy notice, applicant privacy, unsolicited resumes, recruitment agencies, recruiting scams
    401k, 401(k), 403b, 403(b), paid time off, PTO, paid holidays, paid vacation, parental leave
    sick leave, sick pay, annual leave, days holiday, pension scheme, company pension, company match
    dental and vision, dental insurance, vision insurance, dental coverage, disability insurance
    pet insurance, tuition reimbursement, tuition assistance, employee assistance, employee discount
    staff discount, gym membership, stock options, sign-on bonus, signing bonus, referral bonus
    benefits package, benefits include, competitive salary, competitive pay, competitive benefits
    competitive compensation, comprehensive benefits, compensation package, compensation range
    salary range, pay range, pay rate, base salary, base pay, hourly rate, starting pay, per annum
    we offer, we provide, you will receive, you'll receive, paid training, training provided
    training is provided, to apply, apply now, apply today, apply online, your resume, your CV
    your application, cover letter, follow us, visit our, visit us, learn more about
    conditions of employment, this policy applies, prohibits discrimination, does not discriminate
    visual acuity, stooping, kneeling, crouching, pounds of force`,
  /** The employer describes itself. Counts only outside the duties and requirements. */
  company: `
    our mission, our vision, our values, our culture, our story, our company, our customers
    our clients, our platform, our products, our people, our employees, on a mission, we believe
    we are a, we're a, we are an, we're an, we are the, we're the, we are proud, we pride, we strive
    we value, we help, we serve, we specialize, we have been, we've been, we are committed
    we are dedicated, founded, headquartered, established in, is a leading, is the leading
    is a global, is one of the, leading provider, award-winning, family-owned, Fortune 500
    backed by, trusted by, fastest-growing, fast-growing, subsidiary, has been providing
    specializes in, specializing in, is committed to, is dedicated to, Nasdaq, NYSE`,
  /** The sentence is about the job or the candidate. */
  role: `
    you are, you're, you will, you'll, you have, you must, you should, you bring, this role, the role, this position
    the position, responsible for, responsibilities, duties, ideal candidate, successful candidate
    the candidate, looking for, seeking, we need, hiring a, hiring an, must have, must be
    ability to, years of experience, years experience, experience with, experience in
    experience using, knowledge of, proficiency in, proficient in, we use, our stack, tech stack`,
  /** The whole clause is optional. */
  preferred: `
    preferred, a plus, big plus, huge plus, strong plus, definite plus, a bonus, added bonus
    bonus points, bonus if, nice to have, good to have, desirable, desired, advantageous
    an advantage, distinct advantage, an asset, beneficial, helpful, not required, not essential
    not mandatory, not necessary, optional, highly regarded, appreciated, we prefer`,
  /** What follows in the clause is optional. */
  preferredAfter: 'preferably, ideally, preference for, preference given, preference will',
  required: 'required, must, mandatory, essential',
  /** A list of skills follows. */
  skillList: `
    experience with, experience in, experience of, experience using, experience working with
    experienced in, experienced with, knowledge of, knowledge in, knowledgeable in, proficiency in
    proficiency with, proficiency using, proficient in, proficient with, proficient using
    familiarity with, familiar with, expertise in, expertise with, expert in, skilled in, skilled at
    skilled with, skills in, background in, understanding of, exposure to, competence in
    competency in, competent in, fluency in, fluent in, versed in, command of, mastery of
    comfortable with, comfortable using, certified in, certification in, trained in, ability to use
    ability to operate, able to operate, we use`,
  /** Examples follow, which may be skills. */
  examples: 'such as, including, e.g., i.e., like, using, utilizing, use of, limited to, operate',
  /** Fields of study follow. */
  degree: `
    degree, bachelor's, master's, PhD, doctorate, diploma in, major in, BS in, BA in, MS in, BSc
    MSc`,
  /** Other departments follow. */
  colleagues: `
    collaborate with, collaborating with, collaboration with, collaborate closely with
    collaborate across, work with, working with, partner with, partnering with, partner closely with, closely with
    liaise with, liaising with, coordinate with, work alongside, cross-functionally with
    cross-functional teams, cross-functional partners, reports to, reporting to, teams including
    teams such as, internal teams, stakeholders across, stakeholders including`,
} as const;

export type PostingCue = keyof typeof POSTING_CUES;
