import {
  ENDPOINTS,
  Problem,
  problemBodySchema,
  toHttpCall,
  type EndpointName,
  type InputOf,
  type OutputOf,
  type Role,
} from '@road-inspect/domain';
import { DEMO_PASSWORD } from '../../backend/src/demo/accounts';

export function credentialsOf(role: Role): { email: string; password: string } {
  return { email: `${role}@demo.test`, password: DEMO_PASSWORD };
}

/** A refusal rejects with a `Problem`. */
export async function replyOf<Reply>(response: Response): Promise<Reply> {
  const reply: unknown = await response.json();
  if (!response.ok) throw new Problem(response.status, problemBodySchema.parse(reply));
  return reply as Reply;
}

/** Calls a server over HTTP, with an access token or an API key. */
export class Client {
  constructor(
    readonly url: string,
    readonly token = '',
  ) {}

  async call<Name extends EndpointName>(
    name: Name,
    input?: InputOf<Name>,
  ): Promise<OutputOf<Name>> {
    const { path, body } = toHttpCall(ENDPOINTS[name], input as object);
    const response = await fetch(`${this.url}/api${path}`, {
      method: ENDPOINTS[name].method,
      headers: {
        authorization: `Bearer ${this.token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    return replyOf(response);
  }
}

export async function signIn(url: string, role: Role): Promise<Client> {
  const { accessToken } = await new Client(url).call('login', credentialsOf(role));
  return new Client(url, accessToken);
}
