import type { ReactNode } from 'react';
import { ReviewScreen } from '@/src/components/review/ReviewScreen';
import { RoleGate } from '@/src/components/shell/RoleGate';

export default function ReviewRoute(): ReactNode {
  return (
    <RoleGate action="review_defect">
      <ReviewScreen />
    </RoleGate>
  );
}
