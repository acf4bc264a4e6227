import {
  isWithinBounds,
  pinOf,
  type Bounds,
  type Defect,
  type DefectPin,
  type DefectTile,
  type Tile,
} from '@road-inspect/domain';
import type { Feature, FeatureCollection } from 'geojson';
import { memoize } from '../memoize';
import { largestFirst, markOfCell, markOfPin, mergeCrowded, reachAt, type Mark } from './clusters';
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
  pin: Pick<DefectPin, 'id' | 'lat' | 'lng' | 'severity' | 'worsenedTo'>,
  look: PinLook,
): Feature {
  return pointFeature(pin, {
    kind: 'defect',
    id: pin.id,
    icon: `${look}-${pin.severity}`,
    ...(pin.worsenedTo && { worse: `worse-${pin.worsenedTo}` }),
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

function drawMark(mark: Mark, look?: PinLook): Feature {
  const {
    total,
    worst,
    loneStatus,
    pins: [pin],
  } = mark;
  if (total === 1 && pin) return pinFeature(pin, look ?? lookOf(pin));
  if (total === 1 && loneStatus)
    return pointFeature(mark, { kind: 'defect', icon: `${loneStatus}-${worst}`, lift: PIN_LIFT });
  return pointFeature(mark, {
    kind: 'cluster',
    label: countLabel(total),
    severe: mark.severe > 0 ? countLabel(mark.severe) : '',
    severeShare: mark.severe / total,
  });
}

function featureOf(mark: Mark, look?: PinLook): Feature {
  const feature = drawMark(mark, look);
  marksOfFeatures.set(feature, mark);
  return feature;
}

/** A report that is still in the outbox. */
export function waitingFeature(defect: Defect): Feature {
  return featureOf(markOfPin(pinOf(defect)), 'waiting');
}

interface TileMarks {
  inner: Feature[];
  /** Close enough to the tile's edge to crowd a mark of the next one. */
  outer: Mark[];
}

// With these, a live event costs the clustering of one tile and of the seams, not of the whole view.
const markOfHeldPin = memoize(markOfPin);
const markOfHeldCell = memoize(markOfCell);
const featureOfMark = memoize((mark: Mark) => featureOf(mark));
const clusteredParts = memoize((_content: DefectTile) => new Map<string, TileMarks>());

function clusterTile({ pins, cells }: DefectTile, tile: Tile, level: number): TileMarks {
  const side = 2 ** tile.z;
  // The cache may hold a larger tile in place of this one.
  const inside = [...cells.map(markOfHeldCell), ...pins.map(markOfHeldPin)].filter(
    ({ x, y }) => Math.floor(x * side) === tile.x && Math.floor(y * side) === tile.y,
  );
  // Twice, since pins that have become a cluster need more room.
  const clustered = mergeCrowded(
    mergeCrowded(inside.sort(largestFirst), level).sort(largestFirst),
    level,
  );
  const innerHalf = 0.5 - reachAt(level) * side;
  const isInner = ({ x, y }: Mark): boolean =>
    Math.abs(x * side - tile.x - 0.5) < innerHalf && Math.abs(y * side - tile.y - 0.5) < innerHalf;
  return {
    inner: clustered.filter(isInner).map(featureOfMark),
    outer: clustered.filter((mark) => !isInner(mark)),
  };
}

function marksIn({ tile, held }: ShownTile<DefectTile>, level: number): TileMarks {
  const parts = clusteredParts(held.content);
  const key = `${level}/${tile.x}/${tile.y}`;
  const marks = parts.get(key) ?? clusterTile(held.content, tile, level);
  parts.set(key, marks);
  return marks;
}

export const DEFECT_DRAWING: Drawing<DefectTile> = {
  refetchEveryMs: 3000,
  levelAt: (zoom) => Math.floor(zoom * 2) / 2,
  draw(tiles, level) {
    const parts = tiles.map((tile) => marksIn(tile, level));
    const seams = mergeCrowded(parts.flatMap(({ outer }) => outer).sort(largestFirst), level);
    return seams.map(featureOfMark).concat(...parts.map(({ inner }) => inner));
  },
};

export interface ViewCounts {
  total: number;
  pending: number;
}

/** What the marks inside the bounds add up to. A cluster on the edge counts pin by pin, where its pins are known. */
export function countsWithin({ features }: FeatureCollection, bounds: Bounds): ViewCounts {
  const counts = { total: 0, pending: 0 };
  for (const mark of features.map(markOf)) {
    if (mark && mark.pins.length === mark.total) {
      for (const pin of mark.pins) {
        if (!isWithinBounds(pin, bounds)) continue;
        counts.total += 1;
        if (pin.status === 'pending') counts.pending += 1;
      }
    } else if (mark && isWithinBounds(mark, bounds)) {
      counts.total += mark.total;
      counts.pending += mark.pending;
    }
  }
  return counts;
}
