import type { ReactNode } from 'react';
import { RoleGate } from '@/src/components/shell/RoleGate';
import { PlanningScreen } from '@/src/components/planning/PlanningScreen';

export default function PlanningRoute(): ReactNode {
  return (
    <RoleGate action="manage_work_order">
      <PlanningScreen />
    </RoleGate>
  );
}
