import { coordinatesText, type LatLng } from '@road-inspect/domain';
import { Clipboard } from 'react-native';
import type { HandOff } from './place-hand-off';

// Unlike `navigator.clipboard`, this also works on a server that is reached over plain HTTP.
export async function sharePlace(message: string): Promise<HandOff> {
  Clipboard.setString(message);
  return 'copied';
}

/** The bare coordinates, which any map's search box takes. */
export function navigateTo(point: LatLng): Promise<HandOff> {
  return sharePlace(coordinatesText(point));
}
