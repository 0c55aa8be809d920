import { TEMPLATES } from '@/data/templates';
import { TEMPLATE_FAMILIES } from '@/types/template.types';

import { orderTemplates } from './orderTemplates';

test('lists the given template first', () => {
  expect(orderTemplates(TEMPLATES, 'mosaic')[0]?.id).toBe('mosaic');
});

test('then lists one template of each family', () => {
  const families = orderTemplates(TEMPLATES, 'mosaic').map(({ family }) => family);
  expect(families.slice(1, 1 + TEMPLATE_FAMILIES.length)).toEqual(TEMPLATE_FAMILIES);
});
