import type { SkillField } from '@/types/keyword.types';

export const general: SkillField = {
  tool: `
    Microsoft Office|MS Office|Microsoft Office Suite|MS Office Suite|Office Suite|MS Suite|Microsoft Suite
    Microsoft 365|Office 365|O365|M365|Microsoft Office 365, !Excel|Microsoft Excel|MS Excel
    !Word|Microsoft Word|MS Word, PowerPoint|Microsoft PowerPoint|MS PowerPoint|~Power Point
    !Outlook|Microsoft Outlook|MS Outlook, Microsoft Teams|MS Teams|!Teams
    Microsoft Access|MS Access|!Access, OneNote, OneDrive, SharePoint|Microsoft SharePoint
    Visio|Microsoft Visio|MS Visio, Microsoft Publisher
    Google Workspace|G Suite|Google Suite|Google Apps, Google Docs, Google Sheets, Google Slides
    Google Drive, Google Calendar, Gmail, Google Meet, !Slack, !Zoom, Webex, Skype, Dropbox, !Notion
    Airtable, DocuSign, Adobe Acrobat, !Keynote, LibreOffice, Calendly, Zapier, !Loom, Miro, !Mural
    Lucidchart, SurveyMonkey, Typeform, Qualtrics, spreadsheets, pivot tables, VLOOKUP, XLOOKUP
    macros, VBA|Visual Basic for Applications, ?databases, ChatGPT, Microsoft Copilot, AI tools
    CRM|customer relationship management|CRM software|CRM systems|CRM tools|CRM platforms
    ERP|enterprise resource planning|ERP systems|ERP software, Microsoft Planner, Microsoft Forms
    Google Forms, Jotform, Zoho Books, Evernote, !Coda, Grammarly, GoToMeeting, Prezi, think-cell
    Quickbase, FileMaker, Laserfiche, OpenText, Lotus Notes, Retool, n8n, Workato
  `,
  method: `
    customer service|customer care, project management, data entry, ?research, ?reporting
    ?documentation, ?scheduling, ?training, ?coaching, ?mentoring|?mentorship
    budgeting|budget preparation|budget development|budget planning|?budgets, budget management
    forecasting|?forecasts, negotiation|?negotiating, public speaking, report writing
    record keeping|recordkeeping, strategic planning, process improvement, continuous improvement
    change management, stakeholder management, stakeholder engagement, vendor management
    people management|staff management|team management|personnel management
    staff supervision|employee supervision, staff training|employee training
    staff scheduling|employee scheduling|shift scheduling, staff development|employee development
    performance management|performance reviews|performance appraisals|performance evaluations
    risk management, risk assessment, risk mitigation, risk analysis, quality assurance|QA
    quality control|QC, quality improvement, troubleshooting, root cause analysis|RCA
    ?relationship management, ?conflict resolution, de-escalation, crisis management
    program management, program development, program evaluation, policy development
    resource allocation, resource planning, resource management, cost control, cost reduction
    cost analysis, cost-benefit analysis, operations management, business operations
    business planning, business strategy, ?facilitation, workshop facilitation, ?consulting
    management consulting, proofreading, ?editing, technical writing|technical reports
    business writing, data collection, data management, ?auditing|?audits, ?inspections
    ?investigations, incident reporting, event planning, event management, event coordination
    cash handling|cash management procedures|handling cash, inventory management|managing inventory
    inventory control, complaint resolution|complaint handling|complaint management
    client management|client relationship management, client relations
    needs assessment|needs analysis, gap analysis, benchmarking, capacity planning
    contingency planning, workforce planning, succession planning, process mapping
    process optimization, process automation, workflow automation, business process improvement
    business development, contract management, contract negotiation, ?translation, ?interpreting
    P&L management|P&L|profit and loss|P&L responsibility, ?basic math|?basic mathematics
    ?presentations, ?data reporting, performance reporting, KPI reporting, KPI tracking
    performance analysis, performance monitoring, executive reporting, executive presentations
    budget tracking|budget monitoring, expense control, cost forecasting, revenue forecasting
    business forecasting, operational planning, annual planning, strategy development
    strategy execution, corporate strategy, growth strategy, organizational change
    business transformation, process design, process documentation, process reengineering
    workflow optimization, workflow management, policy writing, policy implementation
    procedure development, standard work, program design, program implementation
    program coordination, program planning, project execution, issue management
    dependency management, quality monitoring, compliance audits, compliance management
    compliance training, compliance reporting, risk reporting, partnership development
    partnership management, vendor relations, vendor coordination, vendor selection
    contractor management, ?customer relations, ?customer engagement, ?client engagement
    ?data-driven decision making, desk research, primary research, secondary research
    industry research, data gathering, data interpretation, data verification, data synthesis
    ?hiring, ?supervision, ?team building, ?delegation, ?goal setting, knowledge management
    ?quality checks, inventory tracking, supply management, asset tracking, time tracking, ?invoices
    ?contracts, ?proposals
  `,
  domain: `
    KPIs|key performance indicators, OKRs, SOPs|standard operating procedures
    SLAs|service level agreements, ?compliance, regulatory compliance, health and safety
    workplace safety, ?safety procedures|?safety protocols, ?customer experience
    ?customer satisfaction, SaaS|software as a service, B2B|business-to-business
    B2C|business-to-consumer, ?ROI|?return on investment, data protection, data privacy
    GDPR|General Data Protection Regulation, ?sustainability, ?operations, ?automation, ?governance
    ?analytics, ?metrics, ?confidentiality, ?quality standards
    ?safety regulations|?safety standards, ?regulatory requirements, balanced scorecard
    total addressable market|!TAM, business continuity management, shared services
    ?professional services, managed services, ?outsourcing|BPO, enterprise software, ?startups
    ?specifications, ?transportation, ?aerospace and defense, ?energy, ?utilities, ?mining, ?fashion
    ?luxury goods, ?consumer goods, ?entertainment, ?gaming, ?public sector, ?customs, ?tariffs
    ?surveys
  `,
  credential: `
    driver's license|driving licence|driver license, CPR|cardiopulmonary resuscitation, first aid
    AED, ?security clearance, DBS check|enhanced DBS, Working with Children Check|WWCC
  `,
};
