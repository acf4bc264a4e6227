import type { Intervals } from '../contract/accounts';
import type { AddedAsset, AssetFacts } from '../contract/assets';
import type { Asset } from '../contract/network';
import { toPosition } from '../geo/geometry';
import { NO_PLACE } from '../text/place';
import { DAY_MS } from '../time';

type Inspected = Pick<Asset, 'type' | 'lastInspectedAt' | 'retiredAt'>;

/** When the next inspection falls due: at once if there has been none. Null for a type with no interval. */
export function inspectionDueAt(asset: Inspected, { inspectionDays }: Intervals): number | null {
  const days = Object.hasOwn(inspectionDays, asset.type) ? inspectionDays[asset.type] : undefined;
  if (days === undefined || asset.retiredAt) return null;
  return asset.lastInspectedAt === null ? 0 : Date.parse(asset.lastInspectedAt) + days * DAY_MS;
}

export function isInspectionDue(asset: Inspected, intervals: Intervals, now: number): boolean {
  return (inspectionDueAt(asset, intervals) ?? Infinity) <= now;
}

/** A line or an area has a shape that one pin cannot correct. */
export function isMovable({ geometry }: Pick<Asset, 'geometry'>): boolean {
  return geometry.type === 'Point';
}

export function correctedAsset<
  Item extends Pick<Asset, 'type' | 'name' | 'lat' | 'lng' | 'geometry'>,
>(asset: Item, { type = asset.type, name = asset.name, position }: AssetFacts): Item {
  const moved = position && {
    ...position,
    geometry: { type: 'Point', coordinates: toPosition(position) },
  };
  return { ...asset, type, name, ...moved };
}

/** What the fake and the phone's view of unsent work take a new asset to be. */
export function addedAsset({ id, type, name, lat, lng }: AddedAsset, orgId: string): Asset {
  return {
    id,
    orgId,
    type,
    name,
    lat,
    lng,
    geometry: { type: 'Point', coordinates: toPosition({ lat, lng }) },
    roadId: null,
    ...NO_PLACE,
    lastResult: null,
    lastInspectedAt: null,
    externalId: null,
    retiredAt: null,
    version: 1,
  };
}
