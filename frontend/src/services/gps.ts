import type { LatLng } from '@road-inspect/domain';
import * as Location from 'expo-location';

export interface Fix extends LatLng {
  accuracyM: number | null;
  /** By the phone's own clock. */
  takenAt: number;
}

export type GpsPermission = 'granted' | 'denied' | 'unasked';

export interface Gps {
  permission(): Promise<GpsPermission>;
  /** Asks for permission if need be. `onDenied` also stands for location being switched off. */
  watch(onFix: (fix: Fix) => void, onDenied: () => void): () => void;
}

export const gps: Gps = {
  async permission() {
    const { granted, status } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    return status === Location.PermissionStatus.DENIED ? 'denied' : 'unasked';
  },
  watch(onFix, onDenied) {
    async function subscribe(): Promise<Location.LocationSubscription> {
      if (!(await Location.requestForegroundPermissionsAsync()).granted)
        throw new Error('Location is not allowed');
      // With no distance interval, a phone that stands still keeps getting fresh fixes.
      const options = {
        accuracy: Location.Accuracy.Highest,
        timeInterval: 2000,
        distanceInterval: 0,
      };
      return Location.watchPositionAsync(options, ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          takenAt: timestamp,
        }),
      );
    }
    const subscription = subscribe().catch(onDenied);
    return () => void subscription.then((active) => active?.remove());
  },
};
