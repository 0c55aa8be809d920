import type { SkillField } from '@/types/keyword.types';

export const safetyEnvironment: SkillField = {
  tool: `
    PPE|personal protective equipment, respirators, gas detectors, Enablon, Intelex, PVsyst
    HelioScope, solar panels, inverters, wind turbines, gas turbines, steam turbines, !Petrel
  `,
  method: `
    lockout/tagout|LOTO|~lock out tag out, fall protection, confined space entry|confined spaces
    working at heights, manual handling, hazard analysis|hazard identification
    job safety analysis|JSA|job hazard analysis, safety audits, safety inspections, safety training
    safety management, incident investigation|accident investigation, toolbox talks, permit to work
    process safety management|process safety, industrial hygiene, waste management
    hazardous waste management|hazardous waste, spill response, environmental compliance
    environmental impact assessment, environmental site assessments|Phase I ESA, ?remediation
    groundwater sampling, soil sampling, wetland delineation, habitat restoration
    life cycle assessment, carbon accounting|GHG accounting, sustainability reporting|ESG reporting
    energy audits, energy management, solar installation, water treatment
    wastewater treatment|wastewater, ?drilling, well completions, reservoir engineering
    mine planning, blasting, geological mapping, cathodic protection, behavior-based safety
    emergency planning, exposure monitoring, air monitoring, noise monitoring
    respirator fit testing, hearing conservation, respiratory protection, machine guarding
    management of change, process hazard analysis|PHA, near-miss reporting, environmental permitting
    air permitting, water sampling, ecological surveys, climate risk assessment, solar design
    plant operations, outage management, load forecasting, energy trading, pipeline integrity
    well testing, hydraulic fracturing, wireline, core logging, mineral processing
    underground mining, open-pit mining, ?recycling
  `,
  domain: `
    OSHA|OSHA regulations|OSHA standards, EHS|HSE|environmental health and safety
    occupational safety|occupational health and safety|occupational safety and health, ergonomics
    hazardous materials|hazmat, safety data sheets|SDS|MSDS, hazard communication|HazCom, WHMIS
    COSHH, RIDDOR, fire safety, ISO 14001, ISO 45001, EPA regulations|EPA, NEPA, CEQA, RCRA, CERCLA
    NPDES, Clean Air Act, Clean Water Act, air quality, water quality, GHG Protocol, CSRD
    decarbonization, renewable energy, solar PV|photovoltaics, wind energy
    energy storage|battery storage|BESS, energy efficiency, power generation, substations
    transmission and distribution, grid interconnection, NERC, FERC, energy markets
    power purchase agreements|PPAs, oil and gas, LNG, geology, hydrogeology, geophysics, ecology
    ?environmental science, OSHA 300 log, Cal/OSHA, hot work, electrical safety, chemical safety
    ?safety culture, SWPPP, SPCC, Title V, PFAS, Endangered Species Act, ?biodiversity
    circular economy, net zero, Scope 3 emissions, science-based targets|SBTi, TCFD, GRI standards
    SASB, carbon capture, ?hydrogen, microgrids, smart grid, distributed energy resources
    demand response, offshore wind, hydropower, nuclear power, natural gas, refining operations
    petrochemicals, ISO 50001
  `,
  credential: `
    OSHA 10, OSHA 30, HAZWOPER, NEBOSH, IOSH, Certified Safety Professional|CSP
    Certified Industrial Hygienist|CIH, CHST, MSHA, NABCEP, GWO, Certified Energy Manager
    Professional Geologist, H2S Alive
  `,
};
