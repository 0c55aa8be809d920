import type { SkillField } from '@/types/keyword.types';

export const manufacturing: SkillField = {
  tool: `
    CNC|CNC machines, lathes, milling machines, press brakes, drill presses, band saws, wire EDM
    Mastercam, !CAM|computer-aided manufacturing, G-code, !Haas, Mazak, Okuma
    CMM|coordinate measuring machines, PC-DMIS, calipers, micrometers, ?gauges
    precision measuring tools|precision measuring instruments, !MES|manufacturing execution systems
    MRP|material requirements planning, QMS|quality management systems, MasterControl, TrackWise
    overhead cranes, surface grinders, punch presses, Swiss lathes, 5-axis machines
    waterjet cutters, GibbsCAM, ESPRIT CAM, Heidenhain, FARO arms, optical comparators
    height gauges, dial indicators, filling machines, packaging equipment, Plex ERP
    jigs and fixtures, hoists
  `,
  method: `
    ?manufacturing, lean manufacturing|!Lean|lean principles|lean methodologies, Six Sigma
    Lean Six Sigma, Kaizen, 5S, DMAIC, value stream mapping, Gemba walks, poka-yoke, SMED
    total productive maintenance|TPM, total quality management|TQM, just-in-time|JIT
    statistical process control|SPC, measurement system analysis, gauge R&R, 8D, 5 Whys
    CAPA|corrective and preventive actions, corrective actions, APQP, PPAP, first article inspection
    quality inspection, visual inspection, incoming inspection, in-process inspection
    dimensional inspection, quality audits, supplier audits, quality management, supplier quality
    non-destructive testing|NDT, metrology, process validation, IQ/OQ/PQ, change control
    production planning, production scheduling, production management, line balancing, time studies
    machine operation|operating machinery, machine setup, changeovers, machining, CNC machining
    CNC programming, milling, grinding, deburring, laser cutting, injection molding, extrusion
    blow molding, die casting, stamping, ?forging, heat treatment, powder coating, electroplating
    sandblasting, ?assembly, mechanical assembly, electronic assembly, surface mount technology|SMT
    ?packaging, ?labeling, food processing, food manufacturing, operational excellence
    waste reduction, manual machining, precision machining, CNC turning, tool and die making
    tool offsets, die setting, thermoforming, investment casting, anodizing, ?polishing, riveting
    ?batching, ?blending, bottling, line clearance, clean-in-place|CIP, cable assembly
    final inspection, ?rework, ultrasonic testing, magnetic particle testing, dye penetrant testing
    radiographic testing, process audits|layered process audits, process capability|Cpk
    yield improvement, scrap reduction, cycle time reduction, downtime reduction, master scheduling
    production control, plant management, manufacturing operations, A3 problem solving, Hoshin Kanri
    visual management, theory of constraints, contract manufacturing, sensory evaluation
    pasteurization
  `,
  domain: `
    ISO 9001, AS9100, IATF 16949, ISO standards, OEE|overall equipment effectiveness, control plans
    work instructions, batch records, nonconformance|non-conformances|NCRs
    assembly line|production line, traceability, Industry 4.0, SQF, BRC|BRCGS, FSMA, shop math
    feeds and speeds, ?tolerances, takt time, first pass yield, fishbone diagrams|Ishikawa
    Pareto analysis, acceptance sampling|AQL, material review board|MRB, AS9102, Nadcap, VDA 6.3
    ISO 22000, FSSC 22000, GFSI, RoHS, Toyota Production System, automotive manufacturing
    high-volume manufacturing
  `,
  credential: `
    Six Sigma Green Belt|Green Belt|Lean Six Sigma Green Belt
    Six Sigma Black Belt|Black Belt|Lean Six Sigma Black Belt, Certified Quality Engineer|CQE
    Certified Quality Auditor|CQA, ASQ, NIMS, CMRP
  `,
};
