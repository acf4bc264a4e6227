import {
  foldForSearch,
  type Bounds,
  type LatLng,
  type Position,
  type StreetPlace,
} from '@road-inspect/domain';
import type { StreetRow } from '../../adapters/database/tables/streets';
import { PlaceIndex, type Place } from '../network/place-index';
import { cachedUntilRevised } from '../network/revisions';
import { loadRoadIndex, type IndexedRoad } from '../network/road-index';
import { loadRoadLocator, type RoadLocator } from '../network/road-locator';
import { crossStreetFinder, NAMESAKE_REACHES_M } from './cross-streets';
import { groupBy, groupKeyOf } from './grouping';
import { sectionCutter, type SectionPiece } from './sections';

export interface IndexedStreet
  extends Place, Pick<StreetRow, 'name' | 'groupKey' | 'lengthM' | 'lat' | 'lng'> {
  roads: IndexedRoad[];
  middles: Position[];
}

export interface StreetSections {
  lengthsM: number[];
  /** By road id. */
  piecesOf: Map<string, SectionPiece[]>;
}

function cutIntoSections({ roads, middles, bounds, lengthM }: IndexedStreet): StreetSections {
  if (middles.length === 1) {
    const whole = (road: IndexedRoad): SectionPiece[] =>
      road.lines.map((line) => ({
        section: 0,
        continues: false,
        line,
        lengthM: road.lengthM / road.lines.length,
      }));
    return { lengthsM: [lengthM], piecesOf: new Map(roads.map((road) => [road.id, whole(road)])) };
  }
  const cut = sectionCutter(middles, bounds);
  const piecesOf = new Map(roads.map((road) => [road.id, cut(road.lines)]));
  const lengthsM = middles.map(() => 0);
  for (const piece of [...piecesOf.values()].flat())
    lengthsM[piece.section] = (lengthsM[piece.section] ?? 0) + piece.lengthM;
  return { lengthsM, piecesOf };
}

/** Works a thing out for a street when it is first asked for. */
function lazily<Value>(make: (street: IndexedStreet) => Value): (street: IndexedStreet) => Value {
  const made = new Map<IndexedStreet, Value>();
  return (street) => {
    const value = made.get(street) ?? make(street);
    made.set(street, value);
    return value;
  };
}

/** An organization's streets in memory: their roads, sections and cross streets. */
export class StreetIndex extends PlaceIndex<IndexedStreet> {
  readonly sectionsOf = lazily(cutIntoSections);
  private readonly byId: Map<string | null, IndexedStreet>;
  private readonly roadsById: Map<string | null, IndexedRoad>;
  private readonly namesakes: Map<string, IndexedStreet[]>;
  private readonly nearNames = new Map<IndexedStreet, string | null>();
  private readonly finderOf = lazily((street) =>
    crossStreetFinder(street, this.locator, (road) => this.get(road.streetId)),
  );

  constructor(
    streets: IndexedStreet[],
    roads: readonly IndexedRoad[],
    private readonly locator: RoadLocator,
  ) {
    super(streets);
    this.byId = new Map(streets.map((street) => [street.id, street]));
    this.roadsById = new Map(roads.map((road) => [road.id, road]));
    this.namesakes = groupBy(streets, ({ groupKey }) => groupKey);
  }

  get(id: string | null): IndexedStreet | undefined {
    return this.byId.get(id);
  }

  roadOf(id: string | null): IndexedRoad | undefined {
    return this.roadsById.get(id);
  }

  crossStreetAt(street: IndexedStreet, point: LatLng): string | null {
    return this.finderOf(street)(point);
  }

  /** The cross street that tells a street from its namesakes. Null when its name is enough. */
  nearNameOf(street: IndexedStreet): string | null {
    if (street.name === '') return this.crossStreetAt(street, street);
    const namesakes = this.namesakes.get(street.groupKey) ?? [];
    if (namesakes.length > 1 && !this.nearNames.has(street)) this.tellApart(namesakes);
    return this.nearNames.get(street) ?? null;
  }

  /** Gives each a different cross street, and where it can, one that has no namesakes of its own. */
  private tellApart(namesakes: IndexedStreet[]): void {
    const taken = new Set<string>();
    const isFree = (name: string): boolean => !taken.has(name);
    const isTelling = (name: string): boolean =>
      isFree(name) && this.namesakes.get(groupKeyOf({ name, ref: null }))?.length === 1;
    const finders = new Map(namesakes.map((street) => [street, this.finderOf(street)]));
    // Near ones choose first, so that a far street cannot take another's own cross street.
    for (const reachM of NAMESAKE_REACHES_M)
      for (const [street, find] of finders) {
        const name = find(street, reachM, isTelling) ?? find(street, reachM, isFree);
        this.nearNames.set(street, name);
        if (name === null) continue;
        taken.add(name);
        finders.delete(street);
      }
  }

  placeOf(item: LatLng & { roadId: string | null }): StreetPlace {
    const road = this.roadsById.get(item.roadId);
    const street = road && this.get(road.streetId);
    return {
      roadName: (street ?? road)?.name || null,
      streetId: street?.id ?? null,
      nearName: street ? this.crossStreetAt(street, item) : null,
    };
  }
}

export const loadStreetIndex = cachedUntilRevised(['roads'], async (db, orgId) => {
  const { items: roads } = await loadRoadIndex(db, orgId);
  const locator = await loadRoadLocator(db, orgId);
  const roadsOf = groupBy(roads, ({ streetId }) => streetId);
  const rows = await db
    .selectFrom('streets')
    .selectAll()
    .where('orgId', '=', orgId)
    .orderBy('id')
    .execute();
  const streets = rows.flatMap(({ id, name, groupKey, lengthM, lat, lng, ...row }) => {
    const own = roadsOf.get(id);
    if (!own) return [];
    const refs = new Set(own.flatMap(({ ref }) => ref ?? []));
    return {
      ...{ id, name, groupKey, lengthM, lat, lng },
      roads: own,
      searchText: foldForSearch([name, ...refs].join(' ')),
      bounds: JSON.parse(row.bounds) as Bounds,
      middles: JSON.parse(row.sections) as Position[],
    };
  });
  return new StreetIndex(streets, roads, locator);
});
