import {
  assetTypesNamedBy,
  foldForSearch,
  toWorld,
  type Bounds,
  type LatLng,
} from '@road-inspect/domain';
import Flatbush from 'flatbush';

export interface Place {
  id: string;
  /** Folded, and starting with the name. */
  searchText: string;
  /** An asset is also found by the translated names of its type. */
  assetType?: string;
  bounds: Bounds;
}

/** Finds roads or assets by area, by distance and by name. */
export class PlaceIndex<Item extends Place> {
  readonly items: readonly Item[];
  private readonly tree: Flatbush | undefined;

  constructor(items: Item[]) {
    this.items = items.sort(
      (a, b) => Number(a.searchText > b.searchText) - Number(a.searchText < b.searchText),
    );
    if (items.length === 0) return;
    this.tree = new Flatbush(items.length);
    for (const { bounds } of items) this.tree.add(...worldBox(bounds));
    this.tree.finish();
  }

  within(bounds: Bounds): Item[] {
    return this.itemsAt(this.tree?.search(...worldBox(bounds)) ?? []);
  }

  /** The places that hold every word of `text`, nearest first or else by name. */
  find(text: string, near: LatLng | undefined, count: number): Item[] {
    const words = foldForSearch(text)
      .split(' ')
      .map((word) => ({ word, types: assetTypesNamedBy(word) }));
    const matches = (item: Item | undefined): boolean =>
      item !== undefined &&
      words.every(
        ({ word, types }) =>
          item.searchText.includes(word) ||
          (item.assetType !== undefined && types.includes(item.assetType)),
      );
    if (!near) return this.items.filter(matches).slice(0, count);
    const { x, y } = toWorld(near);
    return this.itemsAt(
      this.tree?.neighbors(x, y, count, Infinity, (index) => matches(this.items[index])) ?? [],
    );
  }

  private itemsAt(indexes: number[]): Item[] {
    return indexes.map((index) => this.items[index]).filter((item) => item !== undefined);
  }
}

// Mercator keeps angles, so what is nearest on its plane is nearest on the ground.
function worldBox([west, south, east, north]: Bounds): [number, number, number, number] {
  const northWest = toWorld({ lat: north, lng: west });
  const southEast = toWorld({ lat: south, lng: east });
  return [northWest.x, northWest.y, southEast.x, southEast.y];
}
