import type { SkillField } from '@/types/keyword.types';

export const marketing: SkillField = {
  tool: `
    Google Analytics|GA4|Google Analytics 4, Google Ads|AdWords|Google AdWords, Google Tag Manager
    Google Search Console|Search Console
    Meta Ads|Facebook Ads|Meta Ads Manager|Facebook Ads Manager, LinkedIn Ads, TikTok Ads
    Microsoft Ads|Bing Ads, Amazon Ads, The Trade Desk, DV360, HubSpot, Marketo, Pardot, Eloqua
    Salesforce Marketing Cloud|Marketing Cloud, Mailchimp, Klaviyo, !Braze, !Iterable, Customer.io
    Constant Contact, ActiveCampaign, Hootsuite, Sprout Social, !Buffer, Sprinklr, Brandwatch
    Meltwater, Cision, Muck Rack, Semrush, Ahrefs, Moz, Screaming Frog, Optimizely, VWO, Unbounce
    Adobe Analytics, AppsFlyer, 6sense, Demandbase, Cvent, Eventbrite, !Nielsen, Shopify
    Magento|Adobe Commerce, WooCommerce, BigCommerce, Amazon Seller Central|Seller Central
    Instagram, TikTok, Facebook, YouTube, LinkedIn, Twitter, Pinterest, Snapchat, Reddit
    customer data platforms|CDP, Google Business Profile, Google Merchant Center
    Campaign Manager 360, Adobe Campaign, Adobe Target, Omnisend, SendGrid, Brevo
    Meta Business Suite, CreatorIQ, Similarweb, Yoast, Clearbit, ON24, Kantar, Circana, Comscore
    Salesforce Commerce Cloud, Amazon Vendor Central, Helium 10, Salsify, demand-side platforms
  `,
  method: `
    ?marketing, digital marketing|online marketing, content marketing
    email marketing|email campaigns, social media marketing, social media management
    social media|social media platforms, product marketing, brand marketing, growth marketing
    performance marketing, lifecycle marketing, field marketing, event marketing, partner marketing
    customer marketing, channel marketing, trade marketing, shopper marketing, affiliate marketing
    influencer marketing|influencer partnerships, inbound marketing, direct marketing, direct mail
    SMS marketing, video marketing, experiential marketing, integrated marketing, B2B marketing
    account-based marketing|ABM, marketing automation, marketing strategy, marketing analytics
    marketing operations, marketing communications, ?marketing campaigns, campaign management
    campaign planning, campaign optimization, SEO|search engine optimization, technical SEO
    on-page SEO, local SEO, SEM|search engine marketing, PPC|pay-per-click, paid search, paid social
    paid media|paid advertising, display advertising, programmatic advertising|~?programmatic
    digital advertising, ?advertising, retargeting|remarketing, media planning, media buying
    ad operations, keyword research, link building, app store optimization|ASO
    conversion rate optimization|CRO|conversion optimization, demand generation|~demand gen
    lead generation|~lead gen, lead nurturing, lead scoring, customer acquisition|user acquisition
    customer retention|client retention
    segmentation|customer segmentation|audience segmentation|market segmentation, ?personalization
    ?attribution|marketing attribution|attribution modeling, marketing mix modeling, market research
    consumer insights|customer insights, competitive intelligence, copywriting, content creation
    content strategy, content development, content writing, content management, blogging|blog posts
    ?storytelling, brand strategy, brand management, ?branding
    ?positioning|product positioning|brand positioning, ?messaging
    go-to-market strategy|go-to-market|GTM|GTM strategy, public relations|PR, media relations
    analyst relations, crisis communications, corporate communications, internal communications
    communications strategy, community management, social listening, reputation management
    ?thought leadership, agency management, focus groups, survey design, campaign execution
    campaign reporting, campaign development, marketing planning|marketing plans
    social media strategy, organic social, organic search, content planning, content production
    content distribution, content syndication, content moderation, retention marketing
    CRM marketing, loyalty marketing, referral marketing, mobile marketing, retail marketing
    local marketing, developer marketing, co-marketing, guerrilla marketing
    influencer relations|influencer outreach, brand partnerships, brand development
    brand activation, creative strategy, creative testing, audience targeting, audience development
    audience research, list management, website management, website optimization
    landing page optimization, funnel optimization, media pitching, media monitoring, media training
    executive communications, employee communications, strategic communications, trade promotions
    win/loss analysis, SEO audits
  `,
  domain: `
    e-commerce|ecommerce, landing pages, press releases, newsletters, webinars, trade shows
    white papers, ?case studies, marketing collateral, loyalty programs, user-generated content|UGC
    ROAS|return on ad spend, CAC|customer acquisition cost, customer lifetime value|LTV
    click-through rate|CTR, MQLs, direct-to-consumer|DTC|D2C, consumer packaged goods|CPG, FMCG
    omnichannel, martech, adtech, ?brand awareness, ?customer journey, email deliverability, ad copy
    creative briefs, brand voice|tone of voice, buyer personas, ideal customer profile|ICP
    marketing funnel, drip campaigns|nurture campaigns, sales collateral, battlecards, press kits
    earned media, out-of-home advertising|OOH, connected TV|CTV, retail media, cost per acquisition
    cost per click, CAN-SPAM, schema markup, product listings, ?value propositions, ?podcasts
  `,
  credential: `
    Google Ads certification, CIM diploma
  `,
};
