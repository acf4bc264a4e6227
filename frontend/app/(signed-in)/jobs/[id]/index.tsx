export { JobScreen as default } from '@/src/components/work-orders/jobs/JobScreen';
