import { onlyFor } from '@/src/components/accounts/RoleGate';
import { NewDefectScreen } from '@/src/components/capture/NewDefectScreen';

export default onlyFor('report_defect', NewDefectScreen);
