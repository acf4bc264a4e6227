export { MilestoneScreen as default } from '@/src/components/work-orders/form/MilestoneScreen';
