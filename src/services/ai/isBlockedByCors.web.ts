/**
 * A browser reports a CORS refusal and a connection failure as the same network error. A `no-cors`
 * request to `url`, with no body or key, resolves only when the server is reachable.
 */
export async function isBlockedByCors(url: string, signal: AbortSignal): Promise<boolean> {
  try {
    await fetch(url, { method: 'HEAD', mode: 'no-cors', credentials: 'omit', signal });
    return true;
  } catch {
    return false;
  }
}
