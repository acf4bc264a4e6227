import { batchesOf } from '../adapters/database/batches';
import type { Queries } from '../adapters/database/database';
import { isOneOf } from '../adapters/database/one-of';
import type { TrackRow } from '../adapters/database/tables/coverage';
import type { VehicleRow } from '../adapters/database/tables/fleet';
import { pickByName } from '../application/administration/organizations';
import { matchDueTracks, matchTrack } from '../application/coverage/match-tracks';
import {
  lengthOfExtents,
  mergeExtents,
  type Extent,
  type RoadPass,
} from '../application/coverage/matching/passes-of';
import { insertTracks, tracksOfJourney } from '../application/coverage/whole-tracks';
import type { Services } from '../application/services';
import { groupBy } from '../application/streets/grouping';
import { quoted, refusal, type SkippedRow } from './faults';
import { areaOfRoads, type ImportRequest } from './import-file';
import type { ReadOptions } from './options';
import { readTrackFile } from './track-file';

const TRACKS_PER_WRITE = 100;

export interface TrackRequest
  extends ReadOptions, Pick<ImportRequest, 'file' | 'organization' | 'dryRun' | 'onRead'> {
  /** Its name or id. */
  vehicle: string;
}

export interface TrackResult {
  fixes: number;
  /** False when all of it had been imported before. */
  isNew: boolean;
  /** The roads that it passed, and the length of them that it covered. */
  roads: number;
  lengthM: number;
  skipped: SkippedRow[];
}

async function findSurveyVehicle(db: Queries, orgId: string, given: string): Promise<VehicleRow> {
  const vehicles = await db.selectFrom('vehicles').selectAll().where('orgId', '=', orgId).execute();
  const vehicle = pickByName(vehicles, given, 'vehicle');
  if (!vehicle.deviceId)
    throw refusal(
      `${quoted(vehicle.name)} carries no camera, so its tracks survey nothing. Add one with "device add NAME", and fit it with "vehicle set ${quoted(vehicle.name)} --device NAME".`,
    );
  return vehicle;
}

/** Stores a survey's track and returns once it is matched. A repeat finishes what a stopped one began. */
export async function importTrack(services: Services, request: TrackRequest): Promise<TrackResult> {
  const { database } = services;
  const { id: orgId, timeZone } = request.organization;
  const { id: vehicleId, name } = await findSurveyVehicle(database.read, orgId, request.vehicle);
  const area = await areaOfRoads(services, orgId);
  if (!area) throw refusal('There are no roads to match the track to. Import the roads first.');
  const { fixes, reading } = await readTrackFile(request.file, request, {
    timeZone,
    area,
    now: services.now(),
  });
  const tracks = await tracksOfJourney({ orgId, vehicleId, userId: null, name }, fixes);
  if (tracks.length === 0)
    reading.notices.push(
      'The track shows no travel: a pass needs a position at least once a minute, while moving.',
    );
  request.onRead?.(reading.finder.used, reading.notices);

  let newCount = 0;
  for (const batch of batchesOf(request.dryRun ? [] : tracks, TRACKS_PER_WRITE))
    newCount += await database.write(({ db }) => insertTracks(db, batch));
  if (!request.dryRun) await matchDueTracks(services, orgId);
  const passes = request.dryRun
    ? await previewPasses(database.read, tracks)
    : await storedPasses(database.read, tracks);
  const byRoad = [...groupBy(passes, ({ roadId }) => roadId).values()];
  const covered = byRoad.flatMap((onRoad) =>
    mergeExtents(onRoad.flatMap(({ extents }) => extents)),
  );
  return {
    fixes: fixes.length,
    isNew: request.dryRun === true || newCount > 0 || tracks.length === 0,
    roads: byRoad.length,
    lengthM: Math.round(lengthOfExtents(covered)),
    skipped: reading.skipped.sort((one, other) => one.row - other.row),
  };
}

async function previewPasses(db: Queries, tracks: TrackRow[]): Promise<RoadPass[]> {
  const passes: RoadPass[] = [];
  for (const track of tracks) passes.push(...(await matchTrack(db, track)).passes);
  return passes;
}

async function storedPasses(db: Queries, tracks: TrackRow[]): Promise<RoadPass[]> {
  const ids = tracks.map(({ id }) => id);
  const rows = await db
    .selectFrom('passes')
    .selectAll()
    .where(isOneOf(db, 'trackId', ids))
    .execute();
  return rows.map((row) => ({ ...row, extents: JSON.parse(row.extents) as Extent[] }));
}
