export { ProfileScreen as default } from '@/src/components/account/ProfileScreen';
