import type { SkillField } from '@/types/keyword.types';

export const mechanicalEngineering: SkillField = {
  tool: `
    CAD|computer-aided design|CAD software, 3D CAD, AutoCAD, SolidWorks, CATIA, Creo|Pro/ENGINEER
    Siemens NX|NX, Autodesk Inventor|!Inventor, Fusion 360, Solid Edge, Onshape, ANSYS, Abaqus
    Nastran, COMSOL, STAR-CCM+, OpenFOAM, LS-DYNA, HyperMesh, Simulink, LabVIEW, Mathcad, Teamcenter
    Windchill, PLM, PDM, Aspen Plus, HYSYS, IBM DOORS, SysML, ANSYS Fluent, MSC Adams, Femap
    Moldflow, CAESAR II, AutoCAD Plant 3D, AVEVA, SmartPlant, Cameo Systems Modeler, Jama Connect
    Polarion, strain gauges, data acquisition systems|DAQ
  `,
  method: `
    mechanical design, machine design, finite element analysis|FEA, computational fluid dynamics|CFD
    thermal analysis, thermal management, stress analysis, structural analysis, fatigue analysis
    vibration analysis, tolerance analysis|tolerance stack-up, failure analysis
    design for manufacturing|DFM|design for manufacturability, design for assembly|DFA
    design of experiments, design verification, ?design reviews, verification and validation|V&V
    FMEA|failure mode and effects analysis, DFMEA, PFMEA, rapid prototyping
    3D printing|additive manufacturing, ?drafting, material selection, tooling design|tool design
    fixture design, piping design, process engineering, systems engineering
    model-based systems engineering|MBSE, reliability engineering, reliability testing
    new product introduction|NPI, new product development|NPD, value engineering, ?simulation, HAZOP
    engineering change orders|ECOs, 3D printing prototyping, plastic part design, sheet metal design
    mold design, mechanism design, HVAC design, equipment sizing, pump sizing, hand calculations
    modal analysis, fault tree analysis, Weibull analysis, environmental testing, vibration testing
    tensile testing, product testing, prototype testing, design validation, trade studies
    process simulation, manufacturing engineering, industrial engineering, plant layout
    packaging engineering, sustaining engineering
  `,
  domain: `
    ?mechanical engineering, GD&T|geometric dimensioning and tolerancing, ASME Y14.5, ASME, ASTM
    ANSI, thermodynamics, heat transfer, fluid mechanics|fluid dynamics, kinematics, mechatronics
    robotics, metallurgy, composites, engineering drawings|technical drawings
    bills of materials|bill of materials|BOMs, P&IDs, pressure vessels, heat exchangers
    rotating equipment, electromechanical|electro-mechanical, aerodynamics, propulsion
    ?chemical engineering, strength of materials, statics and dynamics, acoustics, NVH, combustion
    turbomachinery, cryogenics, ?vacuum systems, actuators, mass and energy balances
    process flow diagrams|PFDs, distillation, API standards, MIL-STD, orbital mechanics
    guidance navigation and control|GNC, ?technical specifications, manufacturing processes
  `,
  credential: `
    Professional Engineer|PE|PE license|P.Eng, Engineer in Training|EIT, FE exam
    Chartered Engineer|CEng, CSWP
  `,
};
