import type { IncomingHttpHeaders } from 'node:http';

/** A provider's POST to us, with the body as the bytes that were signed. `path` includes any query. */
export type IncomingCall = { path: string; headers: IncomingHttpHeaders; body: Buffer };

export type Reply = { status: number; headers: Record<string, string>; body: object };
