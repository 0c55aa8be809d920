import type { SkillField } from '@/types/keyword.types';

export const sales: SkillField = {
  tool: `
    Salesforce|Salesforce.com|SFDC|Salesforce CRM, Sales Cloud, Service Cloud, Zoho|Zoho CRM
    Pipedrive, Outreach.io, Salesloft, !Gong, Clari, ZoomInfo, Apollo.io
    LinkedIn Sales Navigator|Sales Navigator, Highspot, PandaDoc, CPQ, Veeva, Gainsight, ChurnZero
    Totango, Chorus.ai, LeadIQ, Lusha, Cognism, Seamless.AI, Xactly, CaptivateIQ, VinSolutions
    DealerSocket
  `,
  method: `
    ?sales, B2B sales, B2C sales, SaaS sales, software sales, enterprise sales, inside sales
    outside sales, field sales, channel sales, direct sales, technical sales, medical device sales
    pharmaceutical sales, advertising sales, automotive sales, door-to-door sales|door-to-door
    telesales|telemarketing, outbound sales, inbound sales, full-cycle sales|full sales cycle
    consultative selling|consultative sales, solution selling|solution sales
    value selling|value-based selling, social selling, upselling|~upsell, cross-selling|~cross-sell
    suggestive selling, prospecting, outbound prospecting, cold calling|cold calls
    cold emailing|cold outreach, lead qualification|qualifying leads, appointment setting
    discovery calls, product demonstrations|product demos|?demos, sales presentations
    objection handling|overcoming objections|handling objections
    closing deals|deal closing|closing sales, pipeline management|sales pipeline
    pipeline generation, sales forecasting, territory management, territory planning
    account management, key account management, account planning
    new business development|new business, sales strategy, sales management, sales operations
    revenue operations|RevOps, sales enablement, sales training, sales development
    sales engineering, pre-sales, proposal writing|proposal development, bid management, ?quoting
    partner management, channel management, strategic partnerships, canvassing
    MEDDIC|MEDDPICC|MEDDICC, BANT, SPIN Selling, Challenger Sale, !Sandler
    proofs of concept|proof of concept|POCs, strategic selling, relationship selling, complex sales
    transactional sales, in-home sales, wholesale sales, industrial sales, commercial sales
    export sales, territory sales, sales planning, sales reporting, sales analysis|sales analytics
    sales coaching, sales support, sales administration, pipeline development|pipeline building
    opportunity management, lead management, account development, account expansion, account mapping
    strategic account management, territory development, price negotiation, deal negotiation
    distributor management, outbound calling, warm calling, commission planning|sales compensation
  `,
  domain: `
    ?sales cycle, ?sales targets|?sales goals, quota attainment|?sales quotas|?quota
    RFPs|requests for proposal|request for proposal, RFQs, annual recurring revenue|ARR, MRR
    channel partners, mid-market, SMB, ?pricing, ?product knowledge, ?sales process
    sales methodology, sales funnel, deal desk, quote-to-cash, value-added resellers|!VARs
    system integrators, Miller Heiman, Command of the Message, annual contract value|ACV
    ?C-suite|?C-level
  `,
  credential: `
    Salesforce Administrator|Salesforce Certified Administrator
  `,
};
