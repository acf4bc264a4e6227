import type { InspectionResult } from '@road-inspect/domain';
import type { Flag } from '../database';

export interface InspectionRow {
  id: string;
  orgId: string;
  assetId: string | null;
  roadId: string | null;
  lat: number;
  lng: number;
  accuracyM: number | null;
  placedByHand: Flag;
  result: InspectionResult;
  notes: string;
  /** JSON of `StoredPhoto[]`. */
  photos: string;
  createdBy: string;
  /** When it was made in the field. */
  createdAt: number;
  requestHash: string | null;
}

export interface InspectionTables {
  inspections: InspectionRow & {
    /** When a defect was filed from it. An asset's defects are found through the asset instead. */
    reportedAt: number | null;
  };
}
