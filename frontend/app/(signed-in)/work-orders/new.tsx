import type { ReactNode } from 'react';
import { RoleGate } from '@/src/components/shell/RoleGate';
import { NewWorkOrderScreen } from '@/src/components/work-orders/form/NewWorkOrderScreen';

export default function NewWorkOrderRoute(): ReactNode {
  return (
    <RoleGate action="manage_work_order">
      <NewWorkOrderScreen />
    </RoleGate>
  );
}
