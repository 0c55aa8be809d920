import type { ReactElement } from 'react';

import { AppText } from '@/components/common';
import { MAX_BAR_FONT_SCALE } from '@/constants/designTokens';
import { useLayout } from '@/hooks/useLayout';
import { useThrottledRecords } from '@/hooks/useThrottledRecords';

const STATUS_LABELS = { saved: 'Saved on this device', saving: 'Saving…', failed: 'Not saved' };

export function SaveStatusText(): ReactElement {
  const saveStatus = useThrottledRecords((state) => state.saveStatus);
  const { isNarrow } = useLayout();
  return (
    <AppText
      variant="caption"
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      tone={saveStatus === 'failed' ? 'red' : 'neutral'}
    >
      {saveStatus === 'saved' && isNarrow ? 'Saved' : STATUS_LABELS[saveStatus]}
    </AppText>
  );
}
