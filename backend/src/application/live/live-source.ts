import type { Action, LiveKind, LiveRecords } from '@road-inspect/domain';
import type { Services } from '../services';

export type LoadedRecord<Kind extends LiveKind> = LiveRecords[Kind] & { id: string };

/** How one kind of record reaches the sockets. */
export interface LiveSource<Kind extends LiveKind> {
  load(services: Services, orgId: string, ids: string[]): Promise<LoadedRecord<Kind>[]>;
  /** Trims a record for the wire. It is sent as loaded, when absent. */
  compact?(record: LoadedRecord<Kind>): LiveRecords[Kind];
  /** What a role must be allowed to do to get this kind at all. */
  access?: Action;

  /** Gathers changes for this long and sends them as one message. Sent at once, when absent. */
  batchMs?: number;
}
