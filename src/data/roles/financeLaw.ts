export const financeLawRoles = `
Accountant|Staff Accountant: general ledger, account reconciliation, journal entries, month-end close, financial reporting, GAAP, Excel, accruals
Management Accountant|Cost Accountant: management accounting, budgeting, forecasting, variance analysis, month-end close, cost analysis, Excel, accruals
Tax Accountant|Tax Manager|Tax Preparer|Tax Advisor: tax preparation, tax compliance, tax planning, tax research, tax returns, corporate tax, Excel, CPA
Bookkeeper: bookkeeping, QuickBooks, accounts payable, accounts receivable, bank reconciliation, payroll, invoicing, Excel
Accounts Payable Specialist|Accounts Payable Clerk: accounts payable, invoice processing, three-way matching, vendor reconciliation, payment runs, Excel, ERP, data entry
Accounts Receivable Specialist|Accounts Receivable Clerk|Credit Controller: accounts receivable, collections, invoicing, cash application, aging reports, account reconciliation, Excel, ERP
Accounting Clerk|Accounts Assistant|Finance Assistant: accounts payable, accounts receivable, bank reconciliation, data entry, invoicing, journal entries, Excel, petty cash
Payroll Specialist|Payroll Administrator|Payroll Manager: payroll, payroll taxes, ADP, timekeeping, garnishments, payroll reconciliation, Excel, HRIS
Auditor|Audit Associate|Audit Manager: audit planning, internal controls, risk assessment, GAAP, financial statements, substantive testing, workpapers, Excel
Internal Auditor: internal audit, SOX, internal controls, risk assessment, controls testing, COSO, report writing, data analysis
Financial Controller|Controller|Accounting Manager: financial reporting, month-end close, GAAP, internal controls, budgeting, consolidations, audit support, ERP
Chief Financial Officer|CFO|Finance Director: FP&A, financial reporting, cash flow management, capital raising, board reporting, risk management, M&A, strategic planning
Finance Manager: budgeting, forecasting, financial reporting, variance analysis, financial modeling, cash flow management, business partnering, Excel
Financial Analyst|Finance Analyst|FP&A Analyst: financial modeling, forecasting, budgeting, variance analysis, Excel, financial reporting, SQL, Power BI
Investment Analyst|Equity Research Analyst: financial modeling, valuation, DCF, equity research, Bloomberg, due diligence, financial statement analysis, Excel
Investment Banker|Investment Banking Analyst|Private Equity Associate: financial modeling, M&A, DCF, LBO modeling, due diligence, valuation, PowerPoint, capital markets
Portfolio Manager: portfolio management, asset allocation, risk management, investment analysis, equities, fixed income, Bloomberg, CFA
Financial Advisor|Financial Adviser|Financial Planner|Wealth Manager: financial planning, retirement planning, wealth management, asset allocation, estate planning, prospecting, CRM, tax planning
Quantitative Analyst|Quantitative Researcher: Python, statistics, derivatives pricing, time series analysis, backtesting, risk modeling, C++, SQL
Trader: trading, trade execution, risk management, derivatives, hedging, Bloomberg, market analysis, Excel
Treasury Analyst|Treasurer: cash management, cash flow forecasting, liquidity management, foreign exchange, hedging, bank reconciliation, wire transfers, Excel
Risk Analyst|Risk Manager: risk assessment, operational risk, credit risk, risk reporting, internal controls, regulatory compliance, data analysis, Excel
Credit Analyst: credit analysis, financial statement analysis, credit risk, underwriting, ratio analysis, financial modeling, commercial lending, Excel
Compliance Officer|Compliance Analyst|Compliance Manager: regulatory compliance, risk assessment, compliance monitoring, policy development, AML, investigations, compliance training, auditing
AML Analyst|KYC Analyst|Fraud Analyst: AML, KYC, transaction monitoring, sanctions screening, suspicious activity reports, enhanced due diligence, fraud detection, Excel
Bank Teller|Teller: cash handling, customer service, cash balancing, check processing, cross-selling, fraud prevention, account opening, data entry
Personal Banker|Relationship Banker: account opening, consumer lending, cross-selling, customer service, KYC, retail banking, cash handling, relationship management
Loan Officer|Mortgage Advisor|Loan Processor: loan origination, loan processing, credit analysis, mortgages, income verification, underwriting, customer service, prospecting
Underwriter: underwriting, risk assessment, pricing, coverage analysis, financial analysis, negotiation, regulatory compliance, Excel
Actuary|Actuarial Analyst: actuarial modeling, loss reserving, pricing, statistics, Excel, R, SQL, VBA
Claims Adjuster|Claims Handler: claims handling, claims investigation, coverage analysis, settlement negotiation, damage assessment, subrogation, customer service, report writing
Insurance Agent|Insurance Broker: insurance sales, prospecting, quoting, policy renewals, cross-selling, property and casualty, CRM, customer service
Economist: econometrics, statistical analysis, forecasting, Stata, R, policy analysis, causal inference, report writing
Attorney|Lawyer|Solicitor: legal research, legal writing, litigation, contract drafting, negotiation, legal advice, Westlaw, case management
Corporate Counsel|Legal Counsel|General Counsel: contract negotiation, contract drafting, corporate governance, regulatory compliance, intellectual property, data privacy, employment law, M&A
Litigation Associate|Litigator|Barrister: litigation, motion practice, depositions, discovery, legal research, brief writing, trial preparation, oral argument
Patent Attorney|Patent Agent: patent prosecution, patent drafting, prior art searches, intellectual property, freedom to operate, USPTO, legal research, licensing agreements
Paralegal: legal research, legal drafting, e-filing, discovery, case management, trial preparation, docketing, Westlaw
Legal Assistant|Legal Secretary: legal documents, calendaring, e-filing, client intake, legal terminology, legal billing, transcription, Microsoft Office
Contract Manager|Contract Administrator: contract management, contract negotiation, contract review, redlining, NDAs, risk assessment, procurement, contract compliance
Data Protection Officer|Privacy Analyst: GDPR, data protection, privacy impact assessments, data subject requests, CCPA, data mapping, policy development, compliance training
Policy Analyst|Policy Advisor: policy analysis, policy research, policy briefs, legislative analysis, stakeholder engagement, data analysis, report writing, program evaluation
Real Estate Agent|Realtor|Estate Agent: real estate sales, negotiation, prospecting, comparative market analysis, MLS, open houses, CRM, property marketing
Property Manager: property management, leasing, tenant relations, rent collection, budgeting, vendor management, property inspections, Fair Housing
Leasing Consultant|Leasing Agent|Lettings Negotiator: leasing, property tours, tenant screening, lease renewals, Fair Housing, customer service, Yardi, lease agreements
Appraiser|Valuer: property valuation, market analysis, property inspections, USPAP, report writing, DCF, zoning, Excel
`;
