import { onlyFor } from '@/src/components/accounts/RoleGate';
import { PatrolScreen } from '@/src/components/patrol/PatrolScreen';

export default onlyFor('patrol', PatrolScreen);
