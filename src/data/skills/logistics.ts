import type { SkillField } from '@/types/keyword.types';

export const logistics: SkillField = {
  tool: `
    forklifts|fork lifts|forklift operation|lift trucks, pallet jacks|pallet trucks, reach trucks
    order pickers|cherry pickers, counterbalance forklifts, hand trucks
    RF scanners|handheld scanners|barcode scanners|RF guns, RFID, WMS|warehouse management systems
    TMS|transportation management systems, EDI|electronic data interchange
    inventory management systems|inventory systems|inventory management software, Manhattan WMS
    Blue Yonder|JDA, Kinaxis, SAP IBP, SAP EWM, Ariba|SAP Ariba, Coupa, Jaggaer, CargoWise, !McLeod
    ShipStation, UPS WorldShip, !Fishbowl, material handling equipment, stand-up forklifts
    sit-down forklifts, clamp trucks, electric pallet jacks, voice picking, HighJump, !Descartes
    project44, FourKites, DAT load boards|load boards, o9 Solutions, Llamasoft, Ivalua, GEP SMART
  `,
  method: `
    logistics|logistics management, supply chain management|supply chain, supply planning
    demand planning, demand forecasting, inventory planning, materials management
    S&OP|sales and operations planning, procurement, purchasing, strategic sourcing|?sourcing
    category management, supplier management|supplier relationship management
    supplier negotiation|vendor negotiation, supplier evaluation, spend analysis, ?expediting
    warehouse operations|warehousing, warehouse management, shipping and receiving, ?shipping
    ?receiving, order picking|?picking, ?packing, picking and packing|~pick and pack
    order fulfillment|?fulfillment, loading and unloading, material handling, palletizing, put-away
    replenishment|stock replenishment, cycle counting|cycle counts
    physical inventory|inventory counts|stocktaking|stock takes, stock control|stock management
    stock rotation, kitting, cross-docking, slotting, reverse logistics, transportation management
    freight forwarding, freight brokerage, carrier management, rate negotiation, load planning
    shipment tracking, customs clearance, customs brokerage, trade compliance|customs compliance
    import/export|import and export, last-mile delivery|last mile, inbound logistics
    outbound logistics, international shipping, dock operations, yard management, order selecting
    shrink wrapping, ?staging, ?sorting, inventory reconciliation, inventory audits
    inventory optimization, inventory analysis, material planning, distribution planning
    supply chain planning, supply chain optimization, transportation planning, freight auditing
    freight claims, carrier sourcing, load booking, direct procurement, indirect procurement
    global sourcing, supplier development, supplier onboarding, supplier performance management
    should-cost analysis, purchase order management, vendor-managed inventory|VMI
    public procurement
  `,
  domain: `
    purchase orders|POs, bills of lading|bill of lading|BOLs, packing slips|packing lists
    shipping documents|shipping documentation, Incoterms, HTS classification|HS codes
    3PL|third-party logistics, LTL|less than truckload, FTL|full truckload|truckload, intermodal
    drayage, air freight, ocean freight|sea freight, ?freight, cold chain, distribution centers
    ?distribution, FIFO, safety stock, OTIF, inventory accuracy, ?inventory, C-TPAT, IATA
    dangerous goods, total cost of ownership, commercial invoices, certificates of origin
    proof of delivery, delivery notes, shipping manifests, purchase requisitions
    supplier scorecards, ?lead times, fill rate, on-time delivery, SKUs, ABC analysis, landed cost
    duty drawback, free trade agreements, USMCA, customs regulations, IMDG, small parcel, demurrage
    MRO, supplier diversity, ?cost savings
  `,
  credential: `
    forklift certification|forklift license|~forklift certified, APICS, CPIM, CSCP, CLTD, CPSM
    CIPS|MCIPS, customs broker license
  `,
};
