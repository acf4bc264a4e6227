import { onlyFor } from '@/src/components/accounts/RoleGate';
import { VehicleScreen } from '@/src/components/fleet/VehicleScreen';

export default onlyFor('monitor_fleet', VehicleScreen);
