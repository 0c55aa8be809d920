import type { SectionType } from '@/types/resume.types';
import type { Template, TemplateFamily, TemplateTraits } from '@/types/template.types';

const BASE_TRAITS: TemplateTraits = {
  margins: 'normal',
  pageEdge: 'none',
  headerAlign: 'left',
  header: 'plain',
  nameSize: 'medium',
  name: 'bold',
  nameColor: 'ink',
  headline: 'accent',
  contact: 'plain',
  separator: '|',
  contactIcons: false,
  contactTable: false,
  monogram: 'none',
  heading: 'ruleBelow',
  headingText: 'capitals',
  headingAlign: 'left',
  headingColor: 'accent',
  summary: 'plain',
  entry: 'titleFirst',
  dates: 'right',
  entrySubtitle: 'plain',
  sectionBody: 'plain',
  skills: 'commas',
  boldNumbers: false,
  hangingPublications: false,
  sidebar: null,
};

interface FamilyDefinition {
  family: TemplateFamily;
  sectionTypes: readonly SectionType[];
  style: Pick<Template['defaultStyle'], 'sizePt' | 'spacing'>;
  traits: Partial<TemplateTraits>;
}

interface TemplateDefinition {
  /** One word. Its lower-case form is the id, which resumes store, so it never changes. */
  name: string;
  style: Pick<Template['defaultStyle'], 'accent' | 'font'> & Partial<Template['defaultStyle']>;
  traits: Partial<TemplateTraits>;
}

/** A template's values override its family's, and those override `BASE_TRAITS`. */
export function defineFamily(
  { family, sectionTypes, style, traits: familyTraits }: FamilyDefinition,
  definitions: TemplateDefinition[],
): Template[] {
  return definitions.map((definition) => {
    const traits = { ...BASE_TRAITS, ...familyTraits, ...definition.traits };
    const singleColumn = traits.sidebar === null;
    const hasHeaderGraphics =
      traits.contactIcons || traits.contactTable || traits.monogram !== 'none';
    return {
      id: definition.name.toLowerCase(),
      family,
      name: definition.name,
      singleColumn,
      atsSafe: singleColumn && !hasHeaderGraphics,
      traits,
      defaultStyle: { ...style, ...definition.style },
      sectionTypes,
    };
  });
}
