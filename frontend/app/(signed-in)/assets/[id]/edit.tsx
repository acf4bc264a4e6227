import { onlyFor } from '@/src/components/accounts/RoleGate';
import { CorrectAssetScreen } from '@/src/components/assets/CorrectAssetScreen';

export default onlyFor('edit_asset', CorrectAssetScreen);
