export const healthcareRoles = `
Registered Nurse|Nurse|RN|Staff Nurse: patient care, patient assessment, medication administration, care planning, patient education, EHR, BLS, IV therapy, wound care, infection control
ICU Nurse|Critical Care Nurse|Intensive Care Nurse: critical care, ventilators, hemodynamic monitoring, ACLS, BLS, medication administration, patient assessment, central lines
Emergency Nurse|ER Nurse|Emergency Room Nurse: triage, trauma care, ACLS, PALS, BLS, IV insertion, patient assessment, medication administration
Pediatric Nurse|Neonatal Nurse: pediatrics, PALS, patient assessment, medication administration, family education, immunizations, family-centered care, EHR
Operating Room Nurse|Theatre Nurse|Perioperative Nurse: perioperative, aseptic technique, circulating, surgical instruments, patient positioning, patient safety, BLS, ACLS
Psychiatric Nurse|Mental Health Nurse: mental health, crisis intervention, de-escalation, medication administration, risk assessment, care planning, mental status exams, patient education
Home Health Nurse|Community Nurse|Hospice Nurse: home health, patient assessment, wound care, care planning, medication management, patient education, palliative care, case management
Nurse Practitioner: patient assessment, diagnosis, prescribing, treatment planning, chronic disease management, primary care, patient education, EHR
Nurse Manager|Charge Nurse|Director of Nursing: clinical leadership, staff scheduling, quality improvement, patient safety, budget management, staff development, regulatory compliance, patient flow
Licensed Practical Nurse|Licensed Vocational Nurse|LPN|LVN: medication administration, vital signs, wound care, patient care, charting, injections, catheter care, BLS
Nursing Assistant|CNA|Healthcare Assistant|Patient Care Technician: vital signs, activities of daily living, personal care, patient transfers, infection control, charting, CPR, feeding assistance
Caregiver|Care Assistant|Home Health Aide|Carer|Care Worker|Support Worker: personal care, companionship, meal preparation, medication reminders, dementia care, mobility assistance, first aid, care plans
Midwife: prenatal care, labor and delivery, postpartum, fetal monitoring, newborn care, breastfeeding support, patient education, care planning
Physician|Doctor|General Practitioner|Medical Officer: diagnosis, treatment planning, physical assessment, prescribing, patient care, chronic disease management, EHR, ACLS
Physician Assistant|Physician Associate: physical assessment, diagnosis, treatment planning, prescribing, suturing, patient education, EHR, BLS
Medical Assistant: vital signs, phlebotomy, injections, EKG, EHR, rooming patients, medical terminology, appointment scheduling, HIPAA
Phlebotomist: phlebotomy, specimen collection, specimen processing, specimen labeling, capillary collection, infection control, HIPAA, medical terminology
Paramedic|EMT|Emergency Medical Technician: patient assessment, BLS, airway management, trauma care, triage, patient transport, CPR, emergency response
Pharmacist: dispensing, patient counseling, medication therapy management, drug interactions, immunizations, compounding, controlled substances, medication reconciliation
Pharmacy Technician|Pharmacy Assistant: prescription processing, dispensing, inventory management, insurance billing, compounding, dosage calculations, customer service, HIPAA
Dentist: general dentistry, restorative dentistry, treatment planning, root canals, oral surgery, crowns and bridges, local anesthesia, patient education
Dental Hygienist: prophylaxis, scaling and root planing, dental radiography, fluoride treatment, sealants, dental charting, patient education, infection control
Dental Assistant|Dental Nurse: chairside assisting, dental radiography, sterilization, dental impressions, dental charting, infection control, Dentrix, CPR
Physical Therapist|Physiotherapist: manual therapy, therapeutic exercise, gait training, treatment planning, patient assessment, rehabilitation, patient education, orthopedics
Occupational Therapist: occupational therapy, activities of daily living, functional assessments, treatment planning, adaptive equipment, rehabilitation, discharge planning, patient education
Speech Therapist|Speech Language Pathologist|Speech and Language Therapist: speech therapy, dysphagia, aphasia, AAC, treatment planning, IEPs, diagnostic assessments, family education
Respiratory Therapist: mechanical ventilation, airway management, arterial blood gases, oxygen therapy, pulmonary function testing, BiPAP, BLS, ACLS
Radiologic Technologist|Radiographer|MRI Technologist: radiography, patient positioning, radiation safety, PACS, CT scans, fluoroscopy, patient care, BLS
Sonographer|Ultrasound Technician: ultrasound, vascular ultrasound, anatomy, patient positioning, PACS, patient care, ARDMS, BLS
Surgical Technologist: aseptic technique, surgical instruments, sterilization, surgical assisting, patient positioning, operating room, infection control, BLS
Medical Laboratory Scientist|Medical Technologist|Biomedical Scientist: hematology, clinical chemistry, microbiology, blood banking, urinalysis, quality control, specimen processing, calibration
Dietitian|Nutritionist: nutrition assessment, medical nutrition therapy, nutrition counseling, meal planning, diabetes education, tube feeding, weight management, EHR
Optometrist|Optician: eye exams, refraction, contact lens fitting, tonometry, lensometry, visual field testing, patient education, customer service
Medical Coder|Medical Biller: ICD-10, CPT, HCPCS, medical billing, denial management, claims submission, medical terminology, HIPAA
Medical Receptionist|Patient Access Representative|Medical Secretary: patient scheduling, patient registration, insurance verification, EHR, HIPAA, medical terminology, copay collection, customer service
Practice Manager|Healthcare Administrator: practice management, revenue cycle management, staff scheduling, budgeting, HIPAA, quality improvement, credentialing, EHR
Epidemiologist|Public Health Analyst: epidemiology, biostatistics, disease surveillance, SAS, R, outbreak investigation, research design, scientific writing
Community Health Worker|Health Educator: health education, community outreach, care coordination, health screenings, motivational interviewing, community resources, data collection, advocacy
Social Worker: case management, psychosocial assessments, crisis intervention, advocacy, care planning, community resources, case notes, trauma-informed care
Case Manager|Caseworker: case management, needs assessment, service planning, community resources, crisis intervention, case notes, advocacy, motivational interviewing
Mental Health Counselor|Counselor|Counsellor|Psychotherapist: individual therapy, group therapy, CBT, treatment planning, crisis intervention, DSM-5, trauma-informed care, case notes
Psychologist: psychological testing, psychotherapy, CBT, diagnostic assessments, treatment planning, DSM-5, report writing, risk assessment
Substance Abuse Counselor|Addiction Counselor: addiction counseling, motivational interviewing, relapse prevention, group therapy, treatment planning, ASAM criteria, case management, harm reduction
Behavior Technician|Behavior Analyst: applied behavior analysis, autism, data collection, behavior intervention plans, discrete trial training, parent training, de-escalation, case notes
Youth Worker: youth work, safeguarding, mentoring, activity planning, de-escalation, community outreach, group facilitation, first aid
Veterinarian: veterinary medicine, diagnosis, anesthesia, spay and neuter, radiography, client education, preventive care, dental cleanings
Veterinary Technician|Veterinary Nurse|Veterinary Assistant: animal restraint, anesthesia monitoring, phlebotomy, radiography, surgical preparation, medication administration, client education, dental cleanings
`;
