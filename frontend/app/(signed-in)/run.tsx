export { RunScreen as default } from '@/src/components/work-orders/run/RunScreen';
