export { MissingScreen as default } from '@/src/components/shell/ErrorScreens';
