import type { Template } from '@/types/template.types';

import { ACADEMIC_TEMPLATES } from './families/academic';
import { CLASSIC_TEMPLATES } from './families/classic';
import { COMPACT_TEMPLATES } from './families/compact';
import { CREATIVE_TEMPLATES } from './families/creative';
import { DESIGNER_TEMPLATES } from './families/designer';
import { EXECUTIVE_TEMPLATES } from './families/executive';
import { FINANCE_TEMPLATES } from './families/finance';
import { HEALTHCARE_TEMPLATES } from './families/healthcare';
import { MINIMAL_TEMPLATES } from './families/minimal';
import { MODERN_TEMPLATES } from './families/modern';
import { SALES_TEMPLATES } from './families/sales';
import { STUDENT_TEMPLATES } from './families/student';
import { TECH_TEMPLATES } from './families/tech';

export const DEFAULT_TEMPLATE_ID = 'meridian';

/** In the order of `TEMPLATE_FAMILIES`. */
export const TEMPLATES: readonly Template[] = [
  ...CLASSIC_TEMPLATES,
  ...MODERN_TEMPLATES,
  ...MINIMAL_TEMPLATES,
  ...COMPACT_TEMPLATES,
  ...STUDENT_TEMPLATES,
  ...EXECUTIVE_TEMPLATES,
  ...TECH_TEMPLATES,
  ...CREATIVE_TEMPLATES,
  ...HEALTHCARE_TEMPLATES,
  ...FINANCE_TEMPLATES,
  ...ACADEMIC_TEMPLATES,
  ...SALES_TEMPLATES,
  ...DESIGNER_TEMPLATES,
];

const TEMPLATES_BY_ID = new Map(TEMPLATES.map((template) => [template.id, template]));

/** Returns the default template when `id` is unknown. */
export function getTemplate(id: string): Template {
  const template = TEMPLATES_BY_ID.get(id) ?? TEMPLATES_BY_ID.get(DEFAULT_TEMPLATE_ID);
  if (!template) throw new Error(`TEMPLATES lacks DEFAULT_TEMPLATE_ID "${DEFAULT_TEMPLATE_ID}".`);
  return template;
}
