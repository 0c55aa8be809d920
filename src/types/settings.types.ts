import { z } from 'zod';

import { hexColorSchema, optionalRevisionSchema, timestampSchema } from './common.types';

export const THEME_NAMES = ['light', 'dark', 'black'] as const;

/** `updatedAt` and `rev` track `theme` and `accent` only, the two settings that sync. */
export const settingsSchema = optionalRevisionSchema.extend({
  theme: z.enum(['system', ...THEME_NAMES]),
  accent: hexColorSchema,
  aiBaseUrl: z.string().nullish(),
  aiModel: z.string().nullish(),
  /** The name of the AI key in secure storage, never the key itself. */
  aiKeyRef: z.string().nullish(),
  /** The base URL that the user agreed to send text to. */
  aiConsentUrl: z.string().nullish(),
  signedIn: z.boolean(),
  /** The uid that `signedIn` refers to. */
  accountId: z.string().nullish(),
  lastSync: timestampSchema.nullish(),
  lastBackup: timestampSchema.nullish(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeName = (typeof THEME_NAMES)[number];

export const DEFAULT_SETTINGS: Settings = { theme: 'system', accent: '#6200EE', signedIn: false };
