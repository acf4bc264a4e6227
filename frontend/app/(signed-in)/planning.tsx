import { onlyFor } from '@/src/components/accounts/RoleGate';
import { PlanningScreen } from '@/src/components/planning/PlanningScreen';

export default onlyFor('manage_work_order', PlanningScreen);
