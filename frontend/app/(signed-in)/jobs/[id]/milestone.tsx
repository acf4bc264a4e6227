import { onlyFor } from '@/src/components/accounts/RoleGate';
import { JobStepScreen } from '@/src/components/work-orders/jobs/JobStepScreen';

export default onlyFor('add_milestone', JobStepScreen);
