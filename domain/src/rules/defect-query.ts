import type { Organization } from '../contract/accounts';
import { OPEN_DEFECT_STATUSES, type Defect } from '../contract/defect';
import type { DefectQuery } from '../contract/defect-endpoints';
import { problem } from '../contract/problem';
import { distanceM, isWithinBounds, type Bounds, type LatLng } from '../geo/distance';
import { addDays, startOfDateInZone } from '../time';
import { matchesDefectFilter } from './defect-filter';
import { defectSearchOf, matchesDefectSearch } from './defect-search';
import { isPastResponse } from './response-times';

export const NEARBY_RADIUS_M = 25;
export const WAITING_RADIUS_M = 2000;

/** The lists behind Today's cards, which each card's action then opens. */
export const TODAY_QUERIES = {
  pending: { status: ['pending'], source: ['ai'], sort: 'severity' },
  severe: { status: ['pending'], source: ['ai'], severity: [4, 5], sort: 'severity' },
  failedRepairs: { status: [...OPEN_DEFECT_STATUSES], failedRepair: true },
  worsened: { worsened: true },
  pastResponse: { pastResponse: true, sort: 'severity' },
} satisfies Record<string, DefectQuery>;

/** A query's limits in time and space, in the form in which they are compared. */
export interface DefectScope {
  /** Epoch milliseconds, both included. */
  seenFrom: number | null;
  seenTo: number | null;
  origin: LatLng | null;
  circle: (LatLng & { radiusM: number }) | null;
  bounds: Bounds | null;
}

function isDate(text: string): boolean {
  return !text.includes('T');
}

function firstInstant(from: string, timeZone: string): number {
  return isDate(from) ? startOfDateInZone(from, timeZone) : Date.parse(from);
}

function lastInstant(to: string, timeZone: string): number {
  return isDate(to) ? startOfDateInZone(addDays(to, 1), timeZone) - 1 : Date.parse(to);
}

function originOf({ lat, lng }: DefectQuery): LatLng | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

/** Throws the API's refusal when the query's fields do not go together. */
export function defectScopeOf(query: DefectQuery, timeZone: string): DefectScope {
  const { from, to, radiusM, sort } = query;
  const origin = originOf(query);
  if (!origin && (radiusM !== undefined || sort === 'distance'))
    throw problem('invalid_input', 'lat, lng: needed for radiusM and to sort by distance');
  const [west = 0, south = 0, east = 0, north = 0] = query.bounds ?? [];
  if (west > east || south > north)
    throw problem('invalid_input', 'bounds: give west, south, east, north');
  return {
    seenFrom: from === undefined ? null : firstInstant(from, timeZone),
    seenTo: to === undefined ? null : lastInstant(to, timeZone),
    origin,
    circle: origin && radiusM !== undefined ? { ...origin, radiusM } : null,
    bounds: query.bounds ? [west, south, east, north] : null,
  };
}

/** The test that the server applies in SQL, for records that are already loaded. */
export function defectMatcher(
  query: DefectQuery,
  { timeZone, intervals }: Pick<Organization, 'timeZone' | 'intervals'>,
  now: () => number,
): (defect: Defect) => boolean {
  const { seenFrom, seenTo, circle, bounds } = defectScopeOf(query, timeZone);
  const search = defectSearchOf(query.q);

  return (defect) => {
    const seenAt = Date.parse(defect.lastSeenAt);
    return (
      matchesDefectFilter(defect, query) &&
      (query.roadId === undefined || defect.roadId === query.roadId) &&
      (query.streetId === undefined || defect.streetId === query.streetId) &&
      (!query.failedRepair || defect.failedRepairOf !== null) &&
      (!query.notSeenLately || defect.notSeenLately) &&
      (!query.worsened || defect.worsenedTo !== null) &&
      (!query.pastResponse || isPastResponse(defect, intervals, now())) &&
      (!search || matchesDefectSearch(defect, search)) &&
      seenAt >= (seenFrom ?? seenAt) &&
      seenAt <= (seenTo ?? seenAt) &&
      (!bounds || isWithinBounds(defect, bounds)) &&
      (!circle || distanceM(circle, defect) <= circle.radiusM)
    );
  };
}

/** The order in which the server lists defects. Ties go to the greater id. */
export function defectComparator(query: DefectQuery): (a: Defect, b: Defect) => number {
  const origin = originOf(query);
  const byId = (a: Defect, b: Defect): number => Number(a.id < b.id) - Number(a.id > b.id);
  const newestFirst = (a: Defect, b: Defect): number =>
    Date.parse(b.lastSeenAt) - Date.parse(a.lastSeenAt) || byId(a, b);
  if (query.sort === 'severity') return (a, b) => b.severity - a.severity || newestFirst(a, b);
  if (query.sort === 'distance' && origin)
    return (a, b) => distanceM(origin, a) - distanceM(origin, b) || byId(a, b);
  return newestFirst;
}
