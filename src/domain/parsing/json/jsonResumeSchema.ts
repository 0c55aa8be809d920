import { z } from 'zod';

/** The format makes every field optional, and files in use also have null and numbers for text. */
const textSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform((value) => String(value ?? '').trim());

function createListSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodType<z.output<Item>[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

const textListSchema = z.union([
  createListSchema(textSchema),
  z.string().transform((text) => [text]),
]);

/** The fields of every kind of item. Each kind uses some of them. */
const itemSchema = z.object({
  name: textSchema,
  title: textSchema,
  position: textSchema,
  company: textSchema,
  organization: textSchema,
  institution: textSchema,
  entity: textSchema,
  type: textSchema,
  issuer: textSchema,
  awarder: textSchema,
  publisher: textSchema,
  studyType: textSchema,
  area: textSchema,
  location: textSchema,
  startDate: textSchema,
  endDate: textSchema,
  date: textSchema,
  releaseDate: textSchema,
  score: textSchema,
  gpa: textSchema,
  url: textSchema,
  website: textSchema,
  credentialId: textSchema,
  authors: textListSchema,
  description: textSchema,
  summary: textSchema,
  reference: textSchema,
  level: textSchema,
  language: textSchema,
  fluency: textSchema,
  highlights: textListSchema,
  courses: textListSchema,
  keywords: textListSchema,
  roles: textListSchema,
});
const itemListSchema = createListSchema(
  z.preprocess((item) => (typeof item === 'string' ? { name: item } : item), itemSchema),
);

const locationSchema = z
  .object({
    address: textSchema,
    city: textSchema,
    region: textSchema,
    postalCode: textSchema,
    countryCode: textSchema,
  })
  .transform((location) => Object.values(location).filter(Boolean).join(', '));

/** JSON Resume 1.0.0, with the field names of its earlier drafts. */
export const jsonResumeSchema = z.object({
  basics: z.object({
    name: textSchema,
    label: textSchema,
    email: textSchema,
    phone: textSchema,
    url: textSchema,
    website: textSchema,
    summary: textSchema,
    location: z.union([locationSchema, textSchema]),
    profiles: createListSchema(
      z.object({ network: textSchema, username: textSchema, url: textSchema }),
    ),
  }),
  work: itemListSchema,
  education: itemListSchema,
  projects: itemListSchema,
  volunteer: itemListSchema,
  certificates: itemListSchema,
  awards: itemListSchema,
  publications: itemListSchema,
  skills: itemListSchema,
  languages: itemListSchema,
  interests: itemListSchema,
  references: itemListSchema,
});

export type JsonResume = z.output<typeof jsonResumeSchema>;
export type JsonResumeItem = z.output<typeof itemSchema>;
