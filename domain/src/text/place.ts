import type { Defect } from '../contract/defect';
import type { LatLng } from '../geo/distance';
import type { Terms } from '../terms';

/** Where a defect, asset or order is, by the organization's own roads. */
export type StreetPlace = Pick<Defect, 'roadName' | 'streetId' | 'nearName'>;

export const NO_PLACE: StreetPlace = { roadName: null, streetId: null, nearName: null };

/** Such as "Avenida Ipiranga, near Rua Santana". Null when neither street has a name. */
export function wordPlace(
  { roadName, nearName }: { roadName: string | null; nearName?: string | null | undefined },
  words: Terms['place'],
): string | null {
  if (!nearName) return roadName || null;
  return `${roadName || words.unnamedRoad}, ${words.near} ${nearName}`;
}

/** To about a metre, with points for decimals in every language, as maps apps read them. */
export function coordinatesText({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
