import { TEMPLATES } from '@/data/templates';

import { EMPTY_TEMPLATE_FILTER, filterTemplates, type TemplateFilter } from './filterTemplates';

function findTemplateIds(filter: Partial<TemplateFilter>): string[] {
  return filterTemplates(TEMPLATES, { ...EMPTY_TEMPLATE_FILTER, ...filter }).map(({ id }) => id);
}

test('combines the family and ATS-safe filters', () => {
  expect(findTemplateIds({ family: 'Creative', isAtsSafeOnly: true })).toHaveLength(3);
});

test('finds a template by the start of its name, in any case', () => {
  expect(findTemplateIds({ query: ' MERID' })).toEqual(['meridian']);
});

test('finds the multi-column templates by layout', () => {
  expect(findTemplateIds({ query: 'two-column' })).toHaveLength(23);
});

test('partitions the templates into serif and sans-serif', () => {
  const ids = [...findTemplateIds({ query: 'serif' }), ...findTemplateIds({ query: 'sans-serif' })];
  expect(ids.sort()).toEqual(findTemplateIds({}).sort());
});
