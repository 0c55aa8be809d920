import type { ReactElement } from 'react';

import { Badge } from '@/components/common';
import type { Template } from '@/types/template.types';

export function getTemplateBadgeLabel({ atsSafe }: Template): string {
  return atsSafe ? 'ATS-safe' : 'Two columns';
}

export function TemplateBadge({ template }: { template: Template }): ReactElement {
  const label = getTemplateBadgeLabel(template);
  return template.atsSafe ? (
    <Badge label={label} tone="green" icon="shield-check" />
  ) : (
    <Badge label={label} />
  );
}
