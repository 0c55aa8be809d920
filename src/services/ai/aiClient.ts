import { readCompletion } from '@/domain/writing/ai/readCompletion';
import type { AiEndpoint, AiResult, ChatMessage } from '@/types/ai.types';

import type { AiClient } from './ai.types';
import { isBlockedByCors } from './isBlockedByCors';

/** One second under the 60 s within which the fallback must be on screen. */
export const AI_TIMEOUT_MS = 59_000;

async function postMessages(
  { baseUrl, model, apiKey }: AiEndpoint,
  messages: readonly ChatMessage[],
  signal: AbortSignal,
): Promise<AiResult> {
  const url = `${baseUrl}/chat/completions`;
  try {
    const { default: axios } = await import('axios');
    const { status, data } = await axios.post<unknown>(
      url,
      { model, messages },
      {
        headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
        validateStatus: null,
        signal,
      },
    );
    return readCompletion({ status, body: data }, baseUrl);
  } catch {
    // The error is discarded because its request configuration holds the key.
    return {
      status: 'failure',
      failure: (await isBlockedByCors(url, signal)) ? 'blockedByCors' : 'unreachable',
    };
  }
}

export function createAiClient(timeoutMs = AI_TIMEOUT_MS): AiClient {
  return {
    async requestCompletion(endpoint, messages, signal) {
      if (signal?.aborted) return { status: 'failure', failure: 'canceled' };
      // The timer bounds the whole call, including the axios import and a slowly streamed body.
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      const timer = setTimeout(abortRequest, timeoutMs);
      signal?.addEventListener('abort', abortRequest);
      const aborted = new Promise<undefined>((resolve) =>
        controller.signal.addEventListener('abort', () => resolve(undefined)),
      );

      const result = await Promise.race([
        aborted,
        postMessages(endpoint, messages, controller.signal),
      ]);
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
      return result ?? { status: 'failure', failure: signal?.aborted ? 'canceled' : 'timeout' };
    },
  };
}
