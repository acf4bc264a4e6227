import type { LatLng } from '@road-inspect/domain';
import { Linking, Platform, Share } from 'react-native';

/** A browser has no maps app or share sheet to count on, so there the words are copied. */
export type HandOff = 'opened' | 'copied';

/** Rejects where the phone has no maps app. Android lets the user choose among theirs. */
export async function navigateTo({ lat, lng }: LatLng): Promise<HandOff> {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  await Linking.openURL(
    Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${point}` : `geo:${point}?q=${point}`,
  );
  return 'opened';
}

export async function sharePlace(message: string): Promise<HandOff> {
  await Share.share({ message });
  return 'opened';
}
