import { onlyFor } from '@/src/components/accounts/RoleGate';
import { ReviewScreen } from '@/src/components/review/ReviewScreen';

export default onlyFor('review_defect', ReviewScreen);
