import { onlyFor } from '@/src/components/accounts/RoleGate';
import { LiveViewScreen } from '@/src/components/fleet/devices/LiveViewScreen';

export default onlyFor('monitor_fleet', LiveViewScreen);
