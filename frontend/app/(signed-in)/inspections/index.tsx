export { InspectionsScreen as default } from '@/src/components/inspections/InspectionsScreen';
