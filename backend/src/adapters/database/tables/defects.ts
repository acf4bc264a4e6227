import type {
  DefectAction,
  DefectSource,
  DefectStatus,
  DefectType,
  WithdrawReason,
} from '@road-inspect/domain';
import type { Flag } from '../database';

export interface DefectRow {
  id: string;
  orgId: string;
  number: number;
  reference: string | null;
  type: DefectType;
  severity: number;
  worsenedTo: number | null;
  /** From `searchWordsOf`. */
  searchWords: string | null;
  /** The time up to which a person's severity takes the sightings into account. */
  ratedAt: number | null;
  /** When it was reported or imported, kept once sightings may move `firstSeenAt`. */
  reportedAt: number | null;
  withdrawn: WithdrawReason | null;
  withdrawnBy: string | null;
  withdrawnAt: number | null;
  duplicateOf: string | null;
  source: DefectSource;
  confidence: number | null;
  status: DefectStatus;
  rejectReason: string | null;
  lat: number;
  lng: number;
  morton: number;
  /** Status, severity, type and source as one small number; see `facetOf`. */
  facet: number;
  accuracyM: number | null;
  placedByHand: Flag;
  roadId: string | null;
  firstSeenAt: number;
  lastSeenAt: number;
  sightingCount: number;
  aiType: DefectType | null;
  aiSeverity: number | null;
  failedRepairOf: string | null;
  /** Set while it is not seen lately. A sighting at or after this time clears it. */
  missedAt: number | null;
  resolvedAt: number | null;
  decidedBy: string | null;
  decidedAt: number | null;
  reportedBy: string | null;
  note: string;
  /** JSON of `StoredPhoto[]`. */
  photos: string;
  scanId: string | null;
  assetId: string | null;
  openWorkOrderId: string | null;
  /** Tells a repeated create from another record with the same id. */
  requestHash: string | null;
  updatedAt: number;
  version: number;
}

export interface DefectHistoryRow {
  defectId: string;
  /** The defect's version after the change, which orders entries of the same millisecond. */
  version: number;
  action: DefectAction;
  actorId: string | null;
  at: number;
  reason: string | null;
  /** Set where a person corrected it. */
  type: DefectType | null;
  severity: number | null;
  workOrderId: string | null;
  /** The update's own, which makes it safe to send again. */
  id: string | null;
  requestHash: string | null;
  /** JSON of `HistoryDetails`. */
  details: string | null;
  /** JSON of `StoredPhoto[]`. */
  photos: string | null;
}

/** One detection as it was ingested, or one time that a person saw the defect. */
export interface SightingRow {
  id: string;
  defectId: string;
  seenAt: number;
  severity: number;
  confidence: number;
  /** JSON of `StoredPhoto[]`. */
  photos: string;
  requestHash: string | null;
  /** `manual` for a person's, whose confidence means nothing. Null for the AI's. */
  source?: 'manual' | null;
  seenBy?: string | null;
  /** The withdrawn duplicate that it came from. */
  copiedFrom?: string | null;
}

export interface ScanRow {
  id: string;
  orgId: string;
  defectId: string;
  meshKey: string;
  depthMm: number;
  areaCm2: number;
  volumeL: number;
  scannedAt: number;
  requestHash: string;
}

export interface DefectTables {
  /** A defect's `scanId` names its newest scan; the earlier ones stay here. */
  scans: ScanRow;
  defects: DefectRow;
  /** Each of a defect's search words. */
  defectWords: { orgId: string; word: string; number: number };
  underratedDefects: { id: string };
  defectCounters: { orgId: string; lastNumber: number };
  defectHistory: DefectHistoryRow;
  sightings: SightingRow;
}
