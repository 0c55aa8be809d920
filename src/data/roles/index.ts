import { technologyRoles } from './technology';

/** One role a line: its titles separated by `|`, a colon, then its usual dictionary skills. */
export const ROLE_LISTS: readonly string[] = [technologyRoles];
