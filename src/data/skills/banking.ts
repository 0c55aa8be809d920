import type { SkillField } from '@/types/keyword.types';

export const banking: SkillField = {
  tool: `
    Fiserv, Jack Henry, nCino, !Encompass, Calyx Point, Desktop Underwriter, Actimize, World-Check
    Temenos, loan origination systems
  `,
  method: `
    credit analysis, underwriting, loan processing, loan origination, loan servicing
    loan documentation, mortgage lending, commercial lending, consumer lending, ?lending
    debt collection, skip tracing, loss mitigation, account opening
    cash balancing|cash drawer balancing, fraud detection, fraud prevention, fraud investigation
    transaction monitoring, sanctions screening, customer due diligence|CDD
    enhanced due diligence|EDD, regulatory reporting, compliance monitoring, compliance testing
    model risk management, dispute resolution, mortgage underwriting, credit underwriting
    financial spreading, loan closing, loan structuring, loan review, credit scoring
    income verification, identity verification, check processing|check cashing, teller operations
    branch operations, branch management, vault management, relationship banking, merchant services
    trade surveillance
  `,
  domain: `
    ?banking, retail banking, commercial banking, private banking, trade finance
    anti-money laundering|AML, know your customer|KYC, Bank Secrecy Act|BSA, OFAC
    suspicious activity reports, financial crime, Basel III, CCAR, CECL, FCRA, FDCPA, TILA, RESPA
    TRID, HMDA, UDAAP, fair lending, Regulation E, Regulation Z, FCA, Consumer Duty, FHA loans|FHA
    VA loans, SBA loans, Fannie Mae, Freddie Mac, mortgages, ACH, wire transfers, chargebacks
    ?payments, open banking, consumer banking, corporate banking, business banking, digital banking
    core banking, credit unions, home equity loans|HELOC, conventional loans, auto loans
    letters of credit, certificates of deposit, currency transaction reports, Regulation CC
    Community Reinvestment Act, ECOA, GLBA, USA PATRIOT Act, FinCEN, CFPB, FFIEC, NACHA, PSD2, SEPA
    ISO 20022, counter-terrorist financing
  `,
  credential: `
    NMLS|NMLS license, !CAMS|ACAMS, CRCM, CeMAP
  `,
};
