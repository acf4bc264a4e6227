import { onlyFor } from '@/src/components/accounts/RoleGate';
import { NewJobScreen } from '@/src/components/planning/NewJobScreen';

export default onlyFor('manage_work_order', NewJobScreen);
