import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import type { ChatMessage } from '@/types/ai.types';
import { parseJson } from '@/utils/parseJson';

export const FAKE_REPLY = 'Delivered weekly sales dashboards to 25 store managers';
export const SLOW_REPLY_DELAY_MS = 50_000;

export interface FakeAiOptions {
  /** A free port when absent. */
  port?: number;
  basePath?: string;
  /** When set, a request without this bearer key gets status 401. */
  apiKey?: string;
  allowsCors?: boolean;
  createReply?: (messages: ChatMessage[]) => string;
}

export interface RecordedRequest {
  path: string;
  authorization: string | undefined;
  body: { model?: string; messages?: ChatMessage[] };
}

export interface FakeAiEndpoint {
  baseUrl: string;
  requests: RecordedRequest[];
  /** Resolves when the next POST request has been read. */
  waitForRequest: () => Promise<unknown>;
  close: () => Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function sendContent(response: ServerResponse, content: string): void {
  sendJson(response, 200, {
    choices: [{ message: { role: 'assistant', content }, finish_reason: 'stop' }],
  });
}

function sendError(response: ServerResponse, status: number, message: string): void {
  sendJson(response, status, { error: { message } });
}

/** The `model` of a request selects the behavior. */
const BEHAVIORS: Record<string, (response: ServerResponse, reply: string) => void> = {
  'fake-reply': sendContent,
  'fake-slow': (response, reply) => {
    const timer = setTimeout(() => sendContent(response, reply), SLOW_REPLY_DELAY_MS);
    response.on('close', () => clearTimeout(timer));
  },
  'fake-hang': () => undefined,
  'fake-error': (response) => sendError(response, 500, 'Internal server error'),
  'fake-error-body': (response) => sendError(response, 200, 'Out of memory'),
  'fake-empty': (response) => sendContent(response, ''),
  'fake-think': (response) => sendContent(response, '<think>Reading the request.</think>'),
  'fake-refusal': (response) => sendContent(response, 'I’m sorry, but I can’t help with that.'),
};

/** Starts an OpenAI-compatible chat endpoint on the loopback interface. */
export async function startFakeAiEndpoint({
  port = 0,
  basePath = '/v1',
  apiKey,
  allowsCors = true,
  createReply = () => FAKE_REPLY,
}: FakeAiOptions = {}): Promise<FakeAiEndpoint> {
  const requests: RecordedRequest[] = [];

  function sendResponse(
    { path, authorization, body }: RecordedRequest,
    response: ServerResponse,
  ): void {
    if (path !== `${basePath}/chat/completions`) return sendError(response, 404, 'Not found');
    if (apiKey && authorization !== `Bearer ${apiKey}`)
      return sendError(response, 401, 'Invalid API key');
    const behavior = BEHAVIORS[body.model ?? ''];
    if (!behavior) return sendError(response, 404, `model "${body.model}" not found`);
    behavior(response, createReply(body.messages ?? []));
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (allowsCors) {
      response.setHeader('Access-Control-Allow-Origin', '*');
      response.setHeader('Access-Control-Allow-Headers', 'Authorization, Content-Type');
    }
    if (request.method !== 'POST') {
      response.writeHead(204).end();
      return;
    }
    const body = (parseJson(await readText(request)) ?? {}) as RecordedRequest['body'];
    const recordedRequest = {
      path: request.url ?? '',
      authorization: request.headers.authorization,
      body,
    };
    requests.push(recordedRequest);
    sendResponse(recordedRequest, response);
    server.emit('recorded');
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}${basePath}`,
    requests,
    waitForRequest: () => once(server, 'recorded'),
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

/** A base URL on a loopback port that was free a moment ago and has no listener. */
export async function createUnreachableBaseUrl(): Promise<string> {
  const endpoint = await startFakeAiEndpoint();
  await endpoint.close();
  return endpoint.baseUrl;
}
