import type { FileFolder } from '@/src/services/file-folder';
import { assetRecords } from '../assets/asset-records';
import { boundedFolder } from '../cache/bounded-folder';
import { defectRecords } from '../defects/defect-records';
import { perSession, type Session } from '../session/session';
import { MapTiles } from './map-tiles';
import { tileStoreIn } from './tile-store';

const MAX_RECENT_BYTES = 30 * 1024 * 1024;
/** The socket opens just after the first tiles are asked for. Checking those again can wait until they are drawn. */
const FIRST_CHECK_AFTER_MS = 2000;

/** The tiles of saved areas, which stay until their area is removed. */
export function savedTilesFolder({ cacheFiles }: Session): FileFolder {
  return cacheFiles.folder('saved-tiles', 'durable');
}

export const mapTilesOf = perSession((session) => {
  const recent = boundedFolder(session.cacheFiles.folder('tiles', 'purgeable'), MAX_RECENT_BYTES);
  const tiles = new MapTiles(
    session.api,
    tileStoreIn(recent, savedTilesFolder(session)),
    session.now,
    () => defectRecords(session).known().values(),
  );
  const firstCheckAt = Date.now() + FIRST_CHECK_AFTER_MS;
  let check: ReturnType<typeof setTimeout> | undefined;
  session.onEnd(
    // Events, and the replies to this user's own changes, which come even when the socket cannot.
    defectRecords(session).onChange((defects) =>
      tiles.defectsChanged(defects, session.connection.store.getState().live === 'live'),
    ),
    defectRecords(session).saved.subscribe(() => tiles.catchUp()),
    session.live.on('recount', (recounts) => tiles.defectsRecounted(recounts)),
    assetRecords(session).onChange((assets) => tiles.assetsChanged(assets)),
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
  );
  return tiles;
});
