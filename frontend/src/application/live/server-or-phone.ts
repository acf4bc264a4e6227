import { logged } from '../log';
import type { Session } from '../session/session';
import { isNoAnswer } from '../unreachable';

/** On a good signal the server answers sooner, so the phone's copy does not flash by. */
export const PHONE_COPY_AFTER_MS = 500;

/** A question that the server answers best, and that the phone can answer from what it holds. */
export interface Lookup<Answer> {
  fromServer(): Promise<Answer>;
  fromPhone(): Promise<Answer>;
}

/** The server's answer, or the phone's if there is none. `meanwhile` gets the phone's while the server is slow. */
export async function fromServerOrPhone<Answer>(
  { connection }: Session,
  { fromServer, fromPhone }: Lookup<Answer>,
  meanwhile?: (answer: Answer) => void,
): Promise<Answer> {
  if (!connection.online) return fromPhone();
  let isWaiting = true;
  const timer = setTimeout(
    () =>
      fromPhone().then(
        (answer) => isWaiting && meanwhile?.(answer),
        logged('read the phone’s copy'),
      ),
    PHONE_COPY_AFTER_MS,
  );
  try {
    return await fromServer();
  } catch (error) {
    if (isNoAnswer(error)) return await fromPhone();
    throw error;
  } finally {
    isWaiting = false;
    clearTimeout(timer);
  }
}
