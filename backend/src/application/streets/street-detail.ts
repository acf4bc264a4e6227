import {
  conditionOfWear,
  DEFECT_TYPES,
  isSurveyValid,
  lastSurveyOfRoads,
  OPEN_DEFECT_STATUSES,
  OPEN_ORDER_STATUSES,
  ROAD_CLASSES,
  sumOfCounts,
  toLatLng,
  toTimestamp,
  wearOf,
  type DefectTraits,
  type Position,
  type StreetDetail,
  type StreetSection,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import { batchesOf } from '../../adapters/database/batches';
import type { Queries } from '../../adapters/database/database';
import { isOneOf } from '../../adapters/database/one-of';
import { BACKLOG_COUNTS } from '../../adapters/database/tables/counts';
import type { Caller } from '../accounts/callers';
import { traitsByFacet } from '../defects/facets';
import type { Services } from '../services';
import { groupBy } from './grouping';
import { pastYear, readMonths } from './history';
import { loadStreetIndex, type IndexedStreet, type StreetIndex } from './street-index';
import { loadStreets } from './street-records';
import { openBySeverityOf } from './street-tallies';

const ORDERS_LISTED = 20;

type Reader = Pick<Caller, 'orgId' | 'organization'>;

/** One street of one organization, being read. */
interface Scope {
  db: Queries;
  orgId: string;
  index: StreetIndex;
  street: IndexedStreet;
  /** A condition on `roadId`. */
  onStreet: ReturnType<typeof isOneOf>;
}

async function readShape(
  { db, orgId, index, street }: Scope,
  now: number,
): Promise<Pick<StreetDetail, 'roadClass' | 'roads' | 'sections'>> {
  const roads = await db
    .selectFrom('roads')
    .select(['id', 'roadClass', 'lengthM', 'lastSurveyedAt'])
    .where('streetId', '=', street.id)
    .orderBy('id')
    .execute();
  const tallies = await db
    .selectFrom('sectionTallies')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('streetId', '=', street.id)
    .execute();
  const tallyOf = new Map(tallies.map((tally) => [tally.section, tally]));
  const surveyedAt = new Map(roads.map(({ id, lastSurveyedAt }) => [id, lastSurveyedAt]));
  const { lengthsM, piecesOf } = index.sectionsOf(street);
  const pieces = [...piecesOf].flatMap(([id, own]) =>
    own.map((piece) => ({ ...piece, lastSurveyedAt: surveyedAt.get(id) ?? null })),
  );
  const piecesIn = groupBy(pieces, ({ section }) => section);
  const sections = street.middles.map(toLatLng).map((middle, section): StreetSection => {
    const lengthM = lengthsM[section] ?? 0;
    const own = piecesIn.get(section) ?? [];
    const openBySeverity = openBySeverityOf(tallyOf.get(section));
    return {
      ...middle,
      nearName: index.crossStreetAt(street, middle),
      lengthM: Math.round(lengthM),
      geometry: {
        type: 'MultiLineString',
        coordinates: own.map(({ line }) => batchesOf(line, 2) as Position[]),
      },
      openBySeverity,
      condition: conditionOfWear(
        wearOf(openBySeverity),
        lengthM,
        isSurveyValid(lastSurveyOfRoads(own), now),
      ),
    };
  });
  return {
    roadClass:
      ROAD_CLASSES.find((each) => roads.some(({ roadClass }) => roadClass === each)) ?? 'local',
    roads: roads.map((road) => ({ ...road, lastSurveyedAt: toTimestamp(road.lastSurveyedAt) })),
    sections,
  };
}

const commonestFirst = (
  a: { type: string; count: number },
  b: { type: string; count: number },
): number => b.count - a.count || (a.type < b.type ? -1 : 1);

const OPEN_TRAITS = traitsByFacet({ status: [...OPEN_DEFECT_STATUSES] });

async function readDefectCounts({
  db,
  orgId,
  street,
  onStreet,
}: Scope): Promise<Pick<StreetDetail, 'openByType' | 'pendingCount' | 'backlogCount'>> {
  // Grouped in the order of the index by road, and with no organization, so that both engines read only that.
  const facets = await db
    .selectFrom('defects')
    .select(({ fn }) => ['facet', fn.countAll<number>().as('count')])
    .where(onStreet)
    .groupBy(['roadId', 'orgId', 'facet'])
    .execute();
  const backlog = await db
    .selectFrom('streetBacklogTallies')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('streetId', '=', street.id)
    .executeTakeFirst();
  const countWhere = (isWanted: (traits: DefectTraits) => boolean): number =>
    facets.reduce((sum, { facet, count }) => {
      const traits = OPEN_TRAITS.get(facet);
      return traits && isWanted(traits) ? sum + count : sum;
    }, 0);
  return {
    openByType: DEFECT_TYPES.map((type) => ({
      type,
      count: countWhere((traits) => traits.type === type),
    }))
      .filter(({ count }) => count > 0)
      .sort(commonestFirst),
    pendingCount: countWhere(({ status }) => status === 'pending'),
    backlogCount: sumOfCounts(BACKLOG_COUNTS.map((column) => backlog?.[column] ?? 0)),
  };
}

/** For its defects, for its assets, and for the street as a whole. */
async function readOrders({
  db,
  index,
  street,
  onStreet,
}: Scope): Promise<Pick<StreetDetail, 'openOrders' | 'openOrderCount'>> {
  const ids = db
    .selectFrom('defects')
    .select('openWorkOrderId as id')
    .where(onStreet)
    .where('openWorkOrderId', 'is not', null)
    .unionAll(
      db
        .selectFrom('workOrders')
        .select('id')
        .where('assetId', 'in', db.selectFrom('assets').select('id').where(onStreet)),
    )
    .unionAll(db.selectFrom('workOrders').select('id').where('streetId', '=', street.id));
  const rows = await db
    .selectFrom('workOrders')
    .select(['id', 'number', 'title', 'status', 'priority', 'dueDate', 'defectId', 'assetId'])
    .select(sql<number>`count(*) over ()`.as('total'))
    .where('id', 'in', ids)
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .orderBy('rank')
    .orderBy('number')
    .limit(ORDERS_LISTED)
    .execute();
  if (rows.length === 0) return { openOrders: [], openOrderCount: 0 };
  const placesIn = (table: 'defects' | 'assets', column: 'defectId' | 'assetId') =>
    db
      .selectFrom(table)
      .select(['id', 'lat', 'lng'])
      .where(
        isOneOf(
          db,
          'id',
          rows.flatMap((row) => row[column] ?? []),
        ),
      )
      .execute();
  const places = [
    ...(await placesIn('defects', 'defectId')),
    ...(await placesIn('assets', 'assetId')),
  ];
  return {
    openOrders: rows.map(({ total: _total, defectId, assetId, ...order }) => {
      const place = places.find(({ id }) => id === (defectId ?? assetId));
      return { ...order, nearName: place ? index.crossStreetAt(street, place) : null };
    }),
    openOrderCount: rows[0]?.total ?? 0,
  };
}

async function readAssets({ db, onStreet }: Scope): Promise<StreetDetail['assetsByType']> {
  const rows = await db
    .selectFrom('assets')
    .select(({ fn }) => [
      'type',
      fn.countAll<number>().as('count'),
      fn.countAll<number>().filterWhere('lastResult', '=', 'fail').as('failedCount'),
    ])
    .where(onStreet)
    .where('retiredAt', 'is', null)
    .groupBy('type')
    .execute();
  return rows.sort(commonestFirst);
}

/** In the order of `ids`. Unknown ids are left out. */
export async function loadStreetDetails(
  services: Services,
  { orgId, organization }: Reader,
  ids: readonly string[],
): Promise<StreetDetail[]> {
  const [db, now] = [services.database.read, services.now()];
  const index = await loadStreetIndex(db, orgId);
  const year = pastYear(now, organization.timeZone);
  const details: StreetDetail[] = [];
  for (const summary of await loadStreets(services, orgId, ids)) {
    const street = index.get(summary.id);
    if (!street) continue;
    const scope = {
      db,
      orgId,
      index,
      street,
      onStreet: isOneOf(
        db,
        'roadId',
        street.roads.map(({ id }) => id),
      ),
    };
    const [shape, counts, orders, assetsByType, months] = await Promise.all([
      readShape(scope, now),
      readDefectCounts(scope),
      readOrders(scope),
      readAssets(scope),
      readMonths(db, orgId, street.id, year),
    ]);
    details.push({ ...summary, ...shape, ...counts, ...orders, assetsByType, months });
  }
  return details;
}
