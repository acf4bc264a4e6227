import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { boundsOfPositions, toPosition, type Bounds } from '@road-inspect/domain';
import { sql } from 'kysely';
import type { TrackRow } from '../../adapters/database/tables/coverage';
import { loadRoadIndex, type IndexedRoad } from '../network/road-index';
import type { Services } from '../services';
import { matchDueTracks } from './match-tracks';
import type { Run } from './matching/clean-track';
import { forEachInSlices } from './matching/time-slices';
import { decodeRuns } from './track-windows';

/** Squares are a hundredth of a degree, about a kilometre. */
const SQUARES_PER_DEGREE = 100;
/** A fix can be matched to a road this many degrees away, at any inhabited latitude. */
const REACH_DEGREES = 0.001;
const TRACKS_PER_READ = 200;

type Checksums = Record<string, number>;

function squaresOf([west, south, east, north]: Bounds, margin = 0): string[] {
  const squareOf = (degrees: number): number => Math.floor(degrees * SQUARES_PER_DEGREE);
  const squares: string[] = [];
  for (let x = squareOf(west - margin); x <= squareOf(east + margin); x++)
    for (let y = squareOf(south - margin); y <= squareOf(north + margin); y++)
      squares.push(`${x},${y}`);
  return squares;
}

async function checksumsOf(roads: readonly IndexedRoad[]): Promise<Checksums> {
  const checksums: Checksums = {};
  await forEachInSlices(roads, ({ id, lines }) => {
    let checksum = Number.parseInt(id.slice(0, 8), 16);
    for (const degrees of lines.flat())
      checksum = (Math.imul(checksum, 31) + Math.round(degrees * 1e7)) | 0;
    // A track along a long straight line has no fix near its vertices.
    const squares = new Set<string>();
    for (const line of lines) {
      for (let at = 0; at + 3 < line.length; at += 2) {
        const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = line.slice(at, at + 4);
        const steps =
          Math.ceil(Math.max(Math.abs(x2 - x1), Math.abs(y2 - y1)) / REACH_DEGREES) || 1;
        for (let step = 0; step <= steps; step++) {
          const [x, y] = [x1 + ((x2 - x1) * step) / steps, y1 + ((y2 - y1) * step) / steps];
          for (const square of squaresOf([x, y, x, y])) squares.add(square);
        }
      }
    }
    for (const square of squares) checksums[square] = ((checksums[square] ?? 0) + checksum) | 0;
  });
  return checksums;
}

/** After roads have changed, matches again the tracks that ran where a line was added, moved or retired. */
export async function rematchTracks(services: Services, orgId: string): Promise<void> {
  const { database } = services;
  const current = await checksumsOf((await loadRoadIndex(database.read, orgId)).items);
  const stored = await database.read
    .selectFrom('matchedNetworks')
    .select('squares')
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  const former = stored && (JSON.parse(stored.squares) as Checksums);
  const isAffected = (run: Run): boolean =>
    run.length > 0 &&
    squaresOf(boundsOfPositions(run.map(toPosition)), REACH_DEGREES).some(
      (square) => !former || former[square] !== current[square],
    );

  for (
    let after: Pick<TrackRow, 'startAt' | 'id'> | undefined = { startAt: 0, id: orgId };
    after;
  ) {
    const tracks: Pick<TrackRow, 'startAt' | 'id' | 'runs'>[] = await database.read
      .selectFrom('tracks')
      .select(['id', 'startAt', 'runs'])
      .where('orgId', '=', orgId)
      .where(sql<boolean>`(start_at, id) > (${after.startAt}, ${after.id})`)
      .orderBy('startAt')
      .orderBy('id')
      .limit(TRACKS_PER_READ)
      .execute();
    const ids = tracks.filter(({ runs }) => decodeRuns(runs).some(isAffected)).map(({ id }) => id);
    if (ids.length > 0)
      await database.write(({ db }) =>
        db.updateTable('tracks').set({ isDue: 1 }).where('id', 'in', ids).execute(),
      );
    after = tracks.at(-1);
    await yieldToRequests();
  }
  const squares = JSON.stringify(current);
  await database.write(({ db }) =>
    db
      .insertInto('matchedNetworks')
      .values({ orgId, squares })
      .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ squares }))
      .execute(),
  );
  await matchDueTracks(services, orgId);
}
