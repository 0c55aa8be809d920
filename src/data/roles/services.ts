export const servicesRoles = `
Sales Associate|Retail Associate|Sales Assistant|Retail Assistant|Shop Assistant: customer service, POS systems, cash handling, merchandising, upselling, stocking, product knowledge, loss prevention
Cashier: cash handling, POS systems, customer service, returns and exchanges, cash reconciliation, stocking, upselling, age verification
Store Manager|Retail Manager: store operations, P&L management, staff scheduling, inventory management, visual merchandising, loss prevention, hiring, customer service
Shift Supervisor|Shift Leader|Shift Manager: staff supervision, cash handling, opening and closing procedures, staff training, customer service, inventory control, staff scheduling, complaint resolution
District Manager|Area Manager: multi-unit management, P&L management, coaching, KPIs, store operations, hiring, budgeting, store audits
Merchandiser: visual merchandising, planograms, product displays, stock rotation, inventory management, sales analysis, replenishment, brand standards
Stock Associate|Stocker: stocking, stock rotation, receiving, RF scanners, planograms, pallet jacks, inventory counts, customer service
Butcher: butchery, knife skills, food safety, portion control, sanitation, stock rotation, customer service, HACCP
Florist: floral design, customer service, plant identification, order processing, visual merchandising, inventory management, POS systems, event setup
Head Chef|Executive Chef|Kitchen Manager: menu development, kitchen management, food cost control, food safety, inventory management, staff training, HACCP, vendor management
Chef|Sous Chef|Chef de Partie: food preparation, cooking, menu planning, food safety, knife skills, plating, stock control, allergens
Cook|Line Cook|Prep Cook: food preparation, grilling, knife skills, food safety, portion control, sanitation, mise en place, stock rotation
Baker|Pastry Chef: baking, pastry, dough preparation, cake decorating, recipe development, food safety, lamination, inventory control
Kitchen Assistant|Kitchen Porter|Dishwasher: dishwashing, sanitation, food preparation, food safety, cleaning, stock rotation, kitchen equipment, trash removal
Server|Waiter|Waitress: table service, customer service, POS systems, upselling, cash handling, menu knowledge, food safety, order taking
Bartender: mixology, cocktails, cash handling, POS systems, responsible alcohol service, customer service, inventory control, upselling
Barista: coffee preparation, espresso machines, latte art, customer service, cash handling, POS systems, food safety, cleaning
Crew Member|Food Service Worker: food preparation, customer service, cash handling, POS systems, food safety, sanitation, order taking, stocking
Restaurant Manager|Food and Beverage Manager|Bar Manager: restaurant operations, staff scheduling, food cost control, P&L management, food safety, inventory management, staff training, guest satisfaction
Catering Manager|Banquet Manager: catering, event planning, menu planning, banquet event orders, budgeting, food safety, staff supervision, vendor management
Hotel Manager: hotel operations, revenue management, guest satisfaction, P&L management, budgeting, staff training, property management systems, housekeeping
Front Desk Agent|Hotel Receptionist|Concierge|Night Auditor: guest services, check-in and check-out, reservations, property management systems, cash handling, complaint resolution, night audit, upselling
Housekeeper|Room Attendant: housekeeping, bed making, laundry, deep cleaning, sanitation, linen management, chemical handling, room inspections
Janitor|Custodian|Cleaner: cleaning, floor care, disinfecting, trash removal, chemical handling, carpet cleaning, floor buffers, PPE
Travel Agent|Travel Consultant: itinerary planning, reservations, GDS, ticketing, customer service, upselling, Amadeus, CRM
Tour Guide: tour guiding, public speaking, customer service, itinerary planning, storytelling, first aid, ticketing, cash handling
Personal Trainer|Fitness Instructor: personal training, exercise prescription, fitness assessments, strength training, group fitness, nutrition, CPR, injury prevention
Sports Coach|Athletic Trainer: sports coaching, strength and conditioning, injury prevention, performance analysis, first aid, CPR, safeguarding, mentoring
Lifeguard: lifeguarding, water rescue, CPR, first aid, AED, emergency response, pool maintenance, incident reporting
Hair Stylist|Hairdresser|Barber: haircutting, hair coloring, hairstyling, customer service, sanitation, retail sales, appointment scheduling, customer retention
Esthetician|Beauty Therapist|Beautician: facials, waxing, skin care, chemical peels, makeup application, sanitation, retail sales, customer service
Massage Therapist: massage therapy, deep tissue massage, Swedish massage, sports massage, anatomy, treatment planning, SOAP notes, sanitation
Security Guard|Security Officer: patrolling, access control, CCTV, incident reporting, de-escalation, emergency response, first aid, report writing
Police Officer|Detective: law enforcement, patrolling, criminal investigations, report writing, evidence collection, de-escalation, community policing, firearms
Correctional Officer|Prison Officer: inmate supervision, de-escalation, incident reporting, defensive tactics, crisis intervention, security screening, first aid, use of force
Firefighter: firefighting, emergency response, search and rescue, EMT, hazardous materials, fire prevention, vehicle extrication, CPR
Intelligence Analyst: intelligence analysis, OSINT, threat assessment, report writing, research, data analysis, all-source analysis, security clearance
Landscaper|Gardener|Groundskeeper: landscaping, mowing, pruning, planting, irrigation systems, weed control, hardscaping, equipment maintenance
Farm Manager|Farmer|Farm Worker: crop production, livestock management, tractors, harvesting, irrigation systems, pest control, equipment maintenance, record keeping
Agronomist: agronomy, crop scouting, soil science, nutrient management, integrated pest management, precision agriculture, soil sampling, data analysis
`;
