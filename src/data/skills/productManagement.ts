import type { SkillField } from '@/types/keyword.types';

export const productManagement: SkillField = {
  tool: `
    Jira, !Confluence, Asana, Trello, Monday.com, ClickUp, Basecamp, Wrike, Smartsheet
    Microsoft Project|MS Project, Productboard, Planview, Workfront, Gantt charts
    project management software|project management tools, Roadmunk, Jira Align, Clarity PPM
  `,
  method: `
    product management, product strategy, product roadmaps|roadmapping|?roadmaps|roadmap planning
    product development, product discovery, product launches
    product lifecycle management|product lifecycle, product ownership, product operations
    product-led growth|PLG, backlog management|backlog grooming|backlog refinement|product backlog
    sprint planning, retrospectives, user stories, acceptance criteria
    requirements gathering|gathering requirements|requirements elicitation, requirements analysis
    requirements management, business analysis, business process modeling, business cases
    customer research, customer discovery, competitive analysis|competitor analysis, market analysis
    market sizing, Agile|Agile methodologies|Agile development|Agile methods, Scrum, Kanban
    !Waterfall, !SAFe|Scaled Agile Framework, project planning|project plans, project coordination
    project scheduling, project delivery, project controls, project governance, scope management
    portfolio management, earned value management|EVM, critical path method, status reporting
    release planning, feasibility studies, SWOT analysis, jobs to be done, pricing strategy
    monetization, feature prioritization, product planning, product delivery, opportunity assessment
    story mapping, sprint reviews, Agile ceremonies|Scrum ceremonies, Agile coaching, PI planning
    beta testing, technical program management, schedule management, project budgeting
    project reporting, project tracking, project documentation, benefits realization
    business process analysis, process analysis, impact analysis, stakeholder analysis
    launch planning
  `,
  domain: `
    PRDs|product requirements documents|product requirements, business requirements
    functional specifications, PMO|project management office, PMBOK, BPMN, UML, RACI, RAID logs
    risk registers, work breakdown structure|WBS, statements of work|!SOW
    minimum viable product|MVP, product-market fit, product vision, product metrics
    product specifications, project charters, project life cycle, ?use cases
    functional requirements, non-functional requirements, technical requirements, burndown charts
    Lean Startup, RICE scoring, north star metric, ?marketplaces
  `,
  credential: `
    PMP|Project Management Professional, CAPM, PgMP, PMI-ACP, PRINCE2
    Certified ScrumMaster|Certified Scrum Master, CSPO|Certified Scrum Product Owner
    Professional Scrum Master, CBAP, Prosci, APM PMQ
  `,
};
