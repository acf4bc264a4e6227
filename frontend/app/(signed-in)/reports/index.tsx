import type { ReactNode } from 'react';
import { ReportsScreen } from '@/src/components/reports/ReportsScreen';
import { RoleGate } from '@/src/components/shell/RoleGate';

export default function ReportsRoute(): ReactNode {
  return (
    <RoleGate action="use_reports">
      <ReportsScreen />
    </RoleGate>
  );
}
