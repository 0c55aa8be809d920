import type { SkillField } from '@/types/keyword.types';

import { dataAnalytics } from './dataAnalytics';

export const SKILL_FIELDS: Record<string, SkillField> = { dataAnalytics };
