import { onlyFor } from '@/src/components/accounts/RoleGate';
import { ReportScreen } from '@/src/components/reports/ReportScreen';

export default onlyFor('use_reports', ReportScreen);
