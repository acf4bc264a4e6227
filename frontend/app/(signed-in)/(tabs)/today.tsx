export { TodayScreen as default } from '@/src/components/today/TodayScreen';
