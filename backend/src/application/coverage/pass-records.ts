import {
  dateInZone,
  problem,
  startOfDateInZone,
  toTimestamp,
  type LatLng,
  type Organization,
  type Page,
  type ParsedInputOf,
  type Pass,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Queries } from '../../adapters/database/database';
import { isOneOf } from '../../adapters/database/one-of';
import type { PassRow, TrackRow } from '../../adapters/database/tables/coverage';
import { decodeCursor, encodeCursor } from '../cursor';
import type { Services } from '../services';
import { groupBy } from '../streets/grouping';
import { loadStreetIndex } from '../streets/street-index';
import { lengthOfExtents, mergeExtents, type Extent } from './matching/passes-of';
import { segmentsOfRoad, type MatchableRoad } from './matching/route-graph';
import { projectOnto } from './matching/segment-grid';

const PASSES_PER_PAGE = 10;

type Zoned = Pick<Organization, 'id' | 'timeZone'>;
type NamedPass = PassRow & Pick<TrackRow, 'vehicleId' | 'userId' | 'name'>;

/** Picks, from a road's passes, those that went by a place on it. */
export function passFinder<Row extends PassRow>(
  road: MatchableRoad | undefined,
  passes: Row[],
): (place: LatLng) => Row[] {
  if (!road) return () => [];
  const segments = segmentsOfRoad(road);
  const extents = passes.map((pass) => JSON.parse(pass.extents) as Extent[]);
  return (place) => {
    const [nearest] = segments
      .map((segment) => projectOnto(segment, place))
      .sort((one, other) => one.distanceM - other.distanceM);
    const alongM = nearest?.alongM ?? NaN;
    // Extents are rounded, so one that reaches the road's end may fall just short of it.
    return passes.filter((_, index) =>
      extents[index]?.some(([from, to]) => from - 1 <= alongM && alongM <= to + 1),
    );
  };
}

function namedPasses(db: Queries, roadIds: string[]) {
  return db
    .selectFrom('passes')
    .innerJoin('tracks', 'tracks.id', 'passes.trackId')
    .selectAll('passes')
    .select(['vehicleId', 'userId', 'name'])
    .where(isOneOf(db, 'roadId', roadIds))
    .orderBy('passedAt', 'desc');
}

/** One entry for each traveller and day, newest first. */
function byTravellerAndDay(newestFirst: NamedPass[], timeZone: string): Pass[] {
  const groups = groupBy(
    newestFirst,
    (pass) => (pass.vehicleId ?? pass.userId) + dateInZone(pass.passedAt, timeZone),
  );
  return [...groups.values()].flatMap((passes) => {
    const [latest] = passes;
    if (!latest) return [];
    const extents = [...groupBy(passes, ({ roadId }) => roadId).values()].flatMap((onRoad) =>
      mergeExtents(onRoad.flatMap((pass) => JSON.parse(pass.extents) as Extent[])),
    );
    return {
      passedAt: toTimestamp(latest.passedAt),
      by: latest.vehicleId ? 'camera' : 'patrol',
      name: latest.name,
      lengthM: Math.round(lengthOfExtents(extents)),
    };
  });
}

/** A page holds whole days, so it may have more entries than `limit`. */
export async function listPasses(
  { database: { read: db } }: Services,
  { id: orgId, timeZone }: Zoned,
  { id, cursor, limit = PASSES_PER_PAGE }: ParsedInputOf<'listPasses'>,
): Promise<Page<Pass>> {
  const street = (await loadStreetIndex(db, orgId)).get(id);
  if (!street) throw problem('not_found');
  const roadIds = street.roads.map((road) => road.id);
  const items: Pass[] = [];
  let before = cursor
    ? decodeCursor(cursor, z.object({ before: z.int() })).before
    : Number.MAX_SAFE_INTEGER;
  for (;;) {
    // A seek for each road, where one maximum over them all would read their whole history.
    const { latest } = await db
      .selectFrom('roads')
      .select(
        sql<
          number | null
        >`max((select max(passed_at) from passes where road_id = roads.id and passed_at < ${before}))`.as(
          'latest',
        ),
      )
      .where(isOneOf(db, 'id', roadIds))
      .executeTakeFirstOrThrow();
    if (latest === null) return { items, nextCursor: null };
    if (items.length >= limit) return { items, nextCursor: encodeCursor({ before }) };
    before = startOfDateInZone(dateInZone(latest, timeZone), timeZone);
    const day = await namedPasses(db, roadIds)
      .where('passedAt', '>=', before)
      .where('passedAt', '<=', latest)
      .execute();
    items.push(...byTravellerAndDay(day, timeZone));
  }
}

/** The passes that went by a place on a road between two times, newest first. */
export async function passesAt(
  db: Queries,
  { id: orgId, timeZone }: Zoned,
  place: LatLng & { roadId: string | null },
  [from, to]: [number, number],
): Promise<Pass[]> {
  const road = (await loadStreetIndex(db, orgId)).roadOf(place.roadId);
  if (!road) return [];
  const passes = await namedPasses(db, [road.id])
    .where('passedAt', '>=', from)
    .where('passedAt', '<=', to)
    .execute();
  return byTravellerAndDay(passFinder(road, passes)(place), timeZone);
}
