export const logisticsRoles = `
Warehouse Associate|Warehouse Worker|Warehouse Operative|Picker|Packer|Material Handler: order picking, packing, shipping and receiving, RF scanners, pallet jacks, forklifts, inventory control, loading and unloading
Forklift Operator|Forklift Driver: forklifts, reach trucks, loading and unloading, material handling, RF scanners, palletizing, put-away, workplace safety
Warehouse Manager|Warehouse Supervisor: warehouse operations, WMS, inventory management, staff supervision, KPIs, shipping and receiving, health and safety, continuous improvement
Shipping Clerk|Receiving Clerk: shipping and receiving, bills of lading, packing slips, data entry, inventory control, forklifts, ERP, shipment tracking
Inventory Specialist|Inventory Analyst|Stock Controller: inventory control, cycle counting, inventory reconciliation, ERP, Excel, replenishment, WMS, root cause analysis
Logistics Coordinator|Logistics Manager: logistics, carrier management, shipment tracking, TMS, bills of lading, route planning, Excel, customs clearance
Supply Chain Manager: supply chain management, demand planning, inventory management, procurement, S&OP, supplier management, ERP, logistics
Supply Chain Analyst|Demand Planner|Supply Planner: demand forecasting, inventory optimization, Excel, SQL, SAP, S&OP, data analysis, KPIs
Production Planner: production planning, production scheduling, MRP, capacity planning, ERP, bills of materials, inventory management, Excel
Buyer|Purchasing Agent|Procurement Specialist: purchasing, purchase orders, supplier negotiation, supplier management, RFQs, cost analysis, ERP, Excel
Procurement Manager|Sourcing Manager|Category Manager: strategic sourcing, contract negotiation, category management, supplier management, spend analysis, RFPs, cost reduction, stakeholder management
Freight Forwarder|Customs Broker|Import Export Specialist: freight forwarding, customs clearance, Incoterms, HTS classification, ocean freight, air freight, bills of lading, trade compliance
Dispatcher|Transport Planner: dispatching, route planning, load planning, TMS, hours of service, customer service, GPS, data entry
Fleet Manager|Transport Manager: fleet management, fleet maintenance, driver management, telematics, route planning, budget management, regulatory compliance, vendor management
Truck Driver|HGV Driver|Lorry Driver|CDL Driver: commercial driving, pre-trip inspections, load securement, hours of service, electronic logging devices, route planning, defensive driving, loading and unloading
Delivery Driver|Courier|Van Driver|Driver: route planning, customer service, loading and unloading, vehicle inspections, GPS, proof of delivery, defensive driving, driver's license
Bus Driver|Coach Driver: passenger transport, defensive driving, pre-trip inspections, customer service, route planning, first aid, incident reporting, air brakes
Airline Pilot|Commercial Pilot|First Officer: flight planning, instrument rating, crew resource management, flight operations, weight and balance, type rating, FAA regulations, safety management systems
Air Traffic Controller: air traffic control, radar, FAA regulations, flight planning, emergency response, incident reporting, safety management systems, aviation
Flight Attendant|Cabin Crew: cabin safety, customer service, first aid, CPR, de-escalation, emergency response, food service, crew resource management
`;
