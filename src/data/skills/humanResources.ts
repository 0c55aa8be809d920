import type { SkillField } from '@/types/keyword.types';

export const humanResources: SkillField = {
  tool: `
    HRIS|human resources information systems|HR systems|HRMS, !Workday|Workday HCM
    ADP|ADP Workforce Now, BambooHR, UKG|UltiPro, Kronos, Paychex, Paycom, Paylocity, Paycor
    Dayforce|Ceridian, SuccessFactors|SAP SuccessFactors, !Rippling, !Gusto, HiBob, Personio, !Deel
    !Lattice, Culture Amp, applicant tracking systems|ATS|applicant tracking, !Greenhouse, !Lever
    !Ashby, iCIMS, Taleo, Jobvite, SmartRecruiters, Bullhorn, LinkedIn Recruiter, E-Verify
    Cornerstone OnDemand, Docebo, Articulate Storyline|Articulate 360, Adobe Captivate, Workable ATS
    JazzHR, Teamtailor, SeekOut, hireEZ, HireVue, Checkr, 15Five, Leapsome, Justworks, TriNet
    Oracle HCM, Radford, Payscale, DiSC, Myers-Briggs|MBTI
  `,
  method: `
    ?recruiting|?recruitment, talent acquisition
    full-cycle recruiting|full life cycle recruiting|full lifecycle recruiting|full-cycle recruitment|end-to-end recruitment
    technical recruiting, campus recruiting, high-volume recruiting, executive search
    candidate sourcing|?sourcing, candidate screening|?screening, Boolean search, ?interviewing
    behavioral interviewing, offer negotiation, employer branding
    ?onboarding|employee onboarding|new hire onboarding, offboarding, new hire orientation
    employee relations, labor relations|industrial relations, employee engagement
    employee retention, talent management, talent development, leadership development
    organizational development, organizational design, learning and development|L&D
    ?training and development, training delivery, training needs analysis, benefits administration
    leave administration|leave management|leave of absence, compensation analysis|?compensation
    compensation planning, salary benchmarking, job evaluation, workplace investigations
    disciplinary procedures|progressive discipline|disciplinary action
    grievance handling|grievances, collective bargaining, absence management
    HR operations|people operations, HR administration, people analytics|HR analytics
    exit interviews, reference checks, global mobility, executive coaching
    timekeeping|time and attendance, headcount planning, open enrollment, passive sourcing
    diversity recruiting, talent mapping, talent pipelining|talent pipelines
    phone screening|phone screens, resume screening, interview scheduling|interview coordination
    structured interviewing, recruitment marketing, agency recruiting, HR business partnering
    HR strategy|people strategy, HR reporting, job analysis, job architecture
    compensation management, equity administration, benefits enrollment, career development programs
    manager training, management development, competency modeling, talent reviews, training design
    training evaluation, train-the-trainer, virtual facilitation, engagement surveys
    employee recognition programs, union negotiations, policy interpretation, right to work checks
    unemployment claims
  `,
  domain: `
    ?human resources|?HR, employment law|labor law, HR policies, HR compliance, FMLA, FLSA
    !ADA|Americans with Disabilities Act, !COBRA, ERISA, Affordable Care Act|ACA, Title VII, OFCCP
    TUPE, I-9|Form I-9, wage and hour, total rewards, compensation and benefits, pay equity
    DEI|DEIB, candidate experience, ?employee experience, employee handbook
    personnel files|employee records, !ADDIE, Kirkpatrick model
    adult learning|adult learning principles, employee lifecycle, offer letters
    employment contracts, performance improvement plans, 360-degree feedback, HR metrics, EEO-1
    affirmative action plans, NLRA, WARN Act, ACAS Code, IR35, Fair Work Act, works councils
    redundancy consultation, microlearning, instructor-led training|ILT, organizational psychology
  `,
  credential: `
    SHRM-CP, SHRM-SCP, SHRM, PHR, SPHR, GPHR, CIPD, CHRP, CEBS, Certified Compensation Professional
    CPTD
  `,
};
