import type { SkillField } from '@/types/keyword.types';

export const construction: SkillField = {
  tool: `
    Procore, Primavera P6|Primavera|P6, Bluebeam|Bluebeam Revu, PlanGrid, Buildertrend, PlanSwift
    On-Screen Takeoff, HCSS, RSMeans, Autodesk Construction Cloud, hand tools, power tools
    heavy equipment|heavy machinery, excavators, backhoes, bulldozers, skid steers
    front-end loaders|wheel loaders, cranes, aerial lifts|boom lifts, scissor lifts, telehandlers
    jackhammers, laser levels, tape measures, ?scaffolding, CMiC, Viewpoint Vista, Sage Estimating
    Fieldwire, e-Builder, Asta Powerproject, CostX, motor graders, compactors, trenchers
    concrete saws, nail guns, table saws, circular saws, paint sprayers, pressure washers
  `,
  method: `
    construction management, site management|site supervision
    subcontractor management|subcontractor coordination|managing subcontractors
    cost estimating|cost estimation|?estimating, quantity takeoffs|takeoffs, quantity surveying
    cost management, ?bidding, tendering, preconstruction, project closeout|closeout
    construction scheduling, site inspections, blueprint reading|blueprints|reading blueprints
    carpentry, finish carpentry, rough carpentry, ?framing, drywall, plastering, ?painting, roofing
    siding, flooring, tiling|tile setting, masonry, bricklaying, concrete finishing, ?concrete
    formwork, rebar, paving, asphalt, excavation, trenching, demolition, ?insulation, waterproofing
    glazing, cabinetry|cabinet making, joinery, woodworking, millwork, remodeling, ?renovations
    rigging, steel erection, traffic control, design-build
    water damage restoration|water mitigation, mold remediation, asbestos abatement, bid preparation
    bid leveling, subcontractor buyout, constructability reviews, clash detection, CPM scheduling
    look-ahead schedules, cost reporting, site preparation, site layout|setting out
    earthwork|earthmoving, site grading, pipe laying, underground utilities, utility locating
    directional drilling, pile driving|piling, shoring, concrete pouring, stucco
    drywall finishing|taping and mudding, trim work, door installation, window installation
    cabinet installation, ?fencing, deck building, gutter installation, caulking
    surface preparation, spray painting, ?flagging, snagging, groundworks, general labor
    home inspection
  `,
  domain: `
    ?construction, commercial construction, residential construction, heavy civil
    ground-up construction, tenant improvements, change orders, RFIs|requests for information
    submittals, shop drawings, as-built drawings|as-builts, punch lists, pay applications
    lien waivers, prevailing wage, AIA contracts, JCT, NEC contracts|NEC4, CDM regulations
    method statements|!RAMS, temporary works, site safety|jobsite safety, industrial construction
    capital projects, fit-out, building materials, construction methods, contract documents
    ?daily logs|?daily reports, schedule of values, bills of quantities, final accounts, FIDIC
    Davis-Bacon, EPC projects, modular construction, ?permits
  `,
  credential: `
    CSCS card|CSCS, SMSTS, SSSTS, CPCS, NCCER, NCCCO, general contractor license
    Certified Construction Manager, MRICS|RICS, MCIOB, White Card, IICRC, IPAF, PASMA
  `,
};
