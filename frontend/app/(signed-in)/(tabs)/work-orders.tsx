export { WorkOrdersScreen as default } from '@/src/components/work-orders/list/WorkOrdersScreen';
