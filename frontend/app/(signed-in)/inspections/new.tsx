export { NewInspectionScreen as default } from '@/src/components/inspections/NewInspectionScreen';
