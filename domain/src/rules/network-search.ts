import type { Asset, NetworkQuery } from '../contract/network';
import { distanceM } from '../geo/distance';
import { assetTypesNamedBy } from '../text/asset-type-words';
import { foldForSearch } from '../text/fold';

// On a phone, `localeCompare` builds one of these for every pair that it compares.
const collator = new Intl.Collator();

type Named = Pick<Asset, 'name' | 'lat' | 'lng'> &
  Partial<Pick<Asset, 'type' | 'roadName' | 'externalId'>>;

/** The server's search of roads and assets, for those that are already loaded. */
export function networkSearchRules({ q = '', lat, lng }: NetworkQuery): {
  matches(place: Named): boolean;
  compare(a: Named, b: Named): number;
} {
  const words = foldForSearch(q)
    .split(' ')
    .map((word) => ({ word, types: assetTypesNamedBy(word) }));
  const near = lat !== undefined && lng !== undefined && { lat, lng };
  return {
    matches({ name, type = '', roadName, externalId }) {
      const text = foldForSearch(`${name} ${type} ${roadName ?? ''} ${externalId ?? ''}`);
      return words.every(({ word, types }) => text.includes(word) || types.includes(type));
    },
    compare: (a, b) =>
      near ? distanceM(near, a) - distanceM(near, b) : collator.compare(a.name, b.name),
  };
}
