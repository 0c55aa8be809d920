/** A native request is not subject to CORS. */
export async function isBlockedByCors(_url: string, _signal: AbortSignal): Promise<boolean> {
  return false;
}
