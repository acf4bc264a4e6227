import { setTimeout as sleep, setImmediate as yieldToRequests } from 'node:timers/promises';
import { SECOND_MS } from '@road-inspect/domain';
import { sql } from 'kysely';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import type { TrackRow } from '../../adapters/database/tables/coverage';
import { cachedUntilRevised } from '../network/revisions';
import { loadRoadIndex } from '../network/road-index';
import { repeatingJob } from '../repeating-job';
import type { Services } from '../services';
import { groupBy } from '../streets/grouping';
import { matchRun } from './matching/match-run';
import { passesOf } from './matching/passes-of';
import { buildRouteGraph } from './matching/route-graph';
import { readPingQueue, trackOfPings } from './ping-tracks';
import { roadsRevisionOf, savePasses, type MatchedTrack } from './save-passes';
import { decodeRuns, encodeRuns, WINDOW_MS } from './track-windows';

const ROUND_EVERY_MS = 2 * SECOND_MS;
/** Matching is saved, and gives way, after this long or this many passes. */
const SLICE_MS = 20;
const PASSES_PER_SLICE = 80;
/** Beside a busy server, matching rests this many times as long as it worked. */
const REST_RATIO = 9;
const BUSY_FROM = 0.3;
const DUE_TRACKS_PER_READ = 50;

const loadRouteGraph = cachedUntilRevised(['roads'], async (db, orgId) => {
  const revision = await roadsRevisionOf(db, orgId);
  return { revision, graph: await buildRouteGraph((await loadRoadIndex(db, orgId)).items) };
});

export async function matchTrack(db: Queries, track: TrackRow): Promise<MatchedTrack> {
  const { graph, revision } = await loadRouteGraph(db, track.orgId);
  const parts = decodeRuns(track.runs).flatMap((run) => matchRun(graph, run));
  const spans = parts.flatMap((part) => part.spans);
  // Where a vehicle's pings left the network is not kept for longer than they are.
  const runs = track.isDue ? track.runs : encodeRuns(parts.map(({ fixes }) => fixes));
  const passes = passesOf(spans, track.startAt, track.startAt + WINDOW_MS);
  return { track: { ...track, runs }, revision, passes };
}

/** Matches tracks as they are given, and saves them a slice at a time. */
class Matching {
  private matched: MatchedTrack[] = [];
  private sliceStart = performance.now();

  constructor(
    private readonly services: Services,
    private readonly rest: (workedMs: number) => Promise<unknown>,
  ) {}

  async add(track: TrackRow): Promise<void> {
    this.matched.push(await matchTrack(this.services.database.read, track));
    await this.giveWay();
  }

  async giveWay(): Promise<void> {
    const passCount = this.matched.reduce((sum, { passes }) => sum + passes.length, 0);
    if (passCount < PASSES_PER_SLICE && performance.now() - this.sliceStart < SLICE_MS) return;
    await yieldToRequests();
    await this.save();
    await this.rest(performance.now() - this.sliceStart);
    this.sliceStart = performance.now();
  }

  async save(): Promise<void> {
    for (const [orgId, tracks] of groupBy(this.matched.splice(0), ({ track }) => track.orgId))
      await this.services.database.write((transaction) =>
        savePasses(transaction, orgId, tracks, this.services.now()),
      );
  }
}

/** The queue's rows go last, so a round that is cut short is done again. */
async function matchQueuedPings(
  { database }: Services,
  matching: Matching,
  stopping?: AbortSignal,
): Promise<void> {
  const { rowIds, windowsByVehicle } = await readPingQueue(database.read);
  for (const [id, starts] of windowsByVehicle) {
    const vehicle = await database.read
      .selectFrom('vehicles')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!vehicle?.deviceId) continue;
    for (const startAt of starts) {
      if (stopping?.aborted) return;
      const track = await trackOfPings(
        database.read,
        { ...vehicle, deviceId: vehicle.deviceId },
        startAt,
      );
      await (track ? matching.add(track) : matching.giveWay());
    }
  }
  await matching.save();
  for (const ids of batchesOf(rowIds)) {
    await database.write(({ db }) =>
      db.deleteFrom('unmatchedPings').where('id', 'in', ids).execute(),
    );
    await yieldToRequests();
  }
}

/** Phones are told to fetch again afterwards, since no event carries a road. */
async function matchDue(
  { database }: Services,
  matching: Matching,
  orgId?: string,
  stopping?: AbortSignal,
): Promise<void> {
  const changedOrgIds = new Set<string>();
  while (!stopping?.aborted) {
    const tracks = await database.read
      .selectFrom('tracks')
      .selectAll()
      .where('isDue', '=', sql.lit(1))
      .$if(orgId !== undefined, (query) => query.where('orgId', '=', orgId ?? ''))
      .limit(DUE_TRACKS_PER_READ)
      .execute();
    if (tracks.length === 0) break;
    for (const track of tracks) {
      changedOrgIds.add(track.orgId);
      await matching.add(track);
    }
    await matching.save();
  }
  for (const id of changedOrgIds)
    await database.write(async ({ announce }) => announce({ kind: 'bulk', orgId: id }));
}

/** Returns once the organization's patrols and imported tracks are all matched. */
export function matchDueTracks(services: Services, orgId: string): Promise<void> {
  return matchDue(services, new Matching(services, () => yieldToRequests()), orgId);
}

/** Rests for as long as it worked, and for much longer if requests filled that time. */
async function restFromMatching(workedMs: number): Promise<void> {
  const restMs = Math.min(workedMs, 5 * SLICE_MS);
  const before = performance.eventLoopUtilization();
  await sleep(restMs);
  if (performance.eventLoopUtilization(before).utilization > BUSY_FROM)
    await sleep((REST_RATIO - 1) * restMs);
}

/** One round of the background job. */
export async function matchWaitingTracks(
  services: Services,
  stopping?: AbortSignal,
): Promise<void> {
  const matching = new Matching(services, restFromMatching);
  await matchQueuedPings(services, matching, stopping);
  await matchDue(services, matching, undefined, stopping);
}

export const trackMatching = repeatingJob(ROUND_EVERY_MS, matchWaitingTracks);
