import type { ReactNode } from 'react';
import { DashboardScreen } from '@/src/components/dashboard/DashboardScreen';
import { RoleGate } from '@/src/components/shell/RoleGate';

export default function DashboardRoute(): ReactNode {
  return (
    <RoleGate action="view_dashboard">
      <DashboardScreen />
    </RoleGate>
  );
}
