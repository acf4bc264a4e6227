import type { ReactNode } from 'react';
import { ReportScreen } from '@/src/components/reports/ReportScreen';
import { RoleGate } from '@/src/components/shell/RoleGate';

export default function ReportRoute(): ReactNode {
  return (
    <RoleGate action="use_reports">
      <ReportScreen />
    </RoleGate>
  );
}
