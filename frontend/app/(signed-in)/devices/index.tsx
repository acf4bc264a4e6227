import type { ReactNode } from 'react';
import { DevicesScreen } from '@/src/components/devices/DevicesScreen';
import { RoleGate } from '@/src/components/shell/RoleGate';

export default function DevicesRoute(): ReactNode {
  return (
    <RoleGate action="monitor_fleet">
      <DevicesScreen />
    </RoleGate>
  );
}
