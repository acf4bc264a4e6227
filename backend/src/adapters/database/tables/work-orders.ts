import type { OrderStatus, Priority } from '@road-inspect/domain';
import type { Flag } from '../database';

export interface WorkOrderRow {
  id: string;
  orgId: string;
  number: number;
  title: string;
  /** The title, folded. */
  searchText: string;
  description: string;
  defectId: string | null;
  priority: Priority;
  dueDate: string | null;
  assigneeId: string | null;
  teamId: string;
  status: OrderStatus;
  /** See `rankOfOrder`. */
  rank: number;
  createdBy: string;
  createdAt: number;
  updatedAt: number;
  /** Null while the order is open, in progress or on hold. */
  closedAt: number | null;
  requestHash: string | null;
  version: number;
}

export interface MilestoneRow {
  id: string;
  workOrderId: string;
  orderVersion: number;
  previousStatus: OrderStatus;
  status: OrderStatus;
  arrivedAfterClosing: Flag;
  note: string;
  /** JSON of `StoredPhoto[]`. */
  photos: string;
  /** JSON of `OrderEdit[]`. */
  edits: string;
  authorId: string;
  createdAt: number;
  requestHash: string | null;
}

export interface WorkOrderTables {
  workOrders: WorkOrderRow;
  workOrderCounters: { orgId: string; lastNumber: number };
  milestones: MilestoneRow;
}
