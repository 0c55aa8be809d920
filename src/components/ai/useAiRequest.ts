import { useEffect, useRef, useState } from 'react';

import type { AiRequest } from '@/domain/writing/ai/createAiRequest';
import { getAiEndpoint, hasAiConsent } from '@/domain/writing/ai/getAiEndpoint';
import { useSettings } from '@/hooks/useRecords';
import { useStoreActions } from '@/hooks/useStores';
import type { AiFailure, AiResult } from '@/types/ai.types';

export type AiRequestState =
  | { status: 'idle' }
  | { status: 'needsConsent' | 'pending'; request: AiRequest }
  | { status: 'failed'; failure: AiFailure };

export interface AiRequestControls {
  isAvailable: boolean;
  state: AiRequestState;
  startRequest: (request: AiRequest) => void;
  confirmConsent: () => void;
  cancelRequest: () => void;
}

const IDLE: AiRequestState = { status: 'idle' };

/**
 * Runs one AI request at a time, after consent, and aborts it on unmount. Pass
 * `createInitialRequest` only when the tap that mounted the component was the AI action.
 */
export function useAiRequest(
  onResult: (result: AiResult) => void,
  createInitialRequest?: () => AiRequest,
): AiRequestControls {
  const settings = useSettings();
  const { grantConsent, requestText } = useStoreActions('aiStore');
  const isAvailable = getAiEndpoint(settings) !== undefined;
  const createStartState = (request: AiRequest): AiRequestState => ({
    status: hasAiConsent(settings) ? 'pending' : 'needsConsent',
    request,
  });
  const [state, setState] = useState(() =>
    isAvailable && createInitialRequest ? createStartState(createInitialRequest()) : IDLE,
  );

  const onResultRef = useRef(onResult);
  useEffect(() => {
    onResultRef.current = onResult;
  });

  useEffect(() => {
    if (state.status !== 'pending') return undefined;
    const controller = new AbortController();
    void requestText(state.request, controller.signal).then((result) => {
      if (controller.signal.aborted) return;
      onResultRef.current(result);
      setState(result.status === 'success' ? IDLE : { status: 'failed', failure: result.failure });
    });
    return () => controller.abort();
  }, [state, requestText]);

  return {
    isAvailable,
    state,
    startRequest: (request) => setState(createStartState(request)),
    confirmConsent() {
      if (state.status !== 'needsConsent') return;
      grantConsent();
      setState({ status: 'pending', request: state.request });
    },
    cancelRequest: () => setState(IDLE),
  };
}
