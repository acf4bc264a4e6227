import type { OrderStatus, OvertakingChange, Priority } from '@road-inspect/domain';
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
  /** Its own asset, or its defect's. */
  assetId: string | null;
  /** Only of an order for a whole street. */
  streetId: string | null;
  jobId: string | null;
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
  /** The date of `closedAt` in the organization's time zone, which SQL cannot work out. */
  closedOn: string | null;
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
  overtakenBy: OvertakingChange | null;
  intendedStatus: OrderStatus | null;
  previousTeamId: string | null;
  note: string;
  /** JSON of `StoredPhoto[]`. */
  photos: string;
  /** JSON of `OrderEdit[]`. */
  edits: string;
  authorId: string;
  createdAt: number;
  requestHash: string | null;
}

export interface JobRow {
  id: string;
  orgId: string;
  name: string;
  orderCount: number;
  createdBy: string;
  createdAt: number;
  requestHash: string | null;
}

export interface WorkOrderTables {
  jobs: JobRow;
  workOrders: WorkOrderRow;
  workOrderCounters: { orgId: string; lastNumber: number };
  milestones: MilestoneRow;
}
