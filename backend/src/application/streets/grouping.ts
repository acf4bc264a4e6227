import { foldForSearch, type Bounds } from '@road-inspect/domain';
import { boundsOfAll, boxOf, closestApproach, Plane, treeOf } from './plane';

/** Roads of one name with a wider gap between them are namesakes. */
export const MAX_GAP_M = 300;

export interface GroupableRoad {
  name: string;
  ref: string | null;
  bounds: Bounds;
  lines: number[][];
}

/** Roads that share this may be one street. It is empty for a road that is a street of its own. */
export function groupKeyOf({ name, ref }: Pick<GroupableRoad, 'name' | 'ref'>): string {
  const [byName, byRef] = [foldForSearch(name), foldForSearch(ref ?? '')];
  return byName ? `name ${byName}` : byRef && `ref ${byRef}`;
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Gaps are measured between whole lines, not their ends, so it makes no odds where a file cut them. */
function chainsAmong<Road extends GroupableRoad>(roads: Road[]): Road[][] {
  const plane = new Plane(boundsOfAll(roads));
  const pieces = roads.flatMap((road) =>
    plane.segments(road.lines).map((segment) => ({ road, segment })),
  );
  const tree = treeOf(pieces.map(({ segment }) => segment));
  const piecesOf = groupBy(pieces, ({ road }) => road);
  const unchained = new Set(roads);
  const chains: Road[][] = [];
  for (const first of unchained) {
    unchained.delete(first);
    const chain = [first];
    for (const road of chain) {
      for (const { segment } of piecesOf.get(road) ?? []) {
        if (unchained.size === 0) break;
        for (const index of tree.search(...boxOf(segment, MAX_GAP_M))) {
          const other = pieces[index];
          if (!other || !unchained.has(other.road)) continue;
          if (closestApproach(segment, other.segment).gapM > MAX_GAP_M) continue;
          unchained.delete(other.road);
          chain.push(other.road);
        }
      }
    }
    chains.push(chain);
  }
  return chains;
}

/** The roads of each street. */
export function groupIntoStreets<Road extends GroupableRoad>(roads: readonly Road[]): Road[][] {
  return [...groupBy(roads, groupKeyOf)].flatMap(([key, alike]) =>
    key && alike.length > 1 ? chainsAmong(alike) : alike.map((road) => [road]),
  );
}
