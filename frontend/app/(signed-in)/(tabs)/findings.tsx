export { FindingsScreen as default } from '@/src/components/findings/FindingsScreen';
