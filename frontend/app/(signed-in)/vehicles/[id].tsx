import type { ReactNode } from 'react';
import { VehicleScreen } from '@/src/components/fleet/VehicleScreen';
import { RoleGate } from '@/src/components/shell/RoleGate';

export default function VehicleRoute(): ReactNode {
  return (
    <RoleGate action="monitor_fleet">
      <VehicleScreen />
    </RoleGate>
  );
}
