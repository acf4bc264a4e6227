export { WorkOrderScreen as default } from '@/src/components/work-orders/detail/WorkOrderScreen';
