import type { AiFailure } from '@/types/ai.types';

export const AI_FALLBACK_MESSAGE = 'AI unavailable – used offline rules';

export const AI_FAILURE_MESSAGES: Record<AiFailure, string> = {
  unreachable:
    'The endpoint is unreachable. Check that the address is right, the server is running and this device is on its network.',
  blockedByCors:
    'The browser blocked the reply (CORS). Allow this site’s address in your server’s CORS settings.',
  timeout: 'The endpoint did not reply within a minute. A smaller model may be faster.',
  canceled: 'You cancelled the request.',
  keyMissing: 'Your key is no longer on this device. Enter it again in AI Settings.',
  keyRefused: 'The endpoint refused the key, or needs one.',
  unknownModel: 'The endpoint does not know this model. Check its name.',
  missingVersionPath: 'No chat service answers at this address. Try adding /v1 to the end of it.',
  wrongPath:
    'No chat service answers at this address. Check the path in your server’s documentation.',
  rateLimited: 'The endpoint is busy or over its limit. Try again later.',
  serverError: 'The endpoint answered with an error.',
  emptyReply: 'The model sent an empty reply.',
  truncatedReply: 'The model’s reply was cut off. Raise its token limit on your server.',
  refusal: 'The model declined the request.',
};
