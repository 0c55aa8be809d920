import { aiSettingsSchema } from './aiSettingsSchema';

const parseBaseUrl = (baseUrl: string) =>
  aiSettingsSchema.safeParse({ baseUrl, model: 'llama3', apiKey: '' }).data?.baseUrl;

test.each([
  [' HTTP://Desktop.local:11434/v1/ ', 'http://desktop.local:11434/v1'],
  ['https://example.com/Api/chat/completions/', 'https://example.com/Api'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('normalizes "%s"', (baseUrl, expected) => {
  expect(parseBaseUrl(baseUrl)).toBe(expected);
});

test.each([
  '',
  'localhost:11434',
  'ftp://example.com',
  'http://',
  'http://a b',
  'https://user:secret@example.com',
  'https://example.com/v1?key=secret',
])('rejects "%s"', (baseUrl) => {
  expect(parseBaseUrl(baseUrl)).toBeUndefined();
});
