import {
  ENDPOINTS,
  LIMITS,
  problemBodySchema,
  typeUrlValues,
  type Endpoint,
  type EndpointName,
} from '@road-inspect/domain';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { acceptingOldIndexes } from '../application/network/revisions';
import type { Services } from '../application/services';
import { HANDLERS } from '../routers/handlers';
import { authorize } from './authorize';
import { sendTile } from './tile-replies';

type AnyHandler = (services: Services, principal: unknown, input: object) => unknown;

function schemaOf(
  name: string,
  { path, summary, access, params, query, body, response }: Endpoint,
): FastifySchema {
  return {
    operationId: name,
    summary,
    tags: [path.split('/')[1] ?? ''],
    security:
      access === 'public' ? [] : [access === 'api_key' ? { apiKey: [] } : { accessToken: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: { 200: response, '4xx': problemBodySchema },
  };
}

/** One route for each entry of the contract, with its access rule checked before its body is read. */
export function registerEndpointRoutes(app: FastifyInstance, services: Services): void {
  const principals = new WeakMap<FastifyRequest, unknown>();
  for (const [name, endpoint] of Object.entries(ENDPOINTS) as [EndpointName, Endpoint][]) {
    const handler = HANDLERS[name] as AnyHandler;
    const isTile = endpoint.path.endsWith('/:z/:x/:y');
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(name, endpoint),
      bodyLimit: endpoint.access === 'api_key' ? LIMITS.ingestBodyBytes : LIMITS.jsonBodyBytes,
      onRequest: async (request) => {
        principals.set(request, await authorize(services, request, endpoint.access));
      },
      preValidation: async (request) => {
        if (endpoint.params) request.params = typeUrlValues(endpoint.params, request.params);
        if (endpoint.query) request.query = typeUrlValues(endpoint.query, request.query);
        request.body ??= {};
      },
      handler: async (request, reply) => {
        const input = {
          ...(endpoint.body && (request.body as object)),
          ...(endpoint.query && (request.query as object)),
          ...(request.params as object),
        };
        const given = endpoint.method === 'GET' ? acceptingOldIndexes(services) : services;
        const output = await handler(given, principals.get(request), input);
        return isTile ? sendTile(request, reply, output as object) : output;
      },
    });
  }
}
