export { SignInScreen as default } from '@/src/components/accounts/SignInScreen';
