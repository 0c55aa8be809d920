import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { AI_FAILURE_MESSAGES, AI_FALLBACK_MESSAGE } from '@/data/writing/aiFailureMessages';

import type { AiRequestControls } from './useAiRequest';

/** The progress of a pending request, or the fallback message and its cause. */
export function AiRequestStatus({
  controls,
}: {
  controls: AiRequestControls;
}): ReactElement | null {
  const { state, cancelRequest } = controls;
  if (state.status === 'pending') {
    return (
      <Notice isBusy action={{ label: 'Cancel', onPress: cancelRequest }}>
        Waiting for your AI endpoint…
      </Notice>
    );
  }
  if (state.status !== 'failed') return null;
  return (
    <Notice
      tone="orange"
      icon="cloud-alert-outline"
      detail={AI_FAILURE_MESSAGES[state.failure]}
      isAnnounced
    >
      {AI_FALLBACK_MESSAGE}
    </Notice>
  );
}
