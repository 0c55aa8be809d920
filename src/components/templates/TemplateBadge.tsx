import { memo, type ReactElement } from 'react';

import { Badge } from '@/components/common';

export function getTemplateBadgeLabel(isAtsSafe: boolean): string {
  return isAtsSafe ? 'ATS-safe' : 'Two columns';
}

/** Memoized, so that a recycled gallery tile renders it only when the badge differs. */
export const TemplateBadge = memo(function TemplateBadge({
  isAtsSafe,
}: {
  isAtsSafe: boolean;
}): ReactElement {
  const label = getTemplateBadgeLabel(isAtsSafe);
  return isAtsSafe ? (
    <Badge label={label} tone="green" icon="shield-check" />
  ) : (
    <Badge label={label} />
  );
});
