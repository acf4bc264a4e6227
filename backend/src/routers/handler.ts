import type {
  Endpoint,
  EndpointOutput,
  EndpointTable,
  ParsedEndpointInput,
} from '@road-inspect/domain';
import type { Caller, KeyHolder } from '../application/accounts/callers';
import type { Services } from '../application/services';

export interface Visitor {
  address: string;
}

type Principal<E extends Endpoint> = E['access'] extends 'public'
  ? Visitor
  : E['access'] extends 'api_key'
    ? KeyHolder
    : Caller;

/** Runs after the endpoint's access rule and schemas have been enforced. */
export type Handler<E extends Endpoint> = (
  services: Services,
  principal: Principal<E>,
  input: ParsedEndpointInput<E>,
) => Promise<EndpointOutput<E>> | EndpointOutput<E>;

export type Handlers<Table extends EndpointTable> = { [Name in keyof Table]: Handler<Table[Name]> };
