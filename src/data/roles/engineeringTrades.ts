export const engineeringTradesRoles = `
Mechanical Engineer|Mechanical Design Engineer: SolidWorks, CAD, GD&T, finite element analysis, design for manufacturing, prototyping, tolerance analysis, MATLAB
Electrical Engineer: circuit design, power systems, AutoCAD, schematics, MATLAB, PLCs, load calculations, troubleshooting
Electronics Engineer|Hardware Engineer: circuit design, PCB design, Altium, oscilloscopes, microcontrollers, FPGA, signal integrity, schematic capture
Controls Engineer|Automation Engineer: PLC programming, HMI, SCADA, ladder logic, VFDs, commissioning, instrumentation, Allen-Bradley
Robotics Engineer: ROS, C++, Python, motion planning, computer vision, control systems, SLAM, kinematics
Civil Engineer: Civil 3D, AutoCAD, site design, stormwater management, drainage design, permitting, cost estimating, project management
Structural Engineer: structural analysis, steel design, concrete design, foundation design, Revit, ETABS, building codes, AutoCAD
Chemical Engineer|Process Engineer: process design, process optimization, P&IDs, HAZOP, root cause analysis, Six Sigma, scale-up, process control
Manufacturing Engineer|Production Engineer: lean manufacturing, process improvement, PFMEA, fixture design, root cause analysis, work instructions, CAD, Six Sigma
Industrial Engineer: time studies, lean manufacturing, Six Sigma, value stream mapping, line balancing, capacity planning, plant layout, simulation
Quality Engineer|Quality Manager: ISO 9001, root cause analysis, CAPA, statistical process control, FMEA, quality audits, PPAP, Six Sigma
Aerospace Engineer: aerodynamics, CATIA, MATLAB, finite element analysis, computational fluid dynamics, systems engineering, composites, flight testing
Biomedical Engineer: medical devices, ISO 13485, design controls, verification and validation, SolidWorks, MATLAB, risk analysis, prototyping
Environmental Engineer: environmental compliance, wastewater treatment, remediation, permitting, stormwater management, air quality, AutoCAD, report writing
Petroleum Engineer: drilling, reservoir engineering, well completions, well testing, Petrel, simulation, oil and gas, risk assessment
Mining Engineer: mine planning, blasting, open-pit mining, underground mining, geology, ventilation, cost estimating, AutoCAD
Systems Engineer: systems engineering, requirements management, system architecture, system integration, verification and validation, MBSE, trade studies, MATLAB
Architect|Architectural Designer: Revit, AutoCAD, SketchUp, construction documents, building codes, schematic design, design development, construction administration
Landscape Architect: landscape design, planting design, site design, AutoCAD, SketchUp, construction documents, grading design, Photoshop
Urban Planner|Town Planner: urban planning, zoning, land use, GIS, public engagement, plan review, policy analysis, report writing
Drafter|CAD Technician|CAD Designer|Draughtsperson: AutoCAD, drafting, engineering drawings, Revit, SolidWorks, 3D modeling, bills of materials, as-built drawings
Land Surveyor|Surveyor: land surveying, total stations, GPS, boundary surveys, topographic surveys, construction staking, Civil 3D, laser scanning
Construction Manager|Construction Project Manager|Site Manager: construction management, subcontractor management, scheduling, budget management, change orders, RFIs, Procore, site safety
Construction Superintendent|Foreman|Site Supervisor: site management, subcontractor management, blueprint reading, scheduling, site safety, quality control, punch lists, daily logs
Estimator|Quantity Surveyor: cost estimating, quantity takeoffs, bid preparation, blueprint reading, value engineering, change orders, cost management, Excel
Construction Worker|Laborer|Construction Laborer: hand tools, power tools, site preparation, demolition, concrete, material handling, site safety, PPE
Electrician: electrical installation, electrical wiring, troubleshooting, conduit bending, blueprint reading, electrical codes, electrical panels, lockout/tagout
Plumber|Pipefitter: plumbing, pipefitting, fixture installation, drain cleaning, water heaters, soldering, plumbing codes, blueprint reading
HVAC Technician|Refrigeration Technician|Heating Engineer: HVAC, refrigeration, preventive maintenance, troubleshooting, brazing, heat pumps, EPA 608, duct installation
Carpenter|Joiner|Cabinet Maker: carpentry, framing, finish carpentry, blueprint reading, power tools, hand tools, cabinetry, door installation
Welder|Fabricator: MIG welding, TIG welding, stick welding, fabrication, blueprint reading, grinding, plasma cutting, weld inspection
Painter|Decorator: painting, surface preparation, spray painting, caulking, drywall finishing, estimating, hand tools, site safety
Roofer: roofing, waterproofing, fall protection, gutter installation, leak detection, power tools, estimating, site safety
Bricklayer|Stonemason: bricklaying, masonry, blueprint reading, site layout, concrete, scaffolding, hand tools, site safety
Heavy Equipment Operator|Plant Operator|Crane Operator: heavy equipment, excavators, bulldozers, site grading, trenching, equipment maintenance, rigging, site safety
Maintenance Technician|Maintenance Engineer|Handyman: preventive maintenance, troubleshooting, plumbing, electrical repair, HVAC, work orders, hand tools, CMMS
Millwright|Industrial Mechanic: industrial maintenance, shaft alignment, hydraulics, pneumatics, rigging, welding, conveyors, blueprint reading
Field Service Technician|Field Service Engineer: field service, troubleshooting, equipment installation, preventive maintenance, calibration, schematics, customer service, commissioning
Facilities Manager: facilities management, preventive maintenance, vendor management, budget management, HVAC, health and safety, CMMS, space planning
Solar Installer: solar installation, inverters, electrical wiring, conduit bending, roofing, fall protection, commissioning, power tools
Wind Turbine Technician: wind turbines, preventive maintenance, hydraulics, electrical troubleshooting, working at heights, lockout/tagout, SCADA, schematics
Lineman|Lineworker: overhead lines, high voltage, transformers, pole climbing, cable splicing, rigging, CDL, first aid
Machinist|CNC Operator|CNC Programmer|Toolmaker: CNC machining, G-code, lathes, milling, blueprint reading, GD&T, micrometers, machine setup
Machine Operator|Production Operator|Production Worker|Factory Worker: machine operation, quality inspection, changeovers, packaging, 5S, preventive maintenance, GMP, lockout/tagout
Assembler: mechanical assembly, hand tools, work instructions, blueprint reading, soldering, quality inspection, 5S, power tools
Quality Inspector|Quality Technician: quality inspection, calipers, micrometers, CMM, GD&T, first article inspection, blueprint reading, ISO 9001
Production Manager|Production Supervisor|Plant Manager: production planning, lean manufacturing, staff supervision, KPIs, OEE, continuous improvement, health and safety, quality control
Safety Manager|Safety Officer|EHS Specialist|Health and Safety Advisor: risk assessment, incident investigation, safety audits, safety training, OSHA, hazard analysis, ISO 45001, PPE
Automotive Technician|Mechanic|Vehicle Technician: vehicle diagnostics, engine repair, brake repair, steering and suspension, electrical diagnostics, oil changes, scan tools, wheel alignment
Diesel Mechanic|Diesel Technician: diesel engines, air brakes, hydraulics, DOT inspections, preventive maintenance, electrical diagnostics, engine repair, welding
Aircraft Mechanic|Aviation Technician: aircraft maintenance, aircraft inspection, A&P license, FAA regulations, avionics, sheet metal repair, hydraulics, troubleshooting
`;
