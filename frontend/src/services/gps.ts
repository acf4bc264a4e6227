import type { LatLng } from '@road-inspect/domain';
import { Platform } from 'react-native';
import { logError } from '@/src/application/log';
import * as Location from 'expo-location';

export interface Fix extends LatLng {
  accuracyM: number | null;
  /** By the phone's own clock. */
  takenAt: number;
}

/** `unasked`: the system would still show its prompt. */
export type GpsPermission = 'granted' | 'denied' | 'unasked';

export interface Gps {
  permission(): Promise<GpsPermission>;
  /** Asks for permission if need be. `onDenied` also stands for location being switched off. */
  watch(onFix: (fix: Fix) => void, onDenied: () => void): () => void;
}

async function obtainPermission(): Promise<boolean> {
  // On Android each request pauses the app, even one for a permission that it already has.
  if ((await Location.getForegroundPermissionsAsync()).granted) return true;
  return (await Location.requestForegroundPermissionsAsync()).granted;
}

export const gps: Gps = {
  async permission() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    // Android reports an expired "Only this time" as denied, though it would prompt again.
    if (!granted) return canAskAgain ? 'unasked' : 'denied';
    return (await Location.hasServicesEnabledAsync()) ? 'granted' : 'unasked';
  },
  watch(onFix, onDenied) {
    async function subscribe(): Promise<Location.LocationSubscription> {
      if (!(await obtainPermission())) throw new Error('Location is not allowed');
      const options: Location.LocationOptions = {
        accuracy: Location.Accuracy.Highest,
        timeInterval: 2000,
        // With no distance interval, a phone that stands still keeps getting fresh fixes.
        distanceInterval: 0,
        // Android would otherwise refuse the GPS to anyone who declines Google's network location.
        mayShowUserSettingsDialog: !(await Location.hasServicesEnabledAsync()),
      };
      const report: Location.LocationCallback = ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          takenAt: timestamp,
        });
      // On iOS an error ends the watch. On Android it only means that there is no fix just now.
      return Location.watchPositionAsync(
        options,
        report,
        () => Platform.OS === 'ios' && onDenied(),
      );
    }
    const subscription = subscribe().catch((error: unknown) => {
      logError('watch the GPS', error);
      onDenied();
    });
    return () => void subscription.then((active) => active?.remove());
  },
};
