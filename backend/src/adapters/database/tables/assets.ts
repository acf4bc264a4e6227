import type { AssetAction } from '@road-inspect/domain';

/** What a person did to an asset. The entry that added one has the asset's own id. */
export interface AssetChangeRow {
  id: string;
  assetId: string;
  action: AssetAction;
  /** JSON of `ChangeDetails`. */
  details: string;
  note: string;
  authorId: string;
  createdAt: number;
  requestHash: string | null;
}

export interface AssetTables {
  assetChanges: AssetChangeRow;
}
