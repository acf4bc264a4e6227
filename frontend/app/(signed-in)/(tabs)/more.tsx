export { MoreScreen as default } from '@/src/components/more/MoreScreen';
