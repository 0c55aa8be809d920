import type { SkillField } from '@/types/keyword.types';

export const nursing: SkillField = {
  tool: `
    electronic health records|EHR|electronic medical records|EMR, !Epic|Epic Systems|Epic EMR
    Cerner|Oracle Health, Meditech, Allscripts, athenahealth|!Athena, eClinicalWorks, NextGen
    PointClickCare, MatrixCare, Homecare Homebase|HCHB, Pyxis, Omnicell, infusion pumps|IV pumps
    ventilators, defibrillators, Hoyer lifts|mechanical lifts, glucometers, feeding tubes
    central lines, PICC lines, chest tubes, wound vacs, ?medical equipment, Alaris pumps, PCA pumps
    bladder scanners, pulse oximeters|pulse oximetry, gait belts, nebulizers, crash carts
    arterial lines, Foley catheters, nasogastric tubes|NG tubes, SystmOne, EMIS, Kinnser|WellSky
    eMAR
  `,
  method: `
    patient care|direct patient care, ?nursing, nursing care
    patient assessment|nursing assessment|clinical assessment|?assessment
    physical assessment|physical examinations|physical exams, health assessments
    care planning|care plans|plan of care|plans of care, care coordination, care management
    case management, discharge planning, utilization review|utilization management, triage
    telephone triage, medication administration|administering medications|~administer medications
    medication management, medication reconciliation
    IV therapy|intravenous therapy|infusion therapy, IV insertion|cannulation, injections
    immunizations|vaccinations, blood transfusions, wound care, ostomy care, catheter care
    catheterization, tracheostomy care, tube feeding|enteral feeding, suctioning, airway management
    intubation, oxygen therapy, mechanical ventilation, vital signs|vitals, patient monitoring
    cardiac monitoring, hemodynamic monitoring, fetal monitoring, telemetry
    EKG|ECG|electrocardiograms, blood glucose monitoring, pain management, symptom management
    chronic disease management|chronic care management, diabetes management, diabetes education
    patient education|patient teaching|patient and family education, health education
    health promotion, patient advocacy, infection control|infection prevention
    aseptic technique|sterile technique, fall prevention, clinical documentation, charting
    conscious sedation|moderate sedation, chemotherapy, dialysis, hemodialysis, peritoneal dialysis
    CRRT|continuous renal replacement therapy, ECMO, suturing, splinting, specimen collection
    precepting, personal care, patient transfers, patient transport, caregiving, companionship
    medication reminders, toileting, ?bathing, moving and handling, home visits
    clinical supervision, clinical audit, treatment planning|treatment plans, ?prescribing
    ?diagnosis, breastfeeding support|lactation support, bedside nursing|bedside care
    nursing interventions, nursing documentation, clinical judgment, clinical leadership
    clinical education, charge nursing|charge nurse, family education, medication education
    dressing changes, wound assessment, pressure injury prevention|pressure ulcer prevention
    incontinence care|continence care, ambulation, repositioning, range of motion exercises
    feeding assistance, mobility assistance, intake and output, neurological assessment
    titrating drips|drip titration, rapid response, code blue, resuscitation
    surgical scrubbing|?scrubbing, ?circulating, newborn care, labor support, family planning
    health screenings, wellness visits, transitional care|transitions of care
    remote patient monitoring, disease management, patient flow, patient rounding|?rounding
    light housekeeping, respite care, restorative care, isolation precautions, hand hygiene
  `,
  domain: `
    acute care, intensive care|ICU|intensive care unit|critical care
    NICU|neonatal intensive care unit, PICU|pediatric intensive care unit
    PACU|post-anesthesia care unit, emergency department|emergency room|ER, emergency medicine
    medical-surgical|med-surg, operating room, perioperative, post-operative care|~post-op
    pre-operative care|~pre-op, step-down|progressive care, labor and delivery, postpartum
    prenatal care|antenatal care, neonatal care|~?neonatal, midwifery, pediatrics|~?pediatric
    geriatrics|~?geriatric, oncology, cardiology, neurology, orthopedics|~?orthopedic
    obstetrics|OB/GYN, gynecology, women's health, primary care, urgent care, ambulatory care
    ?outpatient, ?inpatient, long-term care, skilled nursing, assisted living
    home health|home health care, home care|domiciliary care, hospice|hospice care, palliative care
    end-of-life care, dementia care|dementia|memory care, Alzheimer's
    elder care|elderly care|senior care, preventive care|preventative care, trauma care
    community health, occupational health, telehealth|telemedicine, activities of daily living|ADLs
    patient safety, patient-centered care|person-centered care, evidence-based practice
    nursing process, Nurse Practice Act, SBAR, !OASIS, MDS, clinical governance, sepsis, NEWS2
    cardiac care, cardiac catheterization|cath lab, CVICU
    surgical ICU|SICU|surgical intensive care unit, medical ICU|MICU|medical intensive care unit
    burn care, stroke care, ?transplant, mother-baby, psychiatric nursing, school nursing
    district nursing, correctional nursing, private duty nursing, subacute care, post-acute care
    residential care, nursing homes|care homes, supported living, ambulatory surgery
    interventional radiology, bariatrics, gerontology, maternal health, reproductive health
    sexual health, HIV, ?diabetes, heart failure, COPD, hypertension, family-centered care
    patient rights, advance directives, medication safety, Magnet standards, core measures
    scope of practice, nursing standards
  `,
  credential: `
    Registered Nurse|RN|RN license|registered nurse license|RN licensure
    Licensed Practical Nurse|LPN, Licensed Vocational Nurse|LVN, Certified Nursing Assistant|CNA
    Nurse Practitioner|NP, APRN, FNP|Family Nurse Practitioner, PMHNP, CRNA
    Certified Nurse Midwife|CNM, Home Health Aide|HHA, BSN|Bachelor of Science in Nursing, MSN, DNP
    BLS|Basic Life Support, ACLS|Advanced Cardiac Life Support|Advanced Cardiovascular Life Support
    !PALS|Pediatric Advanced Life Support, NRP|Neonatal Resuscitation Program, TNCC, ENPC, ATLS
    NIHSS|NIH Stroke Scale, CCRN, CEN, CNOR, OCN, CMSRN, CHPN, CCM|Certified Case Manager, IBCLC
    NCLEX, nursing license, compact license|multistate license, NMC registration|NMC
    AHPRA|AHPRA registration, Care Certificate, Associate Degree in Nursing|ADN, STNA
    Certified Medication Aide, Personal Support Worker|PSW, AGACNP, Clinical Nurse Specialist, ANCC
    AANP, PCCN, CPN certification, CRRN, CWOCN, CDCES, AWHONN, S.T.A.B.L.E. certification
    prescriptive authority, Immediate Life Support
  `,
};
