import {
  boundsAround,
  METRES_PER_DEGREE,
  RADIANS,
  ROAD_REACH_M,
  type Bounds,
  type LatLng,
} from '@road-inspect/domain';
import Flatbush from 'flatbush';
import { cachedUntilRevised } from './revisions';
import { loadRoadIndex, type IndexedRoad } from './road-index';

export interface RoadLocator {
  /** The nearest road within 30 m, if any. */
  roadIdAt(point: LatLng): string | null;
  /** Each straight piece of road that may reach into the bounds, as its four coordinates. */
  segmentsWithin(bounds: Bounds): { road: IndexedRoad; line: number[] }[];
}

/** From a point to the stretch whose four coordinates start at `at`. */
function distanceToStretchM({ lat, lng }: LatLng, ends: Float64Array, at: number): number {
  const eastScale = Math.cos(lat * RADIANS);
  const fromX = ((ends[at] ?? 0) - lng) * eastScale;
  const fromY = (ends[at + 1] ?? 0) - lat;
  const alongX = ((ends[at + 2] ?? 0) - lng) * eastScale - fromX;
  const alongY = (ends[at + 3] ?? 0) - lat - fromY;
  const projected = -(fromX * alongX + fromY * alongY) / (alongX ** 2 + alongY ** 2 || 1);
  const share = Math.min(1, Math.max(0, projected));
  return (
    Math.sqrt((fromX + alongX * share) ** 2 + (fromY + alongY * share) ** 2) * METRES_PER_DEGREE
  );
}

function locatorOver(roads: readonly IndexedRoad[]): RoadLocator {
  const count = roads
    .flatMap(({ lines }) => lines)
    .reduce((sum, line) => sum + line.length / 2 - 1, 0);
  if (count === 0) return { roadIdAt: () => null, segmentsWithin: () => [] };
  const tree = new Flatbush(count);
  const ends = new Float64Array(count * 4);
  const owners: IndexedRoad[] = [];
  for (const road of roads) {
    for (const line of road.lines) {
      for (let at = 0; at + 3 < line.length; at += 2) {
        const stretch = line.slice(at, at + 4);
        const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = stretch;
        ends.set(stretch, owners.length * 4);
        tree.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
        owners.push(road);
      }
    }
  }
  tree.finish();

  return {
    roadIdAt(point) {
      let nearestId: string | undefined;
      let nearestM = ROAD_REACH_M;
      for (const index of tree.search(...boundsAround(point, ROAD_REACH_M))) {
        const metres = distanceToStretchM(point, ends, index * 4);
        if (metres > nearestM) continue;
        nearestM = metres;
        nearestId = owners[index]?.id;
      }
      return nearestId ?? null;
    },
    segmentsWithin: (bounds) =>
      tree.search(...bounds).flatMap((index) => {
        const road = owners[index];
        return road ? { road, line: [...ends.subarray(index * 4, index * 4 + 4)] } : [];
      }),
  };
}

/** One small query when the roads have not changed. Inside a transaction, pass its own `db`. */
export const loadRoadLocator = cachedUntilRevised(['roads'], async (db, orgId) =>
  locatorOver((await loadRoadIndex(db, orgId)).items),
);
