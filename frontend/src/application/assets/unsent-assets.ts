import { addedAsset, correctedAsset, newAssetSchema, type Asset } from '@road-inspect/domain';
import type { PendingUpload } from '../outbox/stored-work';

/** Assets that were added on this phone and have not reached the server. */
export function unsentAssets(uploads: readonly PendingUpload[], orgId: string): Asset[] {
  return uploads.flatMap(({ kind, payload }) =>
    // Older than any copy from the server.
    kind === 'asset' ? { ...addedAsset(newAssetSchema.parse(payload), orgId), version: 0 } : [],
  );
}

/** An asset as it will be once the outbox is sent. */
export function withUnsentCorrections(asset: Asset, uploads: readonly PendingUpload[]): Asset {
  return uploads.reduce(
    (current, { kind, payload, failure }) =>
      kind === 'asset_correction' && payload.assetId === asset.id && failure?.reason !== 'refused'
        ? correctedAsset(current, payload)
        : current,
    asset,
  );
}
