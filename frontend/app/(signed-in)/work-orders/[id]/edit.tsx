import { onlyFor } from '@/src/components/accounts/RoleGate';
import { EditWorkOrderScreen } from '@/src/components/work-orders/form/EditWorkOrderScreen';

export default onlyFor('manage_work_order', EditWorkOrderScreen);
