import type { SkillField } from '@/types/keyword.types';

export const civilEngineering: SkillField = {
  tool: `
    Revit|Autodesk Revit, Civil 3D|AutoCAD Civil 3D, MicroStation, OpenRoads, Navisworks
    BIM|building information modeling, BIM 360, SketchUp, !Rhino, !Grasshopper, ArchiCAD
    Vectorworks, Enscape, Lumion, V-Ray, ETABS, SAP2000, STAAD|STAAD.Pro, RISA, Tekla, HEC-RAS
    HEC-HMS, HydroCAD, SWMM, !Synchro, VISSIM, GIS|geographic information systems, ArcGIS|ArcGIS Pro
    QGIS, total stations, GPS, RAM Structural System, PLAXIS, GeoStudio, WaterCAD, InfoWorks
    Carlson Survey, Trimble, Leica, Dynamo for Revit, Twinmotion, Chief Architect, EnergyPlus
    IES VE, ENVI, ArcPy
  `,
  method: `
    structural design, structural engineering, geotechnical engineering|~geotechnical
    transportation engineering, traffic engineering, roadway design|highway design, bridge design
    foundation design, drainage design, site design|site planning, land development
    stormwater management|stormwater, erosion control, hydraulic modeling, land surveying|?surveying
    topographic surveys, soil testing, materials testing, architectural design, interior design
    landscape design|landscape architecture, urban planning, urban design, master planning
    space planning, schematic design, design development, construction administration
    sustainable design, energy modeling, ?permitting, spatial analysis|geospatial analysis
    remote sensing, cartography, photogrammetry, steel design, concrete design, timber design
    pavement design, grading design|grading and drainage, utility design, utility coordination
    traffic impact studies, traffic signal design, floodplain analysis, slope stability analysis
    bridge inspection, construction inspection, compaction testing, boundary surveys
    construction staking, laser scanning, specification writing, code analysis, site analysis
    historic preservation, planting design, kitchen and bath design, planning applications
    plan review
  `,
  domain: `
    ?civil engineering, construction documents|construction drawings, building codes
    International Building Code|IBC, building regulations, zoning, land use, hydrology
    water resources, reinforced concrete, structural steel, seismic design, AASHTO, Eurocodes
    ASHRAE, MEP, FF&E, BREEAM, RIBA, building envelope, public works, retaining walls
    water distribution, sanitary sewer, soil mechanics, ASCE 7, AISC, ACI 318, MUTCD, SuDS
    Passive House, WELL Building Standard, life safety codes, architectural drawings, floor plans
    site plans
  `,
  credential: `
    LEED|LEED AP, NCARB, licensed architect|registered architect, NCIDQ, AICP
    Professional Land Surveyor, GISP
  `,
};
