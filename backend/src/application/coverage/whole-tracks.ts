import { clockFault, problem, type NewPatrol } from '@road-inspect/domain';
import type { Queries } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import type { TrackRow } from '../../adapters/database/tables/coverage';
import { sha256, uuidOfHash } from '../../adapters/hash';
import type { Caller } from '../accounts/callers';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { cleanTrack, type Fix } from './matching/clean-track';
import { forEachInSlices } from './matching/time-slices';
import { encodeRuns, windowsReading } from './track-windows';

type Traveller = Pick<TrackRow, 'orgId' | 'vehicleId' | 'userId' | 'name'>;

/** A finished journey as tracks that wait to be matched. The same journey gives the same ids. */
export async function tracksOfJourney(
  traveller: Traveller,
  fixes: readonly Fix[],
): Promise<TrackRow[]> {
  const windows = new Map<number, Fix[]>();
  for (const fix of fixes) {
    for (const startAt of windowsReading(fix.recordedAt)) {
      const window = windows.get(startAt);
      if (window) window.push(fix);
      else windows.set(startAt, [fix]);
    }
  }
  const tracks: TrackRow[] = [];
  await forEachInSlices(windows, ([startAt, window]) => {
    const cleaned = cleanTrack(window);
    if (cleaned.length === 0) return;
    const runs = encodeRuns(cleaned);
    const id = uuidOfHash(sha256(`${traveller.vehicleId ?? traveller.userId} ${startAt} ${runs}`));
    tracks.push({ ...traveller, id, startAt, runs, passedM: 0, isDue: 1, readAt: 0 });
  });
  return tracks;
}

/** Returns how many were not stored yet. */
export async function insertTracks(db: Queries, tracks: readonly TrackRow[]): Promise<number> {
  const inserted = await insertMany(db, 'tracks', tracks, (insert) =>
    insert.onConflict((conflict) => conflict.doNothing()).returning('id'),
  );
  return inserted.length;
}

export async function savePatrol(
  { database, now }: Services,
  { orgId, user }: Caller,
  patrol: NewPatrol,
): Promise<void> {
  const { id } = patrol;
  const requestHash = requestHashOf(user.id, patrol);
  // A clock that runs ahead must neither lose the patrol nor date a survey in the future.
  const aheadMs = Math.max(0, ...patrol.fixes.map(([, , time]) => time - now()));
  const fixes = patrol.fixes.map(([lng, lat, time]) => ({ lng, lat, recordedAt: time - aheadMs }));
  for (const { recordedAt } of fixes) {
    const fault = clockFault('recordedAt', recordedAt, now());
    if (fault) throw problem('invalid_input', fault);
  }
  const traveller = { orgId, vehicleId: null, userId: user.id, name: user.displayName };
  const tracks = await tracksOfJourney(traveller, fixes);
  await database.write(async ({ db, lock }) => {
    await lock(`patrol ${id}`);
    if (await isRepeatedCreate(db, 'patrols', id, requestHash)) return;
    await db.insertInto('patrols').values({ id, orgId, userId: user.id, requestHash }).execute();
    await insertTracks(db, tracks);
  });
}
