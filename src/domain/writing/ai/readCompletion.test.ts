import { readCompletion } from './readCompletion';

const BASE_URL = 'http://127.0.0.1:11434/v1';
const readChoice = (choice: object) =>
  readCompletion({ status: 200, body: { choices: [choice] } }, BASE_URL);

test.each([
  '<think>Plan.</think>\nBuilt it',
  'Plan.</think>Built it',
  '<think>a</think>Built <think>b</think>it',
  'Built it<think>Plan',
])('removes the reasoning from %j', (content) => {
  expect(readChoice({ message: { content } })).toEqual({ status: 'success', text: 'Built it' });
});

test.each([
  [{ message: { content: null } }, 'emptyReply'],
  [{ message: { content: null, refusal: 'No.' } }, 'refusal'],
  [{ message: { content: 'I cannot help with that.' } }, 'refusal'],
  [{ message: { content: 'Dear Hiring' }, finish_reason: 'length' }, 'truncatedReply'],
])('reads the choice %j as %s', (choice, failure) => {
  expect(readChoice(choice)).toEqual({ status: 'failure', failure });
});

test.each([
  [429, '', 'rateLimited'],
  [404, '404 page not found', 'wrongPath'],
  [200, '<!doctype html>', 'wrongPath'],
  [400, { error: { message: 'Invalid model name' } }, 'unknownModel'],
  [200, { choices: [] }, 'serverError'],
])('reads status %d with the body %j as %s', (status, body, failure) => {
  expect(readCompletion({ status, body }, BASE_URL)).toEqual({ status: 'failure', failure });
});
