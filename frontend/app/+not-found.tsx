export { MissingScreen as default } from '@/src/components/shell/DeadEnds';
