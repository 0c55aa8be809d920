import type { ReactElement } from 'react';

import { LoadingState } from '@/components/common';

export function RouteFallback(): ReactElement {
  return <LoadingState message="Opening…" />;
}
