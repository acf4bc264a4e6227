import { abandonedImportUndoing } from '../import/journal';
import { trackMatching } from './coverage/match-tracks';
import { pingPruning } from './fleet/prune-pings';
import { mediaTidying } from './media/media-upkeep';
import type { BackgroundJob } from './repeating-job';
import { workThroughReports } from './reports/report-queue';
import { trendAdvancing } from './streets/recount';

export const BACKGROUND_JOBS: BackgroundJob[] = [
  pingPruning,
  trackMatching,
  trendAdvancing,
  mediaTidying,
  abandonedImportUndoing,
  workThroughReports,
];
