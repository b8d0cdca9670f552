import type { z } from 'zod';

/** `signedIn` needs a session, with or without a shop. `member` is a shop's owner or cashier. */
export type Access = 'anyone' | 'signedIn' | 'member' | 'owner';

/** One call of the API, declared once. The server registers it, and the app calls it. */
export type Route = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** With a `:name` for each of `params`. */
  url: string;
  config: { access: Access };
  schema: {
    summary: string;
    params?: z.ZodType;
    querystring?: z.ZodType;
    body?: z.ZodType;
    response: { 200: z.ZodType };
  };
};

/** Every reply carries the server's time, as ISO 8601, because phones' clocks are often wrong. */
export const SERVER_TIME_HEADER = 'x-server-time';
