import { onlyFor } from '@/src/components/accounts/RoleGate';
import { NewAssetScreen } from '@/src/components/assets/NewAssetScreen';

export default onlyFor('edit_asset', NewAssetScreen);
