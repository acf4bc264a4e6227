import {
  dateInZone,
  DAY_MS,
  lastSurveyOfRoads,
  may,
  ROAD_CLASSES,
  startOfDateInZone,
  surveyDueBefore,
  SURVEYED_SHARE,
  toTimestamp,
  type Coverage,
  type CoverageToday,
  type DueStreet,
  type LatLng,
  type Organization,
  type ParsedInputOf,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import { isOneOf } from '../../adapters/database/one-of';
import { readAmounts } from '../../adapters/database/read-amounts';
import type { Caller } from '../accounts/callers';
import { loadRoadIndex, type IndexedRoad } from '../network/road-index';
import type { Services } from '../services';
import { loadStreetIndex } from '../streets/street-index';
import { segmentsOfRoad } from './matching/route-graph';
import { projectOnto } from './matching/segment-grid';

const DUE_STREETS = 3;
const BUSIEST_VEHICLES = 3;
/** The search for overdue roads widens through these numbers of the nearest. */
const NEAREST_ROADS = [200, 3000];

type Surveyor = Pick<Organization, 'id' | 'timeZone' | 'intervals'>;

function startOfToday({ timeZone }: Surveyor, now: number): number {
  return startOfDateInZone(dateInZone(now, timeZone), timeZone);
}

export async function measureCoverage(
  { database, now }: Services,
  organization: Surveyor,
): Promise<Coverage> {
  const seenSince = (time: number) =>
    sql<number | null>`sum(case when last_surveyed_at >= ${time} then length_m end)`;
  const today = startOfToday(organization, now());
  const coverage = { networkM: 0, seenIn30DaysM: 0, seenTodayM: 0, overdueM: 0 };
  for (const roadClass of ROAD_CLASSES) {
    const sums = await database.read
      .selectFrom('roads')
      .select([
        sql<number | null>`sum(length_m)`.as('all'),
        seenSince(now() - 30 * DAY_MS).as('month'),
        seenSince(today).as('today'),
        seenSince(surveyDueBefore(roadClass, organization.intervals, now())).as('inTime'),
      ])
      .where('orgId', '=', organization.id)
      .where('roadClass', '=', roadClass)
      .where('retiredAt', 'is', null)
      .executeTakeFirstOrThrow();
    coverage.networkM += Math.round(sums.all ?? 0);
    coverage.seenIn30DaysM += Math.round(sums.month ?? 0);
    coverage.seenTodayM += Math.round(sums.today ?? 0);
    coverage.overdueM += Math.round((sums.all ?? 0) - (sums.inTime ?? 0));
  }
  return coverage;
}

/** The streets of these roads, in their order, of which over a fifth is overdue. */
async function overdueAmong(
  services: Services,
  { id: orgId, intervals }: Surveyor,
  roads: readonly IndexedRoad[],
  from: LatLng | undefined,
): Promise<DueStreet[]> {
  const db = services.database.read;
  const index = await loadStreetIndex(db, orgId);
  const streets = [...new Set(roads.flatMap(({ streetId }) => index.get(streetId) ?? []))].filter(
    ({ name }) => name,
  );
  const roadIds = streets.flatMap((street) => street.roads.map(({ id }) => id));
  const surveyedAt = await readAmounts(
    db.selectFrom('roads').where(isOneOf(db, 'id', roadIds)),
    sql`id`,
    sql`coalesce(last_surveyed_at, 0)`,
  );
  const due: DueStreet[] = [];
  for (const street of streets) {
    const dated = street.roads.map((road) => ({
      ...road,
      lastSurveyedAt: surveyedAt.get(road.id) || null,
    }));
    const overdue = dated.filter(
      ({ roadClass, lastSurveyedAt }) =>
        (lastSurveyedAt ?? 0) < surveyDueBefore(roadClass, intervals, services.now()),
    );
    if (
      overdue.reduce((sum, road) => sum + road.lengthM, 0) <=
      (1 - SURVEYED_SHARE) * street.lengthM
    )
      continue;
    const awayM =
      from &&
      Math.min(
        ...overdue.flatMap(segmentsOfRoad).map((segment) => projectOnto(segment, from).distanceM),
      );
    due.push({
      id: street.id,
      name: street.name,
      nearName: index.nearNameOf(street),
      lastSurveyedAt: toTimestamp(lastSurveyOfRoads(dated)),
      distanceM: awayM === undefined ? null : Math.round(awayM),
    });
    // The nearest by their bounds are not always the nearest on the ground.
    if (due.length === 4 * DUE_STREETS) break;
  }
  return due
    .sort((one, other) => (one.distanceM ?? 0) - (other.distanceM ?? 0))
    .slice(0, DUE_STREETS);
}

/** Some overdue roads of each class, the most important class first. */
async function overdueByClass(
  { database: { read: db }, now }: Services,
  { id: orgId, intervals }: Surveyor,
): Promise<IndexedRoad[]> {
  const index = await loadStreetIndex(db, orgId);
  const roads: IndexedRoad[] = [];
  for (const roadClass of ROAD_CLASSES) {
    const rows = await db
      .selectFrom('roads')
      .select('id')
      .where('orgId', '=', orgId)
      .where('roadClass', '=', roadClass)
      .where('retiredAt', 'is', null)
      .where(sql`coalesce(last_surveyed_at, 0)`, '<', surveyDueBefore(roadClass, intervals, now()))
      .limit(30)
      .execute();
    roads.push(...rows.flatMap(({ id }) => index.roadOf(id) ?? []));
  }
  return roads;
}

async function findDueStreets(
  services: Services,
  organization: Surveyor,
  from: LatLng | undefined,
): Promise<DueStreet[]> {
  const roads = await loadRoadIndex(services.database.read, organization.id);
  for (const count of from ? NEAREST_ROADS : []) {
    const due = await overdueAmong(services, organization, roads.find('', from, count), from);
    if (due.length > 0) return due;
  }
  return overdueAmong(services, organization, await overdueByClass(services, organization), from);
}

async function busiestVehicles(
  { database, now }: Services,
  organization: Surveyor,
): Promise<CoverageToday['vehicles']> {
  return database.read
    .selectFrom('tracks')
    .innerJoin('vehicles', 'vehicles.id', 'tracks.vehicleId')
    .select(({ fn }) => ['vehicles.id', 'vehicles.name', fn.sum<number>('passedM').as('lengthM')])
    .where('tracks.orgId', '=', organization.id)
    .where('startAt', '>=', startOfToday(organization, now()))
    .where('passedM', '>', 0)
    .groupBy(['vehicles.id', 'vehicles.name'])
    .orderBy('lengthM', 'desc')
    .limit(BUSIEST_VEHICLES)
    .execute();
}

export async function coverageToday(
  services: Services,
  { organization, user }: Caller,
  { lat, lng }: ParsedInputOf<'getToday'>,
): Promise<CoverageToday | null> {
  if (user.role === 'engineer') return null;
  const isDesk = may(user.role, 'monitor_fleet');
  const from = isDesk || lat === undefined || lng === undefined ? undefined : { lat, lng };
  const coverage = await measureCoverage(services, organization);
  return {
    ...coverage,
    dueStreets: coverage.overdueM > 0 ? await findDueStreets(services, organization, from) : [],
    vehicles: isDesk ? await busiestVehicles(services, organization) : [],
  };
}
