import type { SkillField } from '@/types/keyword.types';

export const telecommunications: SkillField = {
  tool: `
    OTDR, spectrum analyzers, network analyzers, fusion splicers, antennas, coaxial cable, Cat6
    Avaya, Asterisk PBX
  `,
  method: `
    fiber splicing|fusion splicing, cable installation, cable termination, RF design, RF engineering
    drive testing, tower climbing, site surveys, network planning, network optimization
  `,
  domain: `
    telecommunications|telecom, fiber optics|~fiber optic, 5G, LTE|4G, GSM, !SIP, DWDM, GPON, FTTH
    DOCSIS, outside plant|OSP, RF|radio frequency, satellite communications|SATCOM
    unified communications, 3GPP, low voltage, network operations center|NOC
  `,
  credential: `
    BICSI, RCDD, FCC license
  `,
};
