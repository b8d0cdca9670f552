/** Calls the server over HTTP, as the holder of `token` or as a stranger. */
export function createClient(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown) {
    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (body !== undefined) headers.set('content-type', 'application/json');
    const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, headers: response.headers, body: JSON.parse(await response.text()) };
  }

  return {
    get: (path: string) => send('GET', path),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body?: unknown) => send('PUT', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
  };
}

export type Client = ReturnType<typeof createClient>;

/** The body of a call that a test's set-up needs to succeed. */
export async function succeeding(call: ReturnType<Client['get']>) {
  const { status, body } = await call;
  if (status !== 200) throw new Error(`Expected 200, and got ${status}: ${JSON.stringify(body)}`);
  return body;
}
