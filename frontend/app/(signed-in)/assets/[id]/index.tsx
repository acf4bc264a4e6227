export { AssetScreen as default } from '@/src/components/assets/AssetScreen';
