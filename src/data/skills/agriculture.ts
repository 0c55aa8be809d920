import type { SkillField } from '@/types/keyword.types';

export const agriculture: SkillField = {
  tool: `
    tractors, combine harvesters, sprayers, mowers|lawn mowers, chainsaws, string trimmers
    irrigation systems|irrigation, AVImark, ezyVet, IDEXX
  `,
  method: `
    crop production, crop management, crop scouting, ?harvesting, planting, pruning, mowing, weeding
    mulching, fertilization, plant propagation, pest control, integrated pest management|IPM
    pesticide application, landscaping, landscape maintenance, groundskeeping|grounds maintenance
    hardscaping, turf management, lawn care, snow removal, tree care|arboriculture, tree climbing
    greenhouse management, farm management, livestock management|livestock, animal husbandry
    animal care, animal handling, animal restraint, milking, calving, artificial insemination
    pet grooming|dog grooming, dog training, anesthesia monitoring, surgical preparation
    dental cleanings, spay and neuter, euthanasia, wildlife management, ?seeding, transplanting
    grafting, weed control, soil preparation, nutrient management, irrigation repair, hedge trimming
    sod installation, tree felling, stump grinding, timber cruising, prescribed burning
    trail maintenance, herd health, animal nutrition, animal breeding, beekeeping, winemaking
    kennel care, veterinary nursing, client education, microchipping, cystocentesis, fecal analysis
  `,
  domain: `
    agronomy, horticulture, viticulture, forestry, aquaculture, hydroponics, soil science
    precision agriculture, organic farming, plant identification, veterinary medicine
    animal welfare, animal behavior, biosecurity, ?conservation, ?agriculture, row crops
    crop rotation, plant pathology, entomology, plant breeding, regenerative agriculture
    dairy farming, poultry, swine, equine, small animal medicine, exotic animals, invasive species
    silviculture, fisheries, GlobalG.A.P., cannabis cultivation
  `,
  credential: `
    pesticide applicator license, ISA Certified Arborist|certified arborist, Certified Crop Adviser
    DVM, Registered Veterinary Technician|RVT|Licensed Veterinary Technician|LVT|CVT
    Fear Free certification
  `,
};
