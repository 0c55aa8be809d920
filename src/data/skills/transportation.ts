import type { SkillField } from '@/types/keyword.types';

export const transportation: SkillField = {
  tool: `
    electronic logging devices|ELDs|electronic logs, tachographs, Samsara, Omnitracs, telematics
    tractor-trailers, box trucks|straight trucks, flatbeds, tankers, reefers, dry vans, dump trucks
    liftgates, manual transmissions, scan tools|diagnostic equipment|diagnostic tools, OBD-II
    ALLDATA, Mitchell 1, CDK Global, Reynolds and Reynolds, Cummins Insite, ForeFlight, !Sabre
    !Amadeus, ECDIS
  `,
  method: `
    commercial driving, defensive driving, pre-trip inspections|pre-trip and post-trip inspections
    vehicle inspections, load securement, route planning|route optimization, dispatching|?dispatch
    fleet management, fleet maintenance, vehicle maintenance
    automotive repair|auto repair|vehicle repair, vehicle diagnostics|?diagnostics, engine repair
    brake repair|?brakes, transmission repair, wheel alignment, oil changes, tire rotation
    collision repair|auto body repair, auto detailing, towing, aircraft maintenance
    line maintenance, flight operations, flight planning, flight instruction, flight testing
    air traffic control, ground handling|ramp operations, crew resource management
    weight and balance, seamanship, vehicle loading, local delivery, route delivery
    multi-drop delivery, long-haul driving, passenger transport, school bus driving
    trailer coupling, tarping, DOT inspections, driver management, driver training
    electrical diagnostics, tire mounting and balancing, emissions testing|smog checks
    state inspections, trailer repair, small engine repair, paint refinishing, dent repair
    service advising, parts management, roadside assistance, aircraft inspection, sheet metal repair
    composite repair, baggage handling, aircraft marshalling, de-icing, crew scheduling
    cabin safety, track maintenance, railway signaling, cargo operations, watchkeeping
  `,
  domain: `
    DOT regulations|!DOT|DOT compliance, FMCSA, hours of service, IFTA, over-the-road|OTR
    air brakes, diesel engines|?diesel, steering and suspension
    drivetrain|powertrain, electric vehicles|EVs, repair orders, warranty claims
    FAA regulations|FAA, EASA, Part 121, Part 135, Part 145, avionics, airframes, airworthiness
    DO-178C, safety management systems, SOLAS, MARPOL, ?aerospace, ?aviation, ?automotive
    driver logs|logbooks, drivers' hours, DVIR, drop and hook, fuel systems, exhaust systems
    cooling systems, hybrid vehicles, heavy-duty trucks, service bulletins, airworthiness directives
    Part 91, Part 61, turbine engines, landing gear, ground support equipment, ISM Code
    FRA regulations
  `,
  credential: `
    CDL|commercial driver's license, Class A CDL|CDL-A|CDL Class A, Class B CDL|CDL-B|CDL Class B
    hazmat endorsement, tanker endorsement, passenger endorsement, DOT medical card|DOT physical
    clean driving record, TWIC|TWIC card, HGV licence|HGV|LGV, Driver CPC, PCV licence
    ASE certification|ASE|~ASE certified, I-CAR, MOT tester, A&P license|Airframe and Powerplant|A&P
    Airline Transport Pilot|ATPL, commercial pilot license, instrument rating, Part 107, STCW
    Merchant Mariner Credential, air brake endorsement, doubles and triples endorsement
    school bus endorsement, ADR licence, AZ license, Certified Flight Instructor|CFI
    private pilot license, type rating, Inspection Authorization, EASA Part 66, first class medical
  `,
};
