import type { Session } from '../session/session';
import { Unreachable } from '../unreachable';

/** Someone standing at the roadside does not wait for a timeout when the server is known to be out of reach. */
export async function fromServerOrPhone<Answer>(
  { connection }: Session,
  fromServer: () => Promise<Answer>,
  fromPhone: () => Promise<Answer>,
): Promise<Answer> {
  if (!connection.online) return fromPhone();
  return fromServer().catch((error: unknown) => {
    if (error instanceof Unreachable) return fromPhone();
    throw error;
  });
}
