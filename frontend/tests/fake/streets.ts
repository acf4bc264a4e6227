import {
  anchorOf,
  boundsOf,
  conditionOfWear,
  isSurveyValid,
  networkSearchRules,
  partsOf,
  SEVERITIES,
  wearOf,
  type Road,
  type StreetDetail,
} from '@road-inspect/domain';
import type { FakeBackend } from './fake-backend';
import type { FakeHandlers } from './handlers';
import { found, pageFrom } from './lookups';
import { roadsOf } from './network';

const sumOf = (roads: Road[], amount: (road: Road) => number) =>
  roads.reduce((sum, road) => sum + amount(road), 0);

export function conditionOfRoads(roads: Road[], now: number) {
  return conditionOfWear(
    sumOf(roads, (road) => wearOf(road.openBySeverity)),
    sumOf(roads, (road) => road.lengthM),
    roads.every(({ lastSurveyedAt }) =>
      isSurveyValid(lastSurveyedAt ? Date.parse(lastSurveyedAt) : null, now),
    ),
  );
}

/** A street is the roads that a test gave one `streetId`, in one section. Its other figures are canned. */
function streetsOf(backend: FakeBackend): StreetDetail[] {
  return [...new Set(roadsOf(backend).map(({ streetId }) => streetId!))].map((id) => {
    const roads = roadsOf(backend).filter(({ streetId }) => streetId === id);
    const { orgId, name, roadClass, lastSurveyedAt } = roads[0]!;
    const geometry = {
      type: 'MultiLineString' as const,
      coordinates: roads.flatMap((road) => partsOf(road.geometry)),
    };
    const whole = {
      ...anchorOf(geometry),
      nearName: null,
      lengthM: sumOf(roads, (road) => road.lengthM),
      openBySeverity: SEVERITIES.map((severity) =>
        sumOf(roads, (road) => road.openBySeverity[severity - 1]!),
      ),
      condition: conditionOfRoads(roads, backend.now()),
    };
    return {
      ...{
        id,
        orgId,
        name,
        lastSurveyedAt,
        roads,
        ...whole,
        bounds: boundsOf(geometry),
        sections: [{ ...whole, geometry }],
        roadClass,
      },
      ...{ openChange: 0, pendingCount: 0, backlogCount: 0, openOrderCount: 0 },
      ...{ openByType: [], months: [], openOrders: [], assetsByType: [] },
    };
  });
}

export const streetHandlers: FakeHandlers = {
  listStreets(backend, _user, query) {
    const { matches, compare } = networkSearchRules(query);
    return pageFrom(streetsOf(backend).filter(matches).sort(compare), query);
  },
  rankStreets: () => pageFrom([]),
  listStreetDetails: (backend, _user, query) => pageFrom(streetsOf(backend), query),
  getStreet: (backend, _user, { id }) =>
    found(streetsOf(backend).find((street) => street.id === id)),
};
