import type { AiEndpoint } from '@/types/ai.types';
import type { Settings } from '@/types/settings.types';

import { normalizeBaseUrl } from './aiSettingsSchema';

/** The saved endpoint without its key, or `undefined` when none is set up. */
export function getAiEndpoint({ aiBaseUrl, aiModel }: Settings): AiEndpoint | undefined {
  return aiBaseUrl ? { baseUrl: normalizeBaseUrl(aiBaseUrl), model: aiModel ?? '' } : undefined;
}

export function hasAiConsent(settings: Settings): boolean {
  const endpoint = getAiEndpoint(settings);
  return endpoint !== undefined && endpoint.baseUrl === settings.aiConsentUrl;
}
