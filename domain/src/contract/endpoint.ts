import type { z } from 'zod';
import type { Action } from '../rules/permissions';

/** Who may call: anyone, the holder of an ingest key, or a user whose role allows the action. */
export type Access = 'public' | 'api_key' | Action;

export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH';
  /** Below `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  /** Lists travel as comma-separated values. */
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

export type EndpointTable = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';
type Given<E, P extends Part> = E extends Record<P, z.ZodType> ? z.input<E[P]> : unknown;
type Parsed<E, P extends Part> = E extends Record<P, z.ZodType> ? z.output<E[P]> : unknown;

/** What a caller passes: path, query and body fields in one object. */
export type EndpointInput<E> = Given<E, 'params'> & Given<E, 'query'> & Given<E, 'body'>;
/** The same object once validated, as a handler receives it. */
export type ParsedEndpointInput<E> = Parsed<E, 'params'> & Parsed<E, 'query'> & Parsed<E, 'body'>;
export type EndpointOutput<E extends Endpoint> = z.output<E['response']>;

export interface HttpCall {
  path: string;
  body: Record<string, unknown> | undefined;
}

/** Sorts a caller's fields into the path, the query string and the body. */
export function toHttpCall(endpoint: Endpoint, input: object = {}): HttpCall {
  let path = endpoint.path;
  const query: string[] = [];
  const body: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(input) as [string, unknown][]) {
    if (value === undefined) continue;
    const isParam = endpoint.params !== undefined && name in endpoint.params.shape;
    const isQuery = endpoint.query !== undefined && name in endpoint.query.shape;
    if (isParam) path = path.replace(`:${name}`, encodeURIComponent(String(value)));
    else if (isQuery) query.push(`${name}=${encodeURIComponent(String(value))}`);
    else body[name] = value;
  }
  return {
    path: query.length > 0 ? `${path}?${query.join('&')}` : path,
    body: endpoint.method === 'GET' ? undefined : body,
  };
}
