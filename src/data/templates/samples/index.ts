import type { ResumeContent } from '@/types/resume.types';
import type { TemplateFamily } from '@/types/template.types';

import { ACADEMIC_SAMPLE } from './academic';
import { CLASSIC_SAMPLE } from './classic';
import { COMPACT_SAMPLE } from './compact';
import { CREATIVE_SAMPLE } from './creative';
import { DESIGNER_SAMPLE } from './designer';
import { EXECUTIVE_SAMPLE } from './executive';
import { FINANCE_SAMPLE } from './finance';
import { HEALTHCARE_SAMPLE } from './healthcare';
import { MINIMAL_SAMPLE } from './minimal';
import { MODERN_SAMPLE } from './modern';
import { SALES_SAMPLE } from './sales';
import { STUDENT_SAMPLE } from './student';
import { TECH_SAMPLE } from './tech';

/** About one page of content that suits each family, for thumbnails and for previews. */
export const FAMILY_SAMPLES: Record<TemplateFamily, ResumeContent> = {
  Classic: CLASSIC_SAMPLE,
  Modern: MODERN_SAMPLE,
  Minimal: MINIMAL_SAMPLE,
  Compact: COMPACT_SAMPLE,
  Student: STUDENT_SAMPLE,
  Executive: EXECUTIVE_SAMPLE,
  Tech: TECH_SAMPLE,
  Creative: CREATIVE_SAMPLE,
  Healthcare: HEALTHCARE_SAMPLE,
  Finance: FINANCE_SAMPLE,
  Academic: ACADEMIC_SAMPLE,
  Sales: SALES_SAMPLE,
  Designer: DESIGNER_SAMPLE,
};
