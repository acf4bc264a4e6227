import {
  pinOf,
  tileAt,
  type Bounds,
  type Defect,
  type DefectPin,
  type DefectTile,
  type LatLng,
  type Tile,
} from '@road-inspect/domain';
import type { Feature, FeatureCollection } from 'geojson';
import { markOfCell, markOfPin, mergeCrowded, type Mark } from './clusters';
import { PIN_LIFT } from './hit-test';
import { pointFeature } from './map-source';
import type { Drawing, ShownTile } from './tile-feed';

export type PinLook = Defect['status'] | 'ordered' | 'waiting';

export function lookOf({
  status,
  hasOpenOrder,
}: Pick<DefectPin, 'status' | 'hasOpenOrder'>): PinLook {
  return status === 'validated' && hasOpenOrder ? 'ordered' : status;
}

export function pinFeature(
  pin: Pick<DefectPin, 'id' | 'lat' | 'lng' | 'severity'>,
  look: PinLook,
): Feature {
  return pointFeature(pin, {
    kind: 'defect',
    id: pin.id,
    icon: `${look}-${pin.severity}`,
    lift: PIN_LIFT,
  });
}

/** At most four characters, which a cluster has room for. */
export function countLabel(count: number): string {
  if (count < 10_000) return String(count);
  return count < 1_000_000 ? `${Math.floor(count / 1000)}k` : `${Math.floor(count / 1_000_000)}M`;
}

// Beside the features, not in them: their properties are written out for the renderer on every change.
const marksOfFeatures = new WeakMap<Feature, Mark>();

export function markOf(feature: Feature): Mark | undefined {
  return marksOfFeatures.get(feature);
}

function featureOf(mark: Mark, look?: PinLook): Feature {
  const pin = mark.total === 1 ? mark.pins[0] : undefined;
  const feature = pin
    ? pinFeature(pin, look ?? lookOf(pin))
    : pointFeature(mark, { kind: 'cluster', label: countLabel(mark.total), worst: mark.worst });
  marksOfFeatures.set(feature, mark);
  return feature;
}

/** A report that is still in the outbox. */
export function waitingFeature(defect: Defect): Feature {
  return featureOf(markOfPin(pinOf(defect)), 'waiting');
}

const marksOfTiles = new WeakMap<DefectTile, Map<string, Mark[]>>();

/** Remembered for each tile, so that a live event costs the clustering of one tile and not of the view. */
function marksIn({ tile, held }: ShownTile<DefectTile>, level: number): Mark[] {
  const known = marksOfTiles.get(held.content) ?? new Map<string, Mark[]>();
  const key = `${level}/${tile.x}/${tile.y}`;
  let marks = known.get(key);
  if (!marks) {
    const { pins, cells } = held.content;
    const isInside = (place: LatLng): boolean =>
      held.tile.z === tile.z || isSameTile(tileAt(place, tile.z), tile);
    marks = [
      ...cells.filter(isInside).map(markOfCell),
      ...mergeCrowded(pins.filter(isInside).map(markOfPin), level),
    ];
    marksOfTiles.set(held.content, known.set(key, marks));
  }
  return marks;
}

function isSameTile(a: Tile, b: Tile): boolean {
  return a.x === b.x && a.y === b.y;
}

export const DEFECT_DRAWING: Drawing<DefectTile> = {
  refetchEveryMs: 3000,
  levelAt: (zoom) => Math.floor(zoom * 2) / 2,
  draw(tiles, level) {
    const largestFirst = tiles
      .flatMap((tile) => marksIn(tile, level))
      .sort((a, b) => b.total - a.total);
    return mergeCrowded(largestFirst, level).map((mark) => featureOf(mark));
  },
};

export interface ViewCounts {
  total: number;
  pending: number;
}

/** What the marks inside the bounds add up to. */
export function countsWithin(
  { features }: FeatureCollection,
  [west, south, east, north]: Bounds,
): ViewCounts {
  const counts = { total: 0, pending: 0 };
  for (const mark of features.map(markOf)) {
    if (!mark || mark.lng < west || mark.lng > east || mark.lat < south || mark.lat > north)
      continue;
    counts.total += mark.total;
    counts.pending += mark.pending;
  }
  return counts;
}
