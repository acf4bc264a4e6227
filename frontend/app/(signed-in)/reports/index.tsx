import { onlyFor } from '@/src/components/accounts/RoleGate';
import { ReportsScreen } from '@/src/components/reports/ReportsScreen';

export default onlyFor('use_reports', ReportsScreen);
