import type { SkillField } from '@/types/keyword.types';

export const customerSupport: SkillField = {
  tool: `
    Zendesk, Freshdesk, !Intercom, Help Scout, !Gorgias, Kustomer, Genesys, Five9, Talkdesk
    RingCentral, Aircall, IVR, live chat|chat support, knowledge bases, chatbots, auto dialers
    multi-line phone systems|multi-line phones, LivePerson, NICE inContact, Amazon Connect, Verint
    Calabrio, Medallia, Planhat, WalkMe
  `,
  method: `
    customer support, customer success, customer onboarding|client onboarding, phone support
    email support, escalation management|?escalations, ticket management, call handling
    order processing, order entry, order management, returns processing, ?renewals
    churn reduction|churn prevention|?churn, product adoption
    quarterly business reviews|QBRs|business reviews, customer advocacy
    customer education|customer training, service recovery, workforce management, call monitoring
    client services, ?issue resolution, software implementation, ticket triage
    technical troubleshooting, customer implementation, success planning|success plans
    renewal management, billing support, refund processing, call quality assurance, queue management
    omnichannel support, ?answering phones, ?customer inquiries
  `,
  domain: `
    call center|contact center, inbound calls, outbound calls, CSAT, NPS|Net Promoter Score
    first call resolution|first contact resolution, average handle time|AHT, voice of the customer
    net revenue retention|NRR, phone etiquette|telephone etiquette, customer health scores
    ?customer complaints, ?customer feedback, help center, trust and safety, customer lifecycle
  `,
};
