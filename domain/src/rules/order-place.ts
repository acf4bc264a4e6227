import type { WorkOrder } from '../contract/work-order';
import type { LatLng } from '../geo/distance';

export interface OrderPlace extends LatLng {
  roadName: string | null;
  nearName?: string | null;
}

/** Where an order is to be worked: at its defect, else its asset, else its street. */
export function placeOfOrder({
  defect,
  asset,
  street,
}: Pick<WorkOrder, 'defect' | 'asset' | 'street'>): OrderPlace | null {
  return defect ?? asset ?? (street ? { ...street, roadName: street.name || null } : null);
}
