import type { Account } from './accounts';
import type { Defect, DefectTraits } from './defect';
import type { Inspection } from './inspections';
import type { Device, VehiclePosition } from './fleet';
import type { Asset } from './network';
import type { ProblemBody } from './problem';
import type { WorkOrder } from './work-order';

/** The record that each kind of live event carries. */
export interface LiveRecords {
  asset: Asset;
  defect: Defect;
  inspection: Inspection;
  device: Device;
  /** The event's id is the vehicle's. */
  position: VehiclePosition;
  work_order: WorkOrder;
}
export type LiveKind = keyof LiveRecords;

export type RecordEvent = {
  [Kind in LiveKind]: { type: Kind; id: string; record: LiveRecords[Kind] };
}[LiveKind];

/** A defect that is new, or is counted differently from now on. It keeps a tile of cells current. */
export interface Recount extends Pick<Defect, 'lat' | 'lng'> {
  /** Rises with each of the organization's recounts, which arrive in order. */
  revision: number;
  before: DefectTraits | null;
  /** Null where its pin has moved away. Another recount adds it at the new place. */
  after: DefectTraits | null;
}

export type LiveEvent =
  | RecordEvent
  | ({ type: 'recount' } & Recount)
  /** Too much has changed to send record by record, as after an import: fetch again. */
  | { type: 'stale' }
  | { type: 'account'; id: string; record: Account };

/** The first message on the socket. The token stays out of the URL, and so out of logs. */
export interface SocketGreeting {
  accessToken: string;
}

/** A socket gets positions until it declines them, as the app does while no vehicle is on screen. */
export interface SocketPreference {
  positions: boolean;
}

export type SocketMessage =
  | { type: 'ready' | 'heartbeat'; serverTime: number }
  | { type: 'events'; events: LiveEvent[] }
  /** Sent just before the server closes a socket whose user may no longer listen. */
  | { type: 'refused'; status: number; problem: ProblemBody };

export const SOCKET_HEARTBEAT_MS = 15_000;
/** On every HTTP reply, in epoch milliseconds, so that a phone with a wrong clock still shows right ages. */
export const SERVER_TIME_HEADER = 'x-server-time';
