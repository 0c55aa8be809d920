import type { AiEndpoint, AiResult, ChatMessage } from '@/types/ai.types';

export interface AiClient {
  /** Never rejects: a timeout, an error and an abort of `signal` each resolve to a failure. */
  requestCompletion: (
    endpoint: AiEndpoint,
    messages: readonly ChatMessage[],
    signal?: AbortSignal,
  ) => Promise<AiResult>;
}
