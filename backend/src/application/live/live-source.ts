import type { LiveKind, LiveRecords, User } from '@road-inspect/domain';
import type { Services } from '../services';

/** How one kind of record reaches the sockets. */
export interface LiveSource<Kind extends LiveKind> {
  load(services: Services, orgId: string, ids: string[]): Promise<LiveRecords[Kind][]>;
  /** Who in the organization may see a record. Everyone, when absent. */
  visibleTo?(user: User, record: LiveRecords[Kind]): boolean;
  /** Gathers changes for this long and sends them as one message. Sent at once, when absent. */
  batchMs?: number;
}
