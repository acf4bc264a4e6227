import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from './services';

/** Starts with the server and returns a function that stops it. Several instances may run one at the same time. */
export type BackgroundJob = (
  services: Services,
  onError: (error: unknown) => void,
) => () => Promise<void>;

/** Does `work` at the start and again after each pause. Stopping waits for the round under way. */
export function repeatingJob(
  pauseMs: number,
  work: (services: Services, stopping: AbortSignal) => Promise<void>,
): BackgroundJob {
  return (services, onError) => {
    const stopper = new AbortController();
    const { signal } = stopper;
    async function repeat(): Promise<void> {
      while (!signal.aborted) {
        await work(services, signal).catch(onError);
        await sleep(pauseMs, undefined, { signal, ref: false }).catch(() => undefined);
      }
    }
    const running = repeat();
    return () => {
      stopper.abort();
      return running;
    };
  };
}
