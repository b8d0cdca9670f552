import type { Route } from '@qris/core/api/route';
import type { z } from 'zod';

export type UrlFields = Record<string, string | number | boolean | undefined>;

/** One of core's routes, with a name for each type that its schemas give. */
export type TypedRoute<Reply, Params, Query, Body> = Pick<Route, 'method' | 'url'> & {
  schema: {
    params?: z.ZodType<unknown, Params>;
    querystring?: z.ZodType<unknown, Query>;
    body?: z.ZodType<unknown, Body>;
    response: { 200: z.ZodType<Reply> };
  };
};

export type ApiRequest<Params = UrlFields, Query = UrlFields, Body = unknown> = {
  params?: Params;
  query?: Query;
  body?: Body;
};

/** A route's URL with its parameters filled in and its query appended. */
export function pathOf(routeUrl: string, { params = {}, query = {} }: ApiRequest): string {
  const path = routeUrl.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length === 0 ? path : `${path}?${pairs.join('&')}`;
}
