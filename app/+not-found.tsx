import type { ReactElement } from 'react';

import { MissingRecordScreen } from '@/components/common';

export default function NotFoundRoute(): ReactElement {
  return <MissingRecordScreen kind="page" />;
}
