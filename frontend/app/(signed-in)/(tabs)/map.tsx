export { MapScreen as default } from '@/src/components/map-tab/MapScreen';
