export { ChangePasswordScreen as default } from '@/src/components/accounts/ChangePasswordScreen';
