export { WhatsNewScreen as default } from '@/src/components/accounts/WhatsNewScreen';
