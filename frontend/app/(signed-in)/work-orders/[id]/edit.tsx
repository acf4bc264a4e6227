import type { ReactNode } from 'react';
import { RoleGate } from '@/src/components/shell/RoleGate';
import { EditWorkOrderScreen } from '@/src/components/work-orders/form/EditWorkOrderScreen';

export default function EditWorkOrderRoute(): ReactNode {
  return (
    <RoleGate action="manage_work_order">
      <EditWorkOrderScreen />
    </RoleGate>
  );
}
