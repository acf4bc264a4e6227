export { ProfileScreen as default } from '@/src/components/accounts/ProfileScreen';
