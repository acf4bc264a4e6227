import { onlyFor } from '@/src/components/accounts/RoleGate';
import { NewWorkOrderScreen } from '@/src/components/work-orders/form/NewWorkOrderScreen';

export default onlyFor('manage_work_order', NewWorkOrderScreen);
