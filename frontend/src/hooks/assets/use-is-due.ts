import { isInspectionDue } from '@road-inspect/domain';
import { useCallback } from 'react';
import { useAccount, useSession } from '../use-session';
import { useStable } from '../use-stable';

type Inspected = Parameters<typeof isInspectionDue>[0];

/** Whether an asset is due for inspection, by the organization's intervals and the server's clock. */
export function useIsDue(): (asset: Inspected) => boolean {
  const { now } = useSession();
  const intervals = useStable(useAccount().organization.intervals);
  return useCallback((asset) => isInspectionDue(asset, intervals, now()), [intervals, now]);
}
