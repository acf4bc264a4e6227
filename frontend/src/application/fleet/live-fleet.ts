import type { Device, SocketPreference, Vehicle, VehiclePosition } from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';
import { perSession, type Session } from '../session/session';
import { stopAll } from '../stop-all';
import { LiveList } from './live-list';

// The server writes every time in UTC with the same digits, so two of them compare as text.

export const vehiclesOf = perSession(
  (session): LiveList<Vehicle, VehiclePosition> =>
    new LiveList(session, {
      queryKey: defineKey('vehicles')(),
      fetch: (signal) => session.api.listVehicles({}, { signal }),
      merge: (vehicle, lastPing) =>
        lastPing.recordedAt > (vehicle.lastPing?.recordedAt ?? '')
          ? { ...vehicle, lastPing }
          : vehicle,
      onWatchChange: () => tellPreference(session),
    }),
);

export const devicesOf = perSession(
  (session): LiveList<Device, Device> =>
    new LiveList(session, {
      queryKey: defineKey('devices')(),
      fetch: (signal) => session.api.listDevices({}, { signal }),
      // Only its vitals, since the device may have been renamed or moved since the event.
      merge: (device, { lastHeartbeatAt, health, batteryPct, storagePct }) =>
        (lastHeartbeatAt ?? '') >= (device.lastHeartbeatAt ?? '')
          ? { ...device, lastHeartbeatAt, health, batteryPct, storagePct }
          : device,
    }),
);

/** Positions cost data and battery, so the phone takes them only while a vehicle is on screen. */
function tellPreference(session: Session): void {
  session.live.send({ positions: vehiclesOf(session).isWatched } satisfies SocketPreference);
}

export function keepFleetLive(session: Session): () => void {
  return stopAll(
    session.live.onReady(() => tellPreference(session)),
    session.live.on('position', (events) => vehiclesOf(session).receive(events)),
    session.live.on('device', (events) => devicesOf(session).receive(events)),
  );
}
