import type { Gps } from './gps';

// expo-location's web watcher reports no errors, so a refusal would look like a slow fix.
export const gps: Gps = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'unasked' : state;
  },
  watch(onFix, onDenied) {
    const id = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          takenAt: timestamp,
        }),
      (error) => error.code === error.PERMISSION_DENIED && onDenied(),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
