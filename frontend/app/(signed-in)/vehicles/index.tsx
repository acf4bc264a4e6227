export { VehiclesScreen as default } from '@/src/components/fleet/VehiclesScreen';
