import { abandonedImportUndoing } from '../import/journal';
import { pingPruning } from './fleet/prune-pings';
import type { BackgroundJob } from './repeating-job';
import { workThroughReports } from './reports/report-queue';

export const BACKGROUND_JOBS: BackgroundJob[] = [
  pingPruning,
  abandonedImportUndoing,
  workThroughReports,
];
