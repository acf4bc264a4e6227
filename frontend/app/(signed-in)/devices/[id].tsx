import type { ReactNode } from 'react';
import { LiveViewScreen } from '@/src/components/devices/LiveViewScreen';
import { RoleGate } from '@/src/components/shell/RoleGate';

export default function LiveViewRoute(): ReactNode {
  return (
    <RoleGate action="monitor_fleet">
      <LiveViewScreen />
    </RoleGate>
  );
}
