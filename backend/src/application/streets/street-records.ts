import {
  conditionOfWear,
  isSurveyValid,
  lastSurveyOfRoads,
  toTimestamp,
  wearOf,
  type Street,
} from '@road-inspect/domain';
import { isOneOf } from '../../adapters/database/one-of';
import { firstOrNotFound } from '../own-records';
import type { Services } from '../services';
import { groupBy } from './grouping';
import { loadStreetIndex } from './street-index';
import { openBySeverityOf } from './street-tallies';

/** Streets as the API shows them, in the order of `ids`. Unknown ids, and streets left with no roads, are left out. */
export async function loadStreets(
  { database: { read: db }, now }: Services,
  orgId: string,
  ids: readonly string[],
): Promise<Street[]> {
  const index = await loadStreetIndex(db, orgId);
  const streets = ids.flatMap((id) => index.get(id) ?? []);
  if (streets.length === 0) return [];
  const onStreets = isOneOf(
    db,
    'streetId',
    streets.map(({ id }) => id),
  );
  const [tallies, roads] = await Promise.all([
    db
      .selectFrom('streetTallies')
      .selectAll()
      .where('orgId', '=', orgId)
      .where(onStreets)
      .execute(),
    db
      .selectFrom('roads')
      .select(({ fn }) => ['streetId', 'lastSurveyedAt', fn.sum<number>('lengthM').as('lengthM')])
      .where(onStreets)
      .groupBy(['streetId', 'lastSurveyedAt'])
      .execute(),
  ]);
  const tallyOf = new Map(tallies.map((tally) => [tally.streetId, tally]));
  const roadsOf = groupBy(roads, ({ streetId }) => streetId);
  return streets.map((street) => {
    const { id, name, lengthM, lat, lng, bounds } = street;
    const tally = tallyOf.get(id);
    const openBySeverity = openBySeverityOf(tally);
    const surveyedAt = lastSurveyOfRoads(roadsOf.get(id) ?? []);
    return {
      ...{ id, orgId, name, lengthM, lat, lng, bounds, openBySeverity },
      nearName: index.nearNameOf(street),
      openChange: tally?.trendCount ?? 0,
      condition: conditionOfWear(wearOf(openBySeverity), lengthM, isSurveyValid(surveyedAt, now())),
      lastSurveyedAt: toTimestamp(surveyedAt),
    };
  });
}

export async function loadStreet(services: Services, orgId: string, id: string): Promise<Street> {
  return firstOrNotFound(await loadStreets(services, orgId, [id]));
}
