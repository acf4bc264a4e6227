import { SOCKET_HEARTBEAT_MS } from '@road-inspect/domain';
import type { Change } from '../../adapters/events/change';
import { indexEvents } from '../network/revisions';
import type { Services } from '../services';
import { Audience, type Listener } from './audience';

export interface LiveHub {
  /** Returns a function that unsubscribes. */
  join(listener: Listener): () => void;
  stop(): Promise<void>;
}

/** Turns the committed changes of every process into events for this process's sockets. */
export async function startLiveHub(
  services: Services,
  onError: (error: unknown) => void,
): Promise<LiveHub> {
  const audiences = new Map<string, Audience>();

  function route(change: Change | null): void {
    if (change === null) {
      for (const audience of audiences.values()) audience.tellStale();
      return;
    }
    const audience = audiences.get(change.orgId);
    if (change.kind === 'accounts') audience?.checkStanding().catch(onError);
    else if (change.kind === 'bulk') audience?.tellStale();
    else if (change.kind === 'recounts') audience?.recounted(change.recounts);
    else audience?.recordsChanged(change.kind, change.ids);
  }

  const stopListening = await services.database.listen(route);
  const tellCaughtUp = (orgId: string): void => route({ kind: 'bulk', orgId });
  indexEvents.on('caughtUp', tellCaughtUp);
  // Access also ends by the clock alone, with no change to announce it.
  const heartbeat = setInterval(() => {
    for (const audience of audiences.values()) {
      audience.tellAll({ type: 'heartbeat', serverTime: services.now() });
      audience.checkStanding().catch(onError);
    }
  }, SOCKET_HEARTBEAT_MS);

  return {
    join(listener) {
      const { orgId } = listener.caller;
      const audience = audiences.get(orgId) ?? new Audience(services, orgId, onError);
      audiences.set(orgId, audience);
      audience.listeners.add(listener);
      return () => void audience.listeners.delete(listener);
    },
    stop() {
      clearInterval(heartbeat);
      indexEvents.off('caughtUp', tellCaughtUp);
      return stopListening();
    },
  };
}
