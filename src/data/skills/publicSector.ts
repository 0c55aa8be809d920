import type { SkillField } from '@/types/keyword.types';

export const publicSector: SkillField = {
  tool: `
    Raiser's Edge, Blackbaud, DonorPerfect, Bloomerang, Salesforce NPSP|NPSP, EveryAction|NGP VAN
    Grants.gov, CCTV|surveillance cameras, metal detectors, two-way radios, computer-aided dispatch
    NCIC, alarm systems, firearms, SCBA
  `,
  method: `
    fundraising, grant writing|grant proposals, grant management|grants administration
    grant reporting, donor relations, donor stewardship|?stewardship, donor cultivation
    prospect research, gift processing, volunteer management|volunteer coordination
    volunteer recruitment, community engagement, community organizing, community development
    coalition building, capacity building, monitoring and evaluation|M&E, impact measurement
    nonprofit management, policy analysis, policy research, legislative analysis
    government relations|government affairs, public affairs, lobbying, economic development
    code enforcement, constituent services, government contracting|federal contracting
    capture management, law enforcement, patrolling|patrols, ?surveillance, criminal investigations
    evidence collection, crime prevention, crowd control, executive protection|close protection
    physical security, emergency response, emergency management, emergency preparedness
    firefighting|fire suppression, fire prevention, search and rescue, intelligence analysis
    counterintelligence, background investigations, inmate supervision, direct response fundraising
    peer-to-peer fundraising, corporate fundraising, event fundraising, donor acquisition
    donor retention, gift solicitation, grantmaking, foundation relations, alumni relations
    board relations, board development, membership management, public engagement|public consultation
    field organizing, voter outreach, phone banking, legislative tracking, regulatory advocacy
    rulemaking, participant recruitment, disaster response|disaster relief, alarm response
    alarm monitoring, security screening, perimeter security, threat assessment, defensive tactics
    traffic enforcement, community policing, crime analysis, crime scene investigation
    courtroom testimony, emergency dispatch, vehicle extrication, wildland firefighting
    fire inspections, all-source analysis, mission planning, collections management, ?curation
    exhibition planning
  `,
  domain: `
    major gifts, annual giving|annual fund, planned giving, capital campaigns
    corporate sponsorships|?sponsorships, individual giving, theory of change, logic models
    public policy, public administration, international development, humanitarian aid
    Federal Acquisition Regulation|!FAR, DFARS, Uniform Guidance, FOIA|Freedom of Information Act
    Section 508, use of force, chain of custody, Incident Command System, SIGINT, HUMINT, GEOINT
    criminal justice, ?public safety, ?nonprofit, ?philanthropy, donor databases, Gift Aid
    501(c)(3), USAID regulations, logframes, policy briefs, legislative process, ?appropriations
    human rights, food security, gender equality, post orders, CJIS, electronic warfare, C4ISR
    OPSEC, GSA schedules
  `,
  credential: `
    CFRE, Secret clearance, Top Secret clearance|Top Secret, TS/SCI, Public Trust clearance
    SC clearance, polygraph, guard card|security guard license|security license, SIA licence
    POST certification, Firefighter I, Firefighter II, DAWIA
  `,
};
