import type { FileFolder } from '@/src/services/file-folder';
import { boundedFolder } from '../cache/bounded-folder';
import { defectCacheOf } from '../defects/defect-cache';
import { perSession, type Session } from '../session/session';
import { MapTiles } from './map-tiles';
import { tileStoreIn } from './tile-store';

const MOST_RECENT_BYTES = 30 * 1024 * 1024;
/** The socket opens just after the first tiles are asked for. Checking those again can wait until they are drawn. */
const FIRST_CHECK_AFTER_MS = 2000;

/** The tiles of saved areas, which stay until their area is removed. */
export function savedTilesFolder({ cacheFiles }: Session): FileFolder {
  return cacheFiles.folder('saved-tiles', 'durable');
}

export const mapTilesOf = perSession((session) => {
  const recent = boundedFolder(session.cacheFiles.folder('tiles', 'purgeable'), MOST_RECENT_BYTES);
  const tiles = new MapTiles(
    session.api,
    tileStoreIn(recent, savedTilesFolder(session)),
    session.now,
  );
  const firstCheckAt = Date.now() + FIRST_CHECK_AFTER_MS;
  let check: ReturnType<typeof setTimeout> | undefined;
  const stops = [
    // Events, and the replies to this user's own changes, which come even when the socket cannot.
    defectCacheOf(session).onChange((defects) =>
      tiles.defectsChanged(defects, session.connection.store.getState().live === 'live'),
    ),
    session.live.on('recount', (recounts) => tiles.defectsRecounted(recounts)),
    session.live.on('asset', (events) => tiles.assetsChanged(events.map(({ record }) => record))),
    session.live.on('stale', () => {
      clearTimeout(check);
      check = setTimeout(
        () => tiles.markAllStale(),
        Math.min(FIRST_CHECK_AFTER_MS, firstCheckAt - Date.now()),
      );
    }),
    () => clearTimeout(check),
    session.connection.onReconnect(() => tiles.markAllStale()),
    () => tiles.stop(),
  ];
  for (const stop of stops) session.onEnd(stop);
  return tiles;
});
