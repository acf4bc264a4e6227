import type { ReactNode } from 'react';
import { ScanScreen } from '@/src/components/scans/ScanScreen';
import { RoleGate } from '@/src/components/shell/RoleGate';

export default function ScanRoute(): ReactNode {
  return (
    <RoleGate action="view_scan">
      <ScanScreen />
    </RoleGate>
  );
}
