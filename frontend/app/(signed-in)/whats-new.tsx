export { WhatsNewScreen as default } from '@/src/components/account/WhatsNewScreen';
