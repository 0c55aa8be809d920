import type { SkillField } from '@/types/keyword.types';

export const realEstate: SkillField = {
  tool: `
    Yardi|Yardi Voyager, AppFolio, RealPage, Entrata, Buildium, MRI Software, OneSite, !Argus
    CoStar, MLS|Multiple Listing Service, Dotloop, Zillow
  `,
  method: `
    property management, leasing, lease administration, lease negotiation, lease renewals
    lease abstraction, tenant relations|resident relations, tenant screening, resident retention
    rent collection, evictions, property inspections, property tours|showings, open houses
    comparative market analysis, property valuation|real estate appraisal, real estate sales
    real estate development, transaction coordination, site selection, facilities management
    unit turnover|make-ready, CAM reconciliation, lettings, buyer representation
    tenant representation, listing presentations, home staging, property marketing
    move-ins and move-outs|move-in inspections, income certification|recertifications
    delinquency management, maintenance coordination, building operations, land acquisition
    property acquisitions, ?dispositions, ?entitlements, real estate underwriting, market surveys
    block management, right-of-way acquisition, move management
  `,
  domain: `
    ?real estate, commercial real estate|CRE, residential real estate, multifamily
    affordable housing, Fair Housing|Fair Housing Act|fair housing laws, LIHTC, Section 8, HUD
    HOA|homeowners associations, escrow, title insurance, rent rolls, net operating income|NOI
    REITs, USPAP, capital improvements, lease agreements|tenancy agreements, security deposits
    cap rates, pro formas, 1031 exchanges, student housing, senior housing, social housing
    short-term rentals, industrial real estate, service charges, closing disclosures, easements
    ?occupancy
  `,
  credential: `
    real estate license, broker's license, Certified Property Manager, Certified Apartment Manager
    CCIM, Certified Facility Manager, ARLA
  `,
};
