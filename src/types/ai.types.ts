export interface AiEndpoint {
  /** Without a trailing slash or `/chat/completions`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
}

export interface ChatMessage {
  role: 'system' | 'user';
  content: string;
}

export type AiFailure =
  | 'unreachable'
  | 'blockedByCors'
  | 'timeout'
  | 'canceled'
  | 'keyMissing'
  | 'keyRefused'
  | 'unknownModel'
  | 'missingVersionPath'
  | 'wrongPath'
  | 'rateLimited'
  | 'serverError'
  | 'emptyReply'
  | 'truncatedReply'
  | 'refusal';

export type AiResult =
  { status: 'success'; text: string } | { status: 'failure'; failure: AiFailure };
