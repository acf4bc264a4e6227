import { fleetTodayOf, type FleetToday, type Today } from '@road-inspect/domain';
import { useDevices, usePicked, useVehicles } from './use-live-list';

/** Today's fleet, kept live on the phone. The server's copy stands in until both lists have loaded. */
export function useFleetToday(today: Today): { fleet: FleetToday | null; now: number } {
  const isWanted = today.fleet !== null;
  const vehicles = usePicked(useVehicles(isWanted), ({ byId, now }) => ({ byId, now }));
  const devices = usePicked(useDevices(isWanted), ({ byId, now }) => ({ byId, now }));
  const now = Math.min(vehicles.now, devices.now);
  if (!isWanted || !vehicles.byId || !devices.byId)
    return { fleet: today.fleet, now: Date.parse(today.asOf) };
  return { fleet: fleetTodayOf([...vehicles.byId.values()], [...devices.byId.values()], now), now };
}
