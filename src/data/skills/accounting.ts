import type { SkillField } from '@/types/keyword.types';

export const accounting: SkillField = {
  tool: `
    QuickBooks|QuickBooks Online|QBO, Xero, !Sage|Sage 50, Sage Intacct|Intacct
    NetSuite|Oracle NetSuite, Great Plains|Dynamics GP, Business Central, MYOB, FreshBooks, !Tally
    BlackLine, FloQast, Workiva, Bill.com, Tipalti, Avalara, Zuora, Deltek, Costpoint, CCH Axcess
    Lacerte, UltraTax, ProSystem fx, CaseWare, OneSource, accounting software|accounting systems
    Sage 100, Sage 300, Drake Tax, ProSeries, TurboTax, Vertex O Series, Dext, AuditBoard, TeamMate+
    Blackbaud Financial Edge, Tyler Munis
  `,
  method: `
    ?accounting|accounting principles, bookkeeping, accounts payable|AP|A/P
    accounts receivable|AR|A/R, account reconciliation|reconciliations|reconciling accounts
    bank reconciliation, balance sheet reconciliation, journal entries
    month-end close|month-end closing|monthly close|~month-end, year-end close|year-end closing
    quarter-end close, financial close, financial reporting|financial reports, management reporting
    statutory reporting|statutory accounts, SEC reporting|SEC filings, financial accounting
    management accounting|management accounts, cost accounting, fund accounting, project accounting
    lease accounting, technical accounting, public accounting, forensic accounting
    accrual accounting, inventory accounting, grant accounting, revenue recognition, consolidations
    variance analysis, flux analysis, invoicing, invoice processing, billing, ?collections
    credit control, cash application, payment processing, three-way matching|3-way match
    payroll|payroll processing|payroll administration, job costing, standard costing
    tax preparation, tax compliance, tax planning, tax research, tax provision, transfer pricing
    internal audit, external audit, financial audits, audit planning
    audit support|audit preparation, controls testing, substantive testing, procure-to-pay|P2P
    order-to-cash, record-to-report, financial statement preparation, general accounting
    corporate accounting, revenue accounting, tax accounting
    governmental accounting|government accounting, nonprofit accounting, construction accounting
    property accounting, partnership accounting, hedge accounting, purchase accounting
    double-entry bookkeeping, full-cycle accounting, GL coding|invoice coding
    credit card reconciliation, vendor reconciliation|supplier statement reconciliation
    payment runs|check runs, cost allocation, product costing, activity-based costing
    budget analysis, inventory valuation, multi-state payroll, payroll reconciliation, tax advisory
    tax audits, operational audits, risk-based auditing, credit management
  `,
  domain: `
    general ledger|GL, trial balance, chart of accounts, financial statements, balance sheets
    income statements, cash flow statements, accruals, prepayments|prepaids, depreciation
    amortization, fixed assets, deferred revenue, intercompany|intercompany transactions
    purchase ledger, sales ledger, petty cash, GAAP|US GAAP|generally accepted accounting principles
    UK GAAP, IFRS, FRS 102, GASB, FASB, GAAS, PCAOB, ASC 606, ASC 842, ASC 740, ASC 718
    !SOX|Sarbanes-Oxley|SOX compliance, internal controls|financial controls, COSO
    tax returns|tax filings, sales tax|sales and use tax, income tax, corporate tax, payroll taxes
    property tax, international tax, indirect tax, !VAT|VAT returns, GST, PAYE, 1099s|Form 1099, W-2
    10-K, 10-Q, Form 990, workpapers, Big 4|Big Four, stock-based compensation, multi-currency
    ?taxation|?tax, aging reports|aged debtors, days sales outstanding|DSO, cost of goods sold|!COGS
    credit memos|credit notes, subledgers, garnishments, timesheets, Form 941, Form 1040, Form 1120
    Form 1065, Schedule K-1|K-1, self assessment tax returns, Making Tax Digital, HMRC
    IRS regulations, XBRL, single audit, R&D tax credits, capital gains tax, superannuation
    auto-enrolment, accounting standards, accounting policies, budget vs actuals
  `,
  credential: `
    CPA|Certified Public Accountant, Certified Management Accountant, Certified Internal Auditor
    Certified Fraud Examiner|CFE, Enrolled Agent, Chartered Accountant, ACCA, CIMA, AAT, ICAEW
    Certified Payroll Professional
  `,
};
