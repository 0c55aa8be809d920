import type { SkillField } from '@/types/keyword.types';

export const finance: SkillField = {
  tool: `
    Bloomberg|Bloomberg Terminal, FactSet, Capital IQ, PitchBook, Refinitiv, Morningstar, Anaplan
    Adaptive Insights|Adaptive Planning|Workday Adaptive Planning, Hyperion, Essbase, OneStream
    Planful, Kyriba, !Aladdin, Murex, !Carta, eMoney, MoneyGuidePro, !Vena, IBM TM1
    Charles River IMS, Black Diamond, Addepar, Envestnet, Redtail, Preqin, Dealogic, kdb+
  `,
  method: `
    financial analysis, financial modeling|financial models, financial planning
    FP&A|financial planning and analysis, financial forecasting, financial management
    cash flow forecasting, cash flow management|?cash flow, cash management
    treasury management|?treasury, liquidity management, working capital management|working capital
    capital budgeting, capital allocation, capital raising
    scenario analysis|scenario planning|scenario modeling, sensitivity analysis
    profitability analysis, margin analysis, pricing analysis, valuation|business valuation
    discounted cash flow|DCF, LBO modeling|LBO|leveraged buyouts, comparable company analysis
    due diligence, investment analysis, investment management, asset management, asset allocation
    wealth management, retirement planning, equity research, investor relations
    corporate development, deal sourcing, deal structuring, hedging, ?trading, algorithmic trading
    trade settlement, fund administration, performance attribution, financial statement analysis
    business partnering, board reporting, ?restructuring, long-range planning, rolling forecasts
    zero-based budgeting, three-statement modeling, revenue analysis, expense analysis
    ratio analysis, break-even analysis, investment research, credit research, fundamental analysis
    technical analysis, portfolio construction, portfolio analysis, portfolio monitoring
    rebalancing, risk modeling, derivatives pricing, backtesting, market making, trade execution
    trade reconciliation, collateral management, asset liability management, debt financing
    post-merger integration, financial advising|financial advice, financial operations
  `,
  domain: `
    ?finance, corporate finance, strategic finance, project finance, structured finance
    mergers and acquisitions|M&A, investment banking, private equity, venture capital, hedge funds
    capital markets, financial markets, equities, fixed income, derivatives, foreign exchange|FX
    commodities, mutual funds, ETFs, ?securities, IPO, EBITDA, CapEx|capital expenditures, OpEx
    NPV|net present value, IRR, unit economics, cap tables, market risk, credit risk, liquidity risk
    operational risk, enterprise risk management|ERM, value at risk, ESG, ?financial services
    ?fintech, FINRA, MiFID II, Dodd-Frank, ?economics, quantitative finance, commercial finance
    leveraged finance, public finance, private credit, alternative investments, municipal bonds
    corporate bonds, securitization, interest rate risk, counterparty risk, corporate actions
    net asset value|!NAV, debt covenants, investment memos, term sheets, SaaS metrics, gross margin
    stochastic calculus, SEC regulations, Regulation Best Interest, GIPS, divestitures
  `,
  credential: `
    CFA|Chartered Financial Analyst, CFP|Certified Financial Planner, FRM, CAIA, ChFC
    Certified Treasury Professional|CTP, Series 7, Series 6, Series 63, Series 65, Series 66
    Series 24, Series 79, SIE|Securities Industry Essentials
  `,
};
