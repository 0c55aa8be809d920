import type { SkillField } from '@/types/keyword.types';

export const law: SkillField = {
  tool: `
    Westlaw, LexisNexis|Lexis, Bloomberg Law, !PACER, CM/ECF, !Relativity, Everlaw, !Clio, MyCase
    Filevine, Litify, iManage, NetDocuments, Aderant, Elite 3E, !Ironclad, TrialDirector
    case management software|case management systems, Practical Law, Fastcase, Logikcull
    DISCO eDiscovery, !Concordance, CompuLaw, ProLaw, PracticePanther, Smokeball, Icertis, Agiloft
    Conga CLM, Diligent Boards, Anaqua
  `,
  method: `
    legal research, legal writing, legal analysis, legal drafting, legal advice|legal counsel
    contract drafting|drafting contracts, contract review, contract administration
    contract lifecycle management|CLM, redlining, litigation, civil litigation
    commercial litigation, litigation support, trial preparation, motion practice, ?discovery
    e-discovery|eDiscovery|electronic discovery, document review, document production, depositions
    e-filing|electronic filing, court filings, docketing, calendaring, cite checking, client intake
    conflict checks, legal billing, mediation, arbitration, oral argument, patent prosecution
    patent drafting, trademark prosecution, prior art searches, conveyancing, estate planning
    estate administration, legal operations, entity management, outside counsel management
    internal investigations, regulatory filings, privacy impact assessments|DPIAs, title searches
    brief writing, trial advocacy, appellate advocacy, witness preparation, witness interviews
    case preparation, case strategy, fact investigation, privilege review, medical record review
    records retrieval, matter management, contract interpretation, contract compliance
    corporate filings, company secretarial, trademark searches, freedom to operate
    real estate closings, legislative drafting, regulatory analysis, regulatory advice
    product counseling, alternative dispute resolution, plea negotiations, notarization
    court reporting, service of process
  `,
  domain: `
    corporate law, contract law, commercial law, criminal law, criminal defense, family law
    immigration law, real estate law, tax law, securities law, environmental law, administrative law
    constitutional law, healthcare law, privacy law, antitrust|competition law
    intellectual property|IP law, patents, trademarks, ?copyright, trade secrets, personal injury
    medical malpractice, product liability, insurance defense, class actions, bankruptcy, insolvency
    probate, wills and trusts, landlord-tenant, corporate governance
    commercial contracts|commercial agreements, commercial transactions
    NDAs|non-disclosure agreements, MSAs|master service agreements, data processing agreements|DPAs
    licensing agreements, SaaS agreements, vendor agreements, ?legal documents, pleadings, ?motions
    ?briefs, subpoenas, interrogatories, affidavits, demand letters, legal holds, civil procedure
    rules of evidence, Bluebook, legal terminology, CCPA, CPRA, FCPA, anti-bribery|anti-corruption
    export controls, ITAR, H-1B, USCIS, asylum, complex litigation, employment litigation
    IP litigation, construction law, education law, elder law, energy law, insurance law
    international law, maritime law, consumer protection, civil rights, white collar defense
    mass torts, premises liability, foreclosure, child custody, guardianship
    state and federal court|federal court, court rules, court procedures
    discovery requests|discovery responses, legal memoranda, trial exhibits, deposition summaries
    settlement agreements, purchase agreements, credit agreements, terms of service
    board minutes|board resolutions, UCC filings, USPTO, PERM labor certification, visa petitions
    technology transactions, open source licensing, data subject requests|DSARs
    attorney-client privilege, legal aid, economic sanctions
  `,
  credential: `
    Juris Doctor|JD, bar admission|~admitted to the bar|bar membership|state bar
    paralegal certificate|paralegal certification|certified paralegal, patent bar
    practising certificate, CILEx, LPC qualification, SQE
  `,
};
