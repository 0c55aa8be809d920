export const businessRoles = `
Project Manager|Delivery Manager: project management, project planning, risk management, budget management, stakeholder management, Agile, scope management, status reporting
Project Coordinator: project coordination, scheduling, status reporting, Excel, meeting coordination, document management, budget tracking, Microsoft Project
Program Manager: program management, stakeholder management, risk management, budget management, strategic planning, change management, resource planning, KPIs
Business Analyst: requirements gathering, process mapping, user stories, SQL, Excel, stakeholder management, user acceptance testing, gap analysis
Management Consultant|Strategy Consultant|Business Consultant: business strategy, data analysis, financial modeling, market research, PowerPoint, Excel, stakeholder management, change management
Operations Manager|Director of Operations|Head of Operations: operations management, process improvement, budget management, KPIs, people management, vendor management, scheduling, SOPs
Operations Analyst: data analysis, Excel, SQL, process improvement, KPIs, dashboards, forecasting, process mapping
General Manager: P&L management, operations management, people management, budgeting, strategic planning, customer service, hiring, KPIs
Chief Executive Officer|CEO|Managing Director|Founder: strategic planning, P&L management, business development, fundraising, people management, board relations, budgeting, negotiation
Chief Operating Officer|COO: operations management, strategic planning, P&L management, process improvement, change management, KPIs, budgeting, people management
Chief of Staff: strategic planning, OKRs, program management, executive communications, stakeholder management, board reporting, data analysis, business operations
Change Manager: change management, stakeholder engagement, impact analysis, training delivery, communications strategy, Prosci, project management, facilitation
Administrative Assistant|Admin Assistant|Secretary|Office Assistant|Office Administrator: Microsoft Office, calendar management, data entry, filing, correspondence, travel arrangements, customer service, scheduling
Executive Assistant|Personal Assistant: calendar management, travel arrangements, expense reports, meeting coordination, minute taking, inbox management, Microsoft Office, event planning
Office Manager: office management, vendor management, budgeting, Microsoft Office, scheduling, onboarding, invoicing, facilities management
Receptionist: front desk, customer service, appointment scheduling, multi-line phone systems, data entry, Microsoft Office, visitor management, filing
Data Entry Clerk|Office Clerk: data entry, typing, Excel, data verification, filing, record keeping, scanning, 10-key
Document Controller: document control, document management, SharePoint, records management, version control, Excel, data entry, ISO 9001
Virtual Assistant: calendar management, inbox management, Google Workspace, data entry, travel arrangements, social media, invoicing, research
HR Manager|Human Resources Manager|HR Director|Head of People: employee relations, employment law, performance management, recruiting, HRIS, HR policies, benefits administration, onboarding
HR Generalist|Human Resources Generalist|HR Advisor|HR Officer|HR Specialist: employee relations, onboarding, HRIS, benefits administration, recruiting, HR compliance, payroll, performance management
HR Assistant|HR Coordinator|Human Resources Assistant|Human Resources Coordinator: HR administration, onboarding, HRIS, personnel files, interview scheduling, data entry, Excel, payroll
HR Business Partner|People Partner: employee relations, workforce planning, performance management, change management, coaching, talent management, employment law, employee engagement
Recruiter|Talent Acquisition|Recruitment Consultant: full-cycle recruiting, candidate sourcing, interviewing, applicant tracking systems, LinkedIn Recruiter, Boolean search, offer negotiation, employer branding
Compensation Analyst|Benefits Specialist: compensation analysis, salary benchmarking, job evaluation, benefits administration, Excel, HRIS, pay equity, data analysis
Training Specialist|Corporate Trainer|Learning and Development Manager: training delivery, instructional design, training needs analysis, learning management systems, facilitation, e-learning, coaching, onboarding
Sales Representative|Sales Executive|Sales Consultant|Salesperson|Sales Rep: prospecting, CRM, negotiation, cold calling, lead generation, closing deals, account management, product demonstrations
Account Executive: Salesforce, prospecting, pipeline management, negotiation, closing deals, product demonstrations, sales forecasting, B2B sales
Sales Development Representative|Business Development Representative|SDR|BDR: prospecting, cold calling, cold emailing, lead qualification, Salesforce, appointment setting, objection handling, LinkedIn Sales Navigator
Account Manager: account management, upselling, renewals, CRM, negotiation, customer retention, account planning, quarterly business reviews
Sales Manager|Sales Director|Head of Sales: sales strategy, sales forecasting, pipeline management, coaching, CRM, negotiation, territory planning, hiring
Business Development Manager|Business Developer|Partnerships Manager: business development, lead generation, strategic partnerships, negotiation, market research, CRM, proposal writing, pipeline management
Sales Engineer|Solutions Engineer|Solutions Consultant: pre-sales, product demonstrations, proofs of concept, RFPs, APIs, discovery calls, solution architecture, SaaS
Sales Operations Analyst|Revenue Operations Manager: Salesforce, sales forecasting, Excel, dashboards, territory planning, data analysis, process improvement, CPQ
Medical Sales Representative|Pharmaceutical Sales Representative: territory management, consultative selling, CRM, product demonstrations, account management, medical terminology, prospecting, sales presentations
Customer Success Manager: customer onboarding, customer retention, renewals, upselling, quarterly business reviews, product adoption, CRM, NPS
Customer Service Representative|Customer Service Advisor|Customer Support Specialist|Call Center Agent|Customer Service Agent: customer service, CRM, complaint resolution, de-escalation, data entry, live chat, order processing, troubleshooting
Customer Service Manager|Call Center Manager: customer service, coaching, KPIs, CSAT, workforce management, escalation management, quality assurance, CRM
Marketing Manager|Marketing Director|Head of Marketing|Chief Marketing Officer: marketing strategy, campaign management, digital marketing, budget management, SEO, email marketing, Google Analytics, market research
Marketing Coordinator|Marketing Assistant|Marketing Specialist|Marketing Executive: social media, content creation, email marketing, copywriting, event coordination, Google Analytics, Canva, CRM
Digital Marketing Manager|Digital Marketing Specialist|Digital Marketer: SEO, PPC, Google Ads, Google Analytics, email marketing, paid social, A/B testing, content marketing
SEO Specialist|SEO Manager: SEO, keyword research, link building, technical SEO, Google Search Console, Google Analytics, Semrush, content strategy
PPC Specialist|Paid Media Manager|Performance Marketing Manager: Google Ads, Meta Ads, paid search, paid social, ROAS, A/B testing, Google Analytics, budget management
Social Media Manager|Community Manager|Social Media Specialist: social media strategy, content creation, community management, copywriting, Instagram, TikTok, paid social, Canva
Content Marketing Manager|Content Strategist|Content Manager: content strategy, SEO, copywriting, editing, editorial calendars, CMS, Google Analytics, email marketing
Email Marketing Specialist|CRM Manager: email marketing, marketing automation, segmentation, A/B testing, HTML, copywriting, email deliverability, lifecycle marketing
Product Marketing Manager: go-to-market strategy, positioning, messaging, product launches, competitive analysis, sales enablement, market research, buyer personas
Growth Marketing Manager|Demand Generation Manager: demand generation, A/B testing, paid media, conversion rate optimization, marketing automation, attribution, HubSpot, funnel analysis
Brand Manager: brand strategy, consumer insights, positioning, campaign management, agency management, budget management, product launches, market research
Market Research Analyst|Marketing Analyst: market research, survey design, data analysis, Excel, SPSS, segmentation, focus groups, competitive analysis
Public Relations Manager|PR Manager|Communications Manager|Communications Specialist|Communications Officer: media relations, press releases, communications strategy, crisis communications, internal communications, social media, copywriting, media monitoring
E-commerce Manager: e-commerce, Shopify, conversion rate optimization, Google Analytics, SEO, merchandising, email marketing, inventory management
Event Manager|Event Planner|Event Coordinator: event planning, vendor management, budget management, contract negotiation, logistics, project management, catering, sponsorships
Fundraiser|Development Officer|Director of Development|Fundraising Manager: fundraising, donor relations, major gifts, grant writing, prospect research, event planning, CRM, annual giving
Grant Writer: grant writing, prospect research, grant reporting, budgeting, editing, logic models, program evaluation, foundation relations
Program Coordinator: program coordination, scheduling, community outreach, event planning, budget tracking, data collection, volunteer management, report writing
Volunteer Coordinator: volunteer management, volunteer recruitment, scheduling, training, community outreach, event planning, record keeping, safeguarding
Executive Director: strategic planning, fundraising, board relations, budget management, nonprofit management, program development, people management, advocacy
`;
