import type { SkillField } from '@/types/keyword.types';

export const medicine: SkillField = {
  tool: `
    MRI|magnetic resonance imaging, CT scans|computed tomography, X-rays|x-ray imaging
    ultrasound|sonography, fluoroscopy, mammography, echocardiography, !PACS, DICOM, C-arm, EEG, EMG
    CPAP, BiPAP, autoclaves, surgical instruments, hearing aids, slit lamps, linear accelerators
    PET/CT, DEXA, Holter monitors, optical coherence tomography, phoropters, anesthesia machines
    da Vinci robot, WebPT, Dragon Medical, hematology analyzers, laboratory information systems|LIS
  `,
  method: `
    phlebotomy|venipuncture|blood draws|drawing blood, specimen processing, point-of-care testing
    urinalysis, rooming patients, medical histories, differential diagnosis
    diagnostic imaging|medical imaging, radiography, patient positioning, radiation therapy
    respiratory therapy, pulmonary function testing|spirometry, arterial blood gases|ABGs
    polysomnography, endoscopy, colonoscopy, biopsies, laparoscopy, anesthesia, sterilization
    sterile processing, surgical assisting, medical scribing, eye exams, contact lens fitting
    audiometry, pre-hospital care, advanced life support, physical therapy|physiotherapy
    occupational therapy, speech therapy|speech-language pathology, manual therapy
    therapeutic exercise, gait training, neuromuscular re-education, dry needling, aquatic therapy
    hand therapy, sensory integration, functional assessments, cardiac rehabilitation
    ?rehabilitation, medical nutrition therapy, nutrition counseling, nutrition assessment
    acupuncture, chiropractic care, capillary collection|fingersticks, specimen handling
    specimen labeling, blood banking, blood typing, drug screen collection, diagnostic testing
    lab interpretation, EKG interpretation, contrast administration, dosimetry, vascular ultrasound
    nerve conduction studies, lumbar punctures, joint injections, casting and splinting
    minor procedures, robotic surgery, instrument decontamination|decontamination, refraction
    tonometry, visual field testing, lensometry, vestibular rehabilitation
    neurological rehabilitation, pulmonary rehabilitation, pelvic floor therapy, joint mobilization
    soft tissue mobilization, electrical stimulation, balance training, home exercise programs
    functional capacity evaluations, swallowing evaluations, feeding therapy
    cognitive rehabilitation, lymphedema therapy, recreational therapy, music therapy
    parenteral nutrition|TPN, prescription refills, exam room preparation
  `,
  domain: `
    medical terminology, anatomy, physiology, pathophysiology, pharmacology, internal medicine
    family medicine, sports medicine, general surgery, dermatology, endocrinology, gastroenterology
    nephrology, pulmonology, rheumatology, urology, ophthalmology, optometry, audiology, psychiatry
    radiology, pathology, hematology, infectious disease, nuclear medicine, radiation safety
    musculoskeletal, kinesiology, biomechanics, dysphagia, aphasia
    augmentative and alternative communication|AAC, orthotics, prosthetics, assistive technology
    durable medical equipment|DME, ?nutrition, dietetics, emergency medical services|EMS
    bloodborne pathogens, universal precautions|standard precautions, hospital medicine
    preventive medicine, occupational medicine, sleep medicine, addiction medicine, pain medicine
    plastic surgery, neurosurgery, vascular surgery, cardiothoracic surgery, otolaryngology|ENT
    podiatry, allergy and immunology, electrophysiology, fertility care|IVF, cytology
    clinical chemistry, coagulation, serology, molecular diagnostics, traumatic brain injury
    spinal cord injury, fine motor skills, adaptive equipment, therapeutic diets, !ALARA, SOAP notes
    clinical guidelines, evidence-based medicine
  `,
  credential: `
    board certification|~board certified, medical license, DEA registration|DEA license|DEA
    Certified Medical Assistant|CMA, Registered Medical Assistant|RMA, CCMA, PA-C, NCCPA
    EMT|Emergency Medical Technician, paramedic certification, NREMT, ARRT, ARDMS|RDMS
    Registered Respiratory Therapist|RRT, Certified Surgical Technologist, CRCST, ASCP
    Doctor of Physical Therapy|DPT, OTR/L, NBCOT, CCC-SLP, Registered Dietitian|RDN
    GMC registration, HCPC registration|HCPC, USMLE
    Certified Phlebotomy Technician|phlebotomy certification, Medical Laboratory Scientist
    Medical Laboratory Technician|MLT, NBRC, COTA, Physical Therapist Assistant|PTA
    Certified Hand Therapist, Certified Athletic Trainer, Certified Ophthalmic Assistant, PHTLS
    EVOC, AEMT
  `,
};
