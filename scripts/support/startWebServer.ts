import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves a web build on loopback, as a static host would. `port` 0 picks a free port. */
export async function startWebServer(
  directory: string,
  port: number,
): Promise<{ url: string; close: () => void }> {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close(),
  };
}
