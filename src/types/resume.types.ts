import { z } from 'zod';

import {
  hexColorSchema,
  idSchema,
  revisionSchema,
  scoreSchema,
  timestampSchema,
} from './common.types';

export const DETAIL_SECTION_TYPES = [
  'experience',
  'education',
  'projects',
  'certifications',
  'awards',
  'volunteering',
  'publications',
  'custom',
] as const;
export const SKILL_SECTION_TYPES = ['skills', 'languages'] as const;
export const SPACINGS = ['compact', 'normal', 'relaxed'] as const;
export const PAPER_SIZES = ['a4', 'letter'] as const;

/** `YYYY-MM`, or `YYYY` when the month is unknown. */
export const resumeDateSchema = z.string().regex(/^\d{4}(?:-(?:0[1-9]|1[0-2]))?$/);

/** `text` has no length limit here: the editor flags an overlong bullet and still saves it. */
export const bulletSchema = z.object({ id: idSchema, text: z.string() });

export const entrySchema = z.object({
  id: idSchema,
  title: z.string(),
  org: z.string(),
  location: z.string(),
  startDate: resumeDateSchema.nullable(),
  /** An entry with a single date, such as an award, stores it here. */
  endDate: z.union([resumeDateSchema, z.literal('present')]).nullable(),
  /** Text typed into a date field that is not a date yet. The editor keeps it; it is never printed. */
  dateDrafts: z.object({ startDate: z.string(), endDate: z.string() }).partial().optional(),
  bullets: z.array(bulletSchema),
  /** Fields particular to a section type. `EXTRA_FIELD_KEYS` lists those that the app edits. */
  extra: z.record(z.string(), z.string()),
  hidden: z.boolean().optional(),
});

/** An entry of a skills or languages section. */
export const skillEntrySchema = z.object({
  id: idSchema,
  name: z.string(),
  level: z.string().optional(),
  /** The label that the skill is listed under, such as "Databases". */
  group: z.string().optional(),
  hidden: z.boolean().optional(),
});

const sectionBaseSchema = z.object({
  id: idSchema,
  collapsed: z.boolean(),
  /** Replaces the default heading of the section type. */
  title: z.string().optional(),
  hidden: z.boolean().optional(),
});

export const detailSectionSchema = sectionBaseSchema.extend({
  type: z.enum(DETAIL_SECTION_TYPES),
  entries: z.array(entrySchema),
});

/** The minimal backup format gives a skill entry no `id`, so one is derived from its index. */
export const skillSectionSchema = sectionBaseSchema
  .extend({
    type: z.enum(SKILL_SECTION_TYPES),
    entries: z.array(skillEntrySchema.partial({ id: true })),
  })
  .transform((section) => ({
    ...section,
    entries: section.entries.map((entry, index): SkillEntry => ({
      ...entry,
      id: entry.id ?? `${section.id}-${index}`,
    })),
  }));

export const sectionSchema = z.discriminatedUnion('type', [
  detailSectionSchema,
  skillSectionSchema,
]);

export const contactSchema = z.object({
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  location: z.string(),
  links: z.array(z.string()),
});

export const resumeStyleSchema = z.object({
  accent: hexColorSchema,
  /** The family name of a bundled font, such as "Inter". */
  font: z.string(),
  sizePt: z.number().min(9).max(12),
  spacing: z.enum(SPACINGS),
  /** A4 when absent. */
  paper: z.enum(PAPER_SIZES).optional(),
});

export const resumeSchema = revisionSchema.extend({
  id: idSchema,
  /** The user's label for the resume. It is never printed. */
  title: z.string(),
  /** Printed under the name. */
  headline: z.string().optional(),
  templateId: z.string(),
  style: resumeStyleSchema,
  contact: contactSchema,
  summary: z.string(),
  sections: z.array(sectionSchema),
  /** Section ids in display order. Read it through `getOrderedSections`. */
  sectionOrder: z.array(z.string()),
  /** The resume that this one was duplicated from. */
  parentId: idSchema.nullish(),
  createdAt: timestampSchema,
  lastScore: scoreSchema.nullish(),
});

export type Bullet = z.infer<typeof bulletSchema>;
export type Entry = z.infer<typeof entrySchema>;
export type SkillEntry = z.infer<typeof skillEntrySchema>;
export type DetailSection = z.infer<typeof detailSectionSchema>;
export type SkillSection = z.infer<typeof skillSectionSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type SectionType = Section['type'];
export type DetailSectionType = DetailSection['type'];
export type SkillSectionType = SkillSection['type'];
export type Contact = z.infer<typeof contactSchema>;
export type ResumeStyle = z.infer<typeof resumeStyleSchema>;
export type Spacing = ResumeStyle['spacing'];
export type PaperSize = (typeof PAPER_SIZES)[number];
export type Resume = z.infer<typeof resumeSchema>;

/** The printed part of a resume, as an importer produces it. */
export type ResumeContent = Pick<
  Resume,
  'headline' | 'contact' | 'summary' | 'sections' | 'sectionOrder'
>;
