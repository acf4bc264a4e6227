import { onlyFor } from '@/src/components/accounts/RoleGate';
import { NewInspectionScreen } from '@/src/components/inspections/NewInspectionScreen';

export default onlyFor('inspect_asset', NewInspectionScreen);
