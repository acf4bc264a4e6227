import type { LiveKind } from '@road-inspect/domain';
import { loadDefects } from '../defects/defect-records';
import { loadAssets } from '../network/asset-records';
import type { LiveSource } from './live-source';

export const LIVE_SOURCES: { [Kind in LiveKind]: LiveSource<Kind> } = {
  asset: { load: loadAssets },
  defect: { load: loadDefects },
};
