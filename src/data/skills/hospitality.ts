import type { SkillField } from '@/types/keyword.types';

export const hospitality: SkillField = {
  tool: `
    Opera PMS|!Opera, !Micros, !Toast, !Aloha, OpenTable, Resy, SevenRooms, HotSchedules, HotSOS
    Tripleseat, property management systems|PMS, GDS|global distribution systems, espresso machines
    ?kitchen equipment, fryers, ?grills, combi ovens, floor buffers|floor scrubbers, Cloudbeds
    Mews PMS, OnQ, FOSSE, SynXis, Delphi.fdc, Social Tables, Restaurant365, 7shifts, MarketMan
    meat slicers, commercial dishwashers
  `,
  method: `
    food preparation|food prep, ?cooking, baking, pastry, cake decorating, bread making, grilling
    sauteing, sous vide, ?plating|food presentation, knife skills, mise en place, portion control
    menu planning, menu development|menu design, recipe development
    menu costing|food costing|recipe costing, food cost control|food costs
    labor cost control|labor costs, kitchen management, restaurant management, hotel management
    hotel operations, restaurant operations, ?catering, ?banquets|banquet service, food service
    table service, wine service, wine pairing, bartending, mixology, latte art, coffee preparation
    dishwashing, bussing, food handling, guest services|guest service, guest relations
    ?reservations, check-in and check-out, concierge services|?concierge, night audit, housekeeping
    room inspections, ?laundry, room service, revenue management|yield management, group sales
    wedding planning, itinerary planning, tour guiding, meal preparation|meal prep, meal planning
    brewing, ?cleaning, sanitation|?sanitizing, janitorial|custodial, floor care, carpet cleaning
    deep cleaning, line cooking, batch cooking, scratch cooking, roasting, braising, frying
    broiling, sauce making, garde manger, charcuterie, sushi preparation, pizza making
    dough preparation, lamination, chocolate work, garnishing, food expediting, food ordering
    food storage, temperature monitoring|temperature logs, waste control, menu engineering
    bar management, beverage service, drink preparation|beverage preparation, cellar management
    order taking|taking orders, table setting, food running, silver service, buffet service
    event setup, catering sales, front office operations, turndown service, bed making
    linen management, valet parking, bell services, gaming operations, ?ticketing, ?disinfecting
    vacuuming, mopping, dusting, window cleaning, trash removal, floor stripping and waxing
    chemical handling, terminal cleaning
  `,
  domain: `
    ?hospitality, food safety, food hygiene, HACCP, food and beverage|F&B, fine dining
    casual dining, quick service|QSR, front of house|FOH, back of house|BOH
    allergens|food allergies|allergen awareness, dietary restrictions, health codes
    culinary arts|~?culinary, cocktails, wine knowledge, ?guest experience, ?guest satisfaction
    RevPAR, online travel agencies|OTAs, banquet event orders|BEOs, responsible alcohol service
    Forbes standards, ?menu knowledge, steps of service, par levels, prep lists, cross-contamination
    specialty coffee, craft beer, French cuisine, Italian cuisine, Asian cuisine, Mexican cuisine
    Mediterranean cuisine, plant-based cooking, Michelin standards, luxury hospitality
    average daily rate, room blocks, liquor laws, health inspections, contract catering
    environmental services
  `,
  credential: `
    ServSafe
    food handler's card|food handler certification|food handler's permit|food handler certificate|food handler
    food safety manager certification|food protection manager, TIPS certification|!TIPS, TABC
    Smart Serve, Responsible Service of Alcohol, WSET, sommelier certification, personal licence
    Certified Meeting Professional, Level 2 Food Hygiene, alcohol server permit, RAMP certification
    BASSET, !Cicerone, Certified Executive Chef, Certified Dietary Manager, Red Seal Chef
    gaming license, culinary degree
  `,
};
