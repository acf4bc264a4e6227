import type { LatLng } from '@road-inspect/domain';
import { FakeBackend } from '../fake/fake-backend';
import { memoryCacheFiles, memoryStore } from './memory-device';

type Watcher = (location: object) => void;

function freshPhone() {
  const backend = new FakeBackend();
  const watchers = new Set<Watcher>();
  const gps = {
    permission: 'granted' as 'granted' | 'denied' | 'undetermined',
    watchers,
    /** Given to each new watcher. Null for a GPS that never answers. */
    last: null as object | null,
    moveTo({ lat, lng }: LatLng, { accuracyM = 5, ageMs = 0 } = {}) {
      gps.last = {
        coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
        timestamp: Date.now() - ageMs,
      };
      watchers.forEach((watcher) => watcher(gps.last!));
    },
  };
  return {
    backend,
    gps,
    storage: memoryStore(),
    secrets: memoryStore(),
    cacheFiles: memoryCacheFiles(() => backend.isReachable),
    languageTag: 'en-GB',
  };
}

/** What the native stand-ins read. It is made anew before each screen test. */
export const phone = freshPhone();

export function resetPhone() {
  Object.assign(phone, freshPhone());
}
