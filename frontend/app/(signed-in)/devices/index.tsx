import { onlyFor } from '@/src/components/accounts/RoleGate';
import { DevicesScreen } from '@/src/components/fleet/devices/DevicesScreen';

export default onlyFor('monitor_fleet', DevicesScreen);
