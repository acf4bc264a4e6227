import { SECOND_MS } from '@road-inspect/domain';
import type { Gps } from './gps';

const ASK_AGAIN_MS = 10 * SECOND_MS;
const FRESH_AND_PRECISE: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

// expo-location's web watcher reports no errors, so a refusal would look like a slow fix.
export const gps: Gps = {
  async permission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'unasked' : state;
  },
  watch(onFix, onDenied) {
    const { geolocation } = navigator;
    // No cached position is accepted, so each answer is of now, whatever time the browser puts on it.
    const report: PositionCallback = ({ coords }) =>
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        takenAt: Date.now(),
      });
    const fail: PositionErrorCallback = (error) =>
      error.code === error.PERMISSION_DENIED && onDenied();
    let id = geolocation.watchPosition(report, fail, FRESH_AND_PRECISE);
    // A browser reports only movement, so standing still would look like a GPS gone silent.
    const timer = setInterval(() => {
      geolocation.clearWatch(id);
      id = geolocation.watchPosition(report, fail, FRESH_AND_PRECISE);
    }, ASK_AGAIN_MS);
    return () => {
      clearInterval(timer);
      geolocation.clearWatch(id);
    };
  },
};
