import type { SkillField } from '@/types/keyword.types';

export const healthAdministration: SkillField = {
  tool: `
    Kareo, AdvancedMD, Availity, 3M encoder, InterQual, MCG guidelines, CAQH, HL7, FHIR
    practice management software
  `,
  method: `
    medical billing, medical coding, revenue cycle management|revenue cycle|RCM
    insurance verification|eligibility verification|benefits verification
    prior authorization|pre-authorization|~prior auth, denial management|denials, claims submission
    charge capture|charge entry, payment posting, patient scheduling, patient registration
    patient intake, patient check-in, referral management, credentialing, provider enrollment
    chart review|chart audits, clinical documentation improvement|CDI, health information management
    release of information, practice management, risk adjustment, contact tracing
    disease surveillance, claims follow-up, claim appeals|?appeals, insurance billing
    copay collection, financial counseling, medical records management, chart abstraction
    medical transcription, surgery scheduling, provider relations, payer contracting
    network development, quality reporting, care gap closure, patient outreach, patient navigation
    patient access, outbreak investigation, community health assessment
  `,
  domain: `
    HIPAA, HITECH, protected health information|!PHI, medical records, ICD-10|ICD-10-CM
    CPT|CPT codes|CPT coding, HCPCS, DRG, HCC coding, SNOMED, CMS-1500, UB-04
    explanation of benefits|EOBs, Medicare, Medicaid, Medicare Advantage, managed care
    value-based care, population health, public health, epidemiology, biostatistics
    health informatics|clinical informatics, health economics, health policy, health equity
    social determinants of health|SDOH, HEDIS, HCAHPS, NCQA, Joint Commission|JCAHO
    CQC|Care Quality Commission, EMTALA, patient confidentiality, ?patient experience, claims data
    ?healthcare|?health care, E/M coding, medical necessity, coordination of benefits
    commercial payers, CMS regulations|CMS guidelines, Star Ratings, MIPS, Stark Law
    Anti-Kickback Statute, accountable care|ACO, FQHC, healthcare administration
    healthcare operations, healthcare compliance, healthcare analytics, health information exchange
    ?interoperability, LOINC, real-world evidence, market access, global health, digital health
    ?NHS
  `,
  credential: `
    Certified Professional Coder|CPC, Certified Coding Specialist|CCS, RHIA, RHIT, CPHQ, CHES, AAPC
    AHIMA
  `,
};
