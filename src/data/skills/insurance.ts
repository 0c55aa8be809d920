import type { SkillField } from '@/types/keyword.types';

export const insurance: SkillField = {
  tool: `
    Guidewire, Duck Creek, Applied Epic, AMS360, EZLynx, Xactimate, Symbility, CCC ONE, !Prophet
  `,
  method: `
    claims processing|?claims, claims management, claims handling, claims adjusting
    claims investigation, claims adjudication, coverage analysis, subrogation, policy administration
    actuarial analysis, actuarial modeling, loss reserving, ratemaking, catastrophe modeling
    loss control, damage assessment, insurance sales, settlement negotiation, policy renewals
    policy endorsements, premium audits, risk selection, liability assessment, litigation management
    first notice of loss|FNOL, experience studies, field adjusting
  `,
  domain: `
    property and casualty|P&C, commercial lines, personal lines, general liability
    professional liability, workers' compensation|~workers comp, reinsurance, annuities
    bodily injury, certificates of insurance, ACORD forms, Solvency II, IFRS 17, actuarial science
    surety bonds, ?insurance, commercial insurance, property insurance, auto insurance
    homeowners insurance, cyber insurance, excess and surplus lines, errors and omissions
    directors and officers|D&O, loss runs, loss ratios, generalized linear models|GLMs
    Medicare Supplement, group benefits, Lloyd's market
  `,
  credential: `
    CPCU, property and casualty license|P&C license, life and health license, adjuster license
    insurance license, ACAS, FCAS, CII
  `,
};
