export { DefectScreen as default } from '@/src/components/defects/detail/DefectScreen';
