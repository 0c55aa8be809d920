import type { Template } from '@/types/template.types';

/** Lists `firstTemplateId`, then one template of each family in turn, so that neighbours differ. */
export function orderTemplates(
  templates: readonly Template[],
  firstTemplateId: string,
): Template[] {
  const getRank = (template: Template): number =>
    template.id === firstTemplateId
      ? -1
      : templates.filter(({ family }) => family === template.family).indexOf(template);
  return templates
    .map((template, index) => ({ template, index, rank: getRank(template) }))
    .sort((left, right) => left.rank - right.rank || left.index - right.index)
    .map(({ template }) => template);
}
