import { onlyFor } from '@/src/components/accounts/RoleGate';
import { DashboardScreen } from '@/src/components/dashboard/DashboardScreen';

export default onlyFor('view_dashboard', DashboardScreen);
