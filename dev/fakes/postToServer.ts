export type SignedCall = { headers: Record<string, string>; body: string };

/** As long as Midtrans waits for the answer to a notice. */
const TIMEOUT_MS = 15_000;

/** Delivers a provider's call, and gives the server's HTTP status. */
export async function postToServer(serverUrl: string | null, path: string, call: SignedCall): Promise<number> {
  if (serverUrl === null) throw new Error('Call deliverTo first');

  const response = await fetch(serverUrl + path, { method: 'POST', ...call, signal: AbortSignal.timeout(TIMEOUT_MS) });
  // Reading the body frees the connection for the next call.
  await response.arrayBuffer();
  return response.status;
}
