import { router } from 'expo-router';

export function openVehicle(id: string): void {
  router.push({ pathname: '/vehicles/[id]', params: { id } });
}

export function openDevice(id: string): void {
  router.push({ pathname: '/devices/[id]', params: { id } });
}

/** Goes back to the map, which then follows the vehicle. */
export function showOnMap(vehicleId: string): void {
  router.dismissTo({ pathname: '/map', params: { layer: 'fleet', vehicleId } });
}
