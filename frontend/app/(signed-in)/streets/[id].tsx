export { StreetScreen as default } from '@/src/components/streets/StreetScreen';
