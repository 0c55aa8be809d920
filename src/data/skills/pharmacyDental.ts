import type { SkillField } from '@/types/keyword.types';

export const pharmacyDental: SkillField = {
  tool: `
    Dentrix, Eaglesoft, Open Dental, CEREC, iTero, Invisalign, intraoral scanners, PioneerRx, QS/1
  `,
  method: `
    ?dispensing|medication dispensing, prescription processing|filling prescriptions, ?compounding
    sterile compounding, medication therapy management|MTM, drug utilization review
    patient counseling, dosage calculations, chairside assisting, four-handed dentistry
    dental radiography|dental X-rays|radiographs, dental impressions, dental charting, prophylaxis
    scaling and root planing, coronal polishing, fluoride treatment, sealants
    oral hygiene instruction, root canals, local anesthesia, oral surgery
  `,
  domain: `
    clinical pharmacy, retail pharmacy|community pharmacy, hospital pharmacy, specialty pharmacy
    controlled substances, drug interactions, formulary management, pharmacokinetics, USP 797
    USP 800, 340B, general dentistry, restorative dentistry, cosmetic dentistry, orthodontics
    periodontics, endodontics, prosthodontics, dental implants, crowns and bridges, dentures
    nitrous oxide, dental terminology
  `,
  credential: `
    PharmD, pharmacist license, Certified Pharmacy Technician|CPhT, PTCB, GPhC registration
    Registered Dental Hygienist|RDH, Registered Dental Assistant|RDA, Certified Dental Assistant
    DANB, DDS|DMD, GDC registration
  `,
};
