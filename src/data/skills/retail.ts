import type { SkillField } from '@/types/keyword.types';

export const retail: SkillField = {
  tool: `
    POS systems|POS|point of sale|point-of-sale systems, cash registers|!tills, !Lightspeed
    planograms, self-checkout
  `,
  method: `
    retail sales, retail management, store management, store operations|retail operations
    visual merchandising, merchandising, merchandise planning, assortment planning, retail buying
    clienteling, personal shopping, ?styling, cashiering, ?stocking|restocking|stocking shelves
    loss prevention|asset protection, shrink control|shrinkage|?shrink, returns and exchanges
    opening and closing procedures, cash reconciliation, bank deposits, markdowns
    product displays|window displays, floor sets, labor management|labor scheduling
    multi-unit management, product sampling, curbside pickup|click and collect
    butchery|meat cutting, floral design, ?selling, add-on selling, customer outreach
    ?product recommendations, transaction processing|processing transactions, register operation
    price changes, price tagging, product facing, shipment processing, stockroom management
    backroom operations, store recovery, planogram resets, store openings, store audits
    district management, category planning, range planning, ?allocation, promotional planning
    age verification, gift wrapping, deli operations, produce handling, ship from store, BOPIS
  `,
  domain: `
    ?retail, luxury retail, specialty retail, ?grocery, ?wholesale, open-to-buy, sell-through
    units per transaction|UPT, average transaction value, ?sales floor, ?brand standards
    private label, franchising, store standards, store KPIs, conversion rate
    comp sales|same-store sales, fitting rooms, end caps, credit card applications, fashion retail
    big-box retail, convenience stores, Challenge 25, ?apparel, ?cosmetics, ?jewelry
  `,
};
