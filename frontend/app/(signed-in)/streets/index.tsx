import { onlyFor } from '@/src/components/accounts/RoleGate';
import { StreetsScreen } from '@/src/components/streets/StreetsScreen';

export default onlyFor('view_dashboard', StreetsScreen);
