import { may, problem, type Access } from '@road-inspect/domain';
import type { FastifyRequest } from 'fastify';
import {
  callerOfAccessToken,
  holderOfApiKey,
  type Caller,
  type KeyHolder,
} from '../application/accounts/callers';
import type { Services } from '../application/services';
import type { Visitor } from '../routers/handler';

export const API_KEY_HEADER = 'x-api-key';

function bearerTokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function apiKeyOf(request: FastifyRequest): string {
  return request.headers[API_KEY_HEADER]?.toString() ?? bearerTokenOf(request);
}

async function authorizeKey(services: Services, request: FastifyRequest): Promise<KeyHolder> {
  const holder = await holderOfApiKey(services, apiKeyOf(request));
  if (holder.vehicleId && request.routeOptions.schema?.operationId !== 'ingestPings')
    throw problem('forbidden', "A vehicle's key can only send that vehicle's positions");
  return holder;
}

export async function authorize(
  services: Services,
  request: FastifyRequest,
  access: Access,
): Promise<Visitor | KeyHolder | Caller> {
  if (access === 'public') return { address: request.ip };
  if (access === 'api_key') return authorizeKey(services, request);
  const caller = await callerOfAccessToken(services, bearerTokenOf(request));
  if (!may(caller.user.role, access)) throw problem('forbidden');
  return caller;
}

export async function authorizeUserOrKey(
  services: Services,
  request: FastifyRequest,
): Promise<{ orgId: string }> {
  const hasKey = API_KEY_HEADER in request.headers || bearerTokenOf(request).startsWith('rik_');
  return (await authorize(services, request, hasKey ? 'api_key' : 'view')) as KeyHolder | Caller;
}
