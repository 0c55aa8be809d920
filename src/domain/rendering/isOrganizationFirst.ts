import type { DetailSectionType } from '@/types/resume.types';
import type { TemplateTraits } from '@/types/template.types';

/** The section types in which the organisation can matter more than the title. */
const ORGANIZATION_FIRST_TYPES: readonly DetailSectionType[] = [
  'experience',
  'education',
  'volunteering',
];

export function isOrganizationFirst(type: DetailSectionType, traits: TemplateTraits): boolean {
  return traits.entry === 'organizationFirst' && ORGANIZATION_FIRST_TYPES.includes(type);
}
