import type { ReactElement } from 'react';

import { AppText } from '@/components/common';
import { useStoreValue } from '@/hooks/useStores';

const STATUS_LABELS = { saved: 'Saved on this device', saving: 'Saving…', failed: 'Not saved' };

export function SaveStatusText(): ReactElement {
  const saveStatus = useStoreValue('recordStore', (state) => state.saveStatus);
  return (
    <AppText variant="caption" tone={saveStatus === 'failed' ? 'red' : 'neutral'}>
      {STATUS_LABELS[saveStatus]}
    </AppText>
  );
}
