import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/common';
import { useThrottledRecords } from '@/hooks/useThrottledRecords';

const STATUS_LABELS = { saved: 'Saved on this device', saving: 'Saving…', failed: 'Not saved' };

/** Below this width the header has no room for the whole of the saved label. */
const MIN_FULL_LABEL_WIDTH = 360;

export function SaveStatusText(): ReactElement {
  const saveStatus = useThrottledRecords((state) => state.saveStatus);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_FULL_LABEL_WIDTH * fontScale;
  return (
    <AppText variant="caption" tone={saveStatus === 'failed' ? 'red' : 'neutral'}>
      {saveStatus === 'saved' && isNarrow ? 'Saved' : STATUS_LABELS[saveStatus]}
    </AppText>
  );
}
