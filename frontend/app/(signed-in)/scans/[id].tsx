import { onlyFor } from '@/src/components/accounts/RoleGate';
import { ScanScreen } from '@/src/components/scans/ScanScreen';

export default onlyFor('view_scan', ScanScreen);
