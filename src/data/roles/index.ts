import { businessRoles } from './business';
import { creativeRoles } from './creative';
import { educationScienceRoles } from './educationScience';
import { engineeringTradesRoles } from './engineeringTrades';
import { financeLawRoles } from './financeLaw';
import { healthcareRoles } from './healthcare';
import { logisticsRoles } from './logistics';
import { servicesRoles } from './services';
import { technologyRoles } from './technology';

/** One role a line: its titles separated by `|`, a colon, then its usual dictionary skills. */
export const ROLE_LISTS: readonly string[] = [
  businessRoles,
  creativeRoles,
  educationScienceRoles,
  engineeringTradesRoles,
  financeLawRoles,
  healthcareRoles,
  logisticsRoles,
  servicesRoles,
  technologyRoles,
];
