import type { ReactNode } from 'react';
import { useUnsent } from '@/src/hooks/outbox/use-field-work';
import { UnsentBadge } from './UnsentBadge';

/** Says that an asset's result is about to change. Nothing when it has no inspection in the outbox. */
export function UnsentInspectionBadge({ assetId }: { assetId: string }): ReactNode {
  const upload = useUnsent('inspection').findLast(({ payload }) => payload.assetId === assetId);
  return upload && <UnsentBadge id={upload.id} />;
}
