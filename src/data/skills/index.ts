import type { SkillField } from '@/types/keyword.types';

import { accounting } from './accounting';
import { administration } from './administration';
import { agriculture } from './agriculture';
import { banking } from './banking';
import { civilEngineering } from './civilEngineering';
import { cloudInfrastructure } from './cloudInfrastructure';
import { construction } from './construction';
import { customerSupport } from './customerSupport';
import { cybersecurity } from './cybersecurity';
import { dataAnalytics } from './dataAnalytics';
import { design } from './design';
import { education } from './education';
import { electricalEngineering } from './electricalEngineering';
import { finance } from './finance';
import { fitnessBeauty } from './fitnessBeauty';
import { gameDevelopment } from './gameDevelopment';
import { general } from './general';
import { healthAdministration } from './healthAdministration';
import { hospitality } from './hospitality';
import { humanResources } from './humanResources';
import { informationTechnology } from './informationTechnology';
import { insurance } from './insurance';
import { languages } from './languages';
import { law } from './law';
import { logistics } from './logistics';
import { machineLearning } from './machineLearning';
import { manufacturing } from './manufacturing';
import { marketing } from './marketing';
import { mechanicalEngineering } from './mechanicalEngineering';
import { mediaProduction } from './mediaProduction';
import { medicine } from './medicine';
import { nursing } from './nursing';
import { pharmacyDental } from './pharmacyDental';
import { productManagement } from './productManagement';
import { publicSector } from './publicSector';
import { realEstate } from './realEstate';
import { retail } from './retail';
import { safetyEnvironment } from './safetyEnvironment';
import { sales } from './sales';
import { science } from './science';
import { skilledTrades } from './skilledTrades';
import { socialCare } from './socialCare';
import { softwareEngineering } from './softwareEngineering';
import { softwareTesting } from './softwareTesting';
import { telecommunications } from './telecommunications';
import { transportation } from './transportation';

export const SKILL_FIELDS: Record<string, SkillField> = {
  accounting,
  administration,
  agriculture,
  banking,
  civilEngineering,
  cloudInfrastructure,
  construction,
  customerSupport,
  cybersecurity,
  dataAnalytics,
  design,
  education,
  electricalEngineering,
  finance,
  fitnessBeauty,
  gameDevelopment,
  general,
  healthAdministration,
  hospitality,
  humanResources,
  informationTechnology,
  insurance,
  languages,
  law,
  logistics,
  machineLearning,
  manufacturing,
  marketing,
  mechanicalEngineering,
  mediaProduction,
  medicine,
  nursing,
  pharmacyDental,
  productManagement,
  publicSector,
  realEstate,
  retail,
  safetyEnvironment,
  sales,
  science,
  skilledTrades,
  socialCare,
  softwareEngineering,
  softwareTesting,
  telecommunications,
  transportation,
};
