export { NewDefectScreen as default } from '@/src/components/capture/NewDefectScreen';
