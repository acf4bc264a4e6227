import {
  boundsAround,
  distanceM,
  isOpenDefect,
  NEARBY_RADIUS_M,
  OPEN_DEFECT_STATUSES,
  TILE_ZOOMS,
  tilesCovering,
  type Defect,
  type DefectQuery,
  type DefectType,
  type LatLng,
  type Photo,
} from '@road-inspect/domain';
import type { Lookup } from '../live/server-or-phone';
import { newerOf } from '../live/versions';
import { mapTilesOf } from '../map/session-tiles';
import type { Session } from '../session/session';
import { defectRecords } from './defect-records';

/** A whole record, or a map pin, which has no photo or date. */
export type KnownDefect = Pick<Defect, 'id' | 'type' | 'status' | 'lat' | 'lng' | 'version'> &
  Partial<
    Pick<Defect, 'photos' | 'lastSeenAt' | 'withdrawn' | 'number' | 'severity' | 'openWorkOrderId'>
  > & { hasOpenOrder?: boolean };

export interface LikelyDuplicate {
  id: string;
  type: DefectType;
  awayM: number;
  photo: Photo | undefined;
  lastSeenAt: string | undefined;
}

/** Wide enough for any pin that `roughly` gives this centre. */
const SEARCH_RADIUS_M = NEARBY_RADIUS_M + 10;

/** To about 11 m, so that a wandering GPS does not ask again with every fix. */
export function roughly({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

/** The defects around a point that the phone holds: as records from any screen, and as the map's pins. */
async function defectsOnPhone(
  session: Session,
  centre: LatLng,
  radiusM: number,
): Promise<KnownDefect[]> {
  const tiles = mapTilesOf(session).defects({});
  const around = tilesCovering(boundsAround(centre, radiusM), TILE_ZOOMS.defects.max);
  const pins = (await Promise.all(around.map((tile) => tiles.readStoredTile(tile)))).flatMap(
    (tile) => tile?.pins ?? [],
  );
  const known = new Map<string, KnownDefect>(defectRecords(session).known());
  for (const pin of pins) {
    const record = known.get(pin.id);
    known.set(pin.id, { ...record, ...newerOf<KnownDefect>(record, pin) });
  }
  return [...known.values()].filter((defect) => distanceM(centre, defect) <= radiusM);
}

/** The open defects around a point. By default, those that a new report there is checked against. */
export function defectsAround(
  session: Session,
  centre: LatLng,
  radiusM = SEARCH_RADIUS_M,
): Lookup<KnownDefect[]> {
  const query: DefectQuery = {
    ...centre,
    radiusM,
    status: [...OPEN_DEFECT_STATUSES],
    sort: 'distance',
  };
  return {
    fromServer: () => defectRecords(session).fetchFirstPage(query),
    fromPhone: () => defectsOnPhone(session, centre, radiusM),
  };
}

/** The nearest open defect of the same type within 25 m. */
export function likelyDuplicateOf(
  type: DefectType,
  point: LatLng,
  others: readonly KnownDefect[],
): LikelyDuplicate | undefined {
  return others
    .filter((other) => other.type === type && isOpenDefect({ withdrawn: null, ...other }))
    .map((other) => ({
      id: other.id,
      type,
      awayM: distanceM(point, other),
      photo: other.photos?.[0],
      lastSeenAt: other.lastSeenAt,
    }))
    .filter(({ awayM }) => awayM <= NEARBY_RADIUS_M)
    .sort((a, b) => a.awayM - b.awayM)[0];
}
