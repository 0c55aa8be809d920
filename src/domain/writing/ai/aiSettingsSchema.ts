import { z } from 'zod';

const MAX_FIELD_LENGTH = 2000;

/** Removes trailing slashes and `/chat/completions` from `baseUrl`. It never adds a path. */
export function normalizeBaseUrl(baseUrl: string): string {
  return baseUrl
    .trim()
    .replace(/\/+$/, '')
    .replace(/\/+chat\/completions$/i, '')
    .replace(/^https?:\/\/[^/]*/i, (origin) => origin.toLowerCase());
}

const fieldSchema = z
  .string()
  .trim()
  .max(MAX_FIELD_LENGTH, { error: 'This is too long.', abort: true });

export const aiSettingsSchema = z.object({
  baseUrl: fieldSchema
    .min(1, 'Enter the address of your endpoint.')
    .regex(/^https?:\/\//i, 'Start the address with http:// or https://.')
    // The base URL is stored and backed up, so it must not carry credentials.
    .regex(/^[^?#]*$/, 'Leave out everything from “?” or “#” on. A key goes in the key field.')
    .regex(
      /^(?!\w+:\/\/[^/]*@)/,
      'Leave out the user name and password. A key goes in the key field.',
    )
    .regex(
      /^\w+:\/\/(?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?(?:\/\S*)?$/i,
      'This is not a valid address.',
    )
    .transform(normalizeBaseUrl),
  model: fieldSchema.min(1, 'Enter the name of a model on your endpoint.'),
  apiKey: fieldSchema.regex(/^[!-~]*$/, 'A key has no spaces or accented letters. Paste it again.'),
});

export type AiSettingsValues = z.infer<typeof aiSettingsSchema>;
