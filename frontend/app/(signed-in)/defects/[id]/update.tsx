import { onlyFor } from '@/src/components/accounts/RoleGate';
import { UpdateScreen } from '@/src/components/defects/update/UpdateScreen';

export default onlyFor('update_defect', UpdateScreen);
