import type { Defect, Scan, WorkOrder } from '@road-inspect/domain';
import { defineKey } from '../cache/query-keys';
import type { Session } from '../session/session';

/** What a crew reads at the site of an order. */
export interface Site {
  defect: Defect;
  scan: Scan | null;
}

export const mySitesKey = defineKey<Site[]>('my-sites', 'essential');

/** Keeps the defects of the user's orders on the phone, with their scans' figures. */
export async function storeSites(
  { api, queryClient }: Session,
  orders: readonly WorkOrder[],
  signal: AbortSignal,
): Promise<void> {
  const wanted = orders.flatMap(({ defect }) => defect ?? []);
  let sites = (queryClient.getQueryData(mySitesKey()) ?? []).filter(({ defect }) =>
    wanted.some(({ id, scanId }) => id === defect.id && scanId === defect.scanId),
  );
  queryClient.setQueryData(mySitesKey(), sites);
  for (const { id, scanId } of wanted) {
    if (sites.some(({ defect }) => defect.id === id)) continue;
    const {
      history: _history,
      sightings: _sightings,
      ...defect
    } = await api.getDefect({ id }, { signal });
    const scan = scanId ? await api.getScan({ id: scanId }, { signal }) : null;
    if (signal.aborted) return;
    sites = [...sites, { defect, scan }];
    queryClient.setQueryData(mySitesKey(), sites);
  }
}
