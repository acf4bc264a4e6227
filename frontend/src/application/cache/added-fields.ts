import type { Asset, Defect } from '@road-inspect/domain';

// Saved areas outlive an upgrade. These fill in the fields that records have gained since 1.0.0.

const ADDED_TO_DEFECTS = {
  streetId: null,
  nearName: null,
  number: null,
  reference: null,
  worsenedTo: null,
  notSeenLately: false,
  withdrawn: null,
  assetId: null,
} satisfies Partial<Defect>;

const ADDED_TO_ASSETS = {
  streetId: null,
  nearName: null,
  externalId: null,
  retiredAt: null,
} satisfies Partial<Asset>;

export const upgradeDefect = (stored: Defect): Defect => ({ ...ADDED_TO_DEFECTS, ...stored });
export const upgradeAsset = (stored: Asset): Asset => ({ ...ADDED_TO_ASSETS, ...stored });
