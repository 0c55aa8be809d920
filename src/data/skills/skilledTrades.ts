import type { SkillField } from '@/types/keyword.types';

export const skilledTrades: SkillField = {
  tool: `
    HVAC|HVAC systems|HVAC/R, boilers, chillers, furnaces, heat pumps
    air handlers|air handling units, rooftop units, cooling towers, water heaters, compressors
    ?pumps, ?motors, ?valves, gearboxes, bearings, conveyors|conveyor systems, ?generators
    ?transformers, switchgear, circuit breakers, electrical panels|panelboards, control panels
    motor controls, fire alarm systems|fire alarms, fire sprinkler systems|sprinkler systems
    building automation systems|building management systems|!BAS|BMS
    CMMS|computerized maintenance management system, Maximo, ServiceTitan, meggers, ?test equipment
    cutting torches|oxy-fuel cutting, grinders, mini-splits|ductless systems, VRF systems, VAV boxes
    walk-in coolers, ice machines, ?thermostats, condensers, evaporators, sump pumps
    garbage disposals, motor control centers, motor starters, relays, transfer switches, EV chargers
    ?elevators, access control systems, Tridium Niagara|Niagara N4, Metasys, manifold gauges
    torque wrenches, thermal imaging cameras, pipe threaders
  `,
  method: `
    electrical installation, electrical wiring|wiring, electrical troubleshooting
    electrical maintenance, electrical repair, electrical testing, conduit bending
    conduit installation|conduit, wire pulling|pulling wire, fault finding, plumbing
    pipefitting|pipe fitting, drain cleaning, backflow testing|backflow prevention, gas fitting
    leak detection, brazing, refrigerant recovery, duct installation|ductwork, air balancing
    welding, MIG welding|MIG|GMAW, TIG welding|TIG|GTAW, stick welding|SMAW|arc welding
    flux-cored welding|FCAW|flux core, pipe welding, spot welding, plasma cutting
    fabrication|metal fabrication, sheet metal|sheet metal fabrication
    preventive maintenance|preventative maintenance|planned maintenance, predictive maintenance
    corrective maintenance|reactive maintenance, equipment maintenance, equipment repair
    industrial maintenance, building maintenance, facilities maintenance, mechanical troubleshooting
    mechanical repair, appliance repair, shaft alignment|laser alignment, lubrication, locksmithing
    field service, ?installation, ?maintenance, ?repairs, PAT testing, HVAC installation
    HVAC repair|HVAC maintenance, refrigerant charging, boiler operation, fixture installation
    pipe installation, sewer repair, hydro jetting, rough-in, cable pulling, cable splicing
    panel upgrades, lighting installation, cable tray installation, inspection and testing
    pressure testing, equipment installation, equipment troubleshooting, machine repair
    motor repair, pump repair, millwright work, structural welding, aluminum welding
    orbital welding, submerged arc welding, weld inspection, fit-up, torch cutting, arc gouging
    condition monitoring, service calls, spare parts management, pole climbing, meter reading
    pool maintenance
  `,
  domain: `
    National Electrical Code|NEC, NFPA 70E, NFPA, BS 7671|18th Edition, ?electrical codes
    plumbing codes, electrical systems, mechanical systems, schematics|electrical schematics
    wiring diagrams|electrical drawings|electrical diagrams, three-phase power|three-phase|3-phase
    high voltage, medium voltage, hydraulics|hydraulic systems|~?hydraulic
    pneumatics|pneumatic systems|~?pneumatic, refrigeration, air conditioning, ?ventilation
    hydronics, work orders, weld symbols, AWS D1.1, ?electrical, ?lighting, commercial electrical
    residential electrical, industrial electrical, commercial refrigeration, heating systems
    steam systems, chilled water systems, gas lines|gas piping, PEX, medical gas, AC/DC circuits
    overhead lines, Canadian Electrical Code, Uniform Plumbing Code, NFPA 72, NFPA 25, Manual J
    stainless steel, carbon steel, isometric drawings, ASME Section IX
  `,
  credential: `
    journeyman license|journeyman|journeyman electrician license|journeyman electrician|journeyman certification|journeyman card
    master electrician, master plumber, electrical license, plumbing license
    EPA 608|EPA certification|EPA Universal|EPA Section 608, NATE certification|!NATE, NICET
    Certified Welding Inspector|CWI, welding certification, Red Seal, Gas Safe, F-Gas, City & Guilds
    NVQ, ECS card, boiler license, ?apprenticeship, HVAC license|HVAC certification
    CFC certification, backflow certification, stationary engineer license
    2391 Inspection and Testing, AM2, JIB card, CompEx, 309A license
  `,
};
