import { z } from 'zod';

import type { AiFailure, AiResult } from '@/types/ai.types';

const completionSchema = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
      finish_reason: z.string().nullish(),
    }),
  ),
});

const UNKNOWN_MODEL_MESSAGE =
  /model.{0,120}(?:not.found|not exist|not loaded|not available)|(?:unknown|invalid|no such) model/i;
const REFUSAL_OPENING =
  /^(?:(?:i['’]m |i am )?sorry[,.]|i apologi[sz]e|as an ai\b|(?:unfortunately, )?i(?: can['’]?t| cannot| won['’]t|(?:['’]m| am) (?:unable|not able) to) (?:help|assist|comply|do|fulfil+|provide|write|rewrite|create|generate)\b)/i;

/** Some servers omit the opening tag, and a reply that was cut off has no closing tag. */
function removeThinkBlocks(content: string): string {
  const [textBeforeBlocks = '', ...blocks] = content.split(/<think(?:ing)?>/i);
  const closingTag = /<\/think(?:ing)?>/i;
  return [
    textBeforeBlocks.split(closingTag).pop(),
    ...blocks.map((block) => block.split(closingTag)[1]),
  ]
    .join('')
    .trim();
}

function classifyError(status: number, body: unknown, baseUrl: string): AiFailure {
  if (status === 401 || status === 403) return 'keyRefused';
  if (status === 429) return 'rateLimited';
  const bodyText = JSON.stringify(body ?? '').slice(0, 2000);
  if (UNKNOWN_MODEL_MESSAGE.test(bodyText)) return 'unknownModel';
  const isWebPage = status === 200 && typeof body === 'string' && body !== '';
  if (status === 404 || status === 405 || isWebPage || /unexpected endpoint/i.test(bodyText)) {
    return /\/v\d+$/.test(baseUrl) ? 'wrongPath' : 'missingVersionPath';
  }
  return 'serverError';
}

/** Reads `choices[0].message.content` from the `response` of the endpoint at `baseUrl`. */
export function readCompletion(
  response: { status: number; body: unknown },
  baseUrl: string,
): AiResult {
  const { status, body } = response;
  const choice =
    status >= 200 && status < 300 ? completionSchema.safeParse(body).data?.choices[0] : undefined;
  if (!choice) return { status: 'failure', failure: classifyError(status, body, baseUrl) };

  const text = removeThinkBlocks(choice.message.content ?? '');
  if (
    choice.message.refusal ||
    choice.finish_reason === 'content_filter' ||
    REFUSAL_OPENING.test(text)
  ) {
    return { status: 'failure', failure: 'refusal' };
  }
  if (!text) return { status: 'failure', failure: 'emptyReply' };
  if (choice.finish_reason === 'length') return { status: 'failure', failure: 'truncatedReply' };
  return { status: 'success', text };
}
