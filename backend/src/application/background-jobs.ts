import { abandonedImportUndoing } from '../import/journal';
import { pingPruning } from './fleet/prune-pings';
import { workThroughReports } from './reports/report-queue';
import type { Services } from './services';

/** Starts with the server and returns the way to stop. Several instances may run one at the same time. */
export type BackgroundJob = (
  services: Services,
  onError: (error: unknown) => void,
) => () => Promise<void>;

// prettier-ignore
export const BACKGROUND_JOBS: BackgroundJob[] = [
  pingPruning,
  abandonedImportUndoing,
  workThroughReports,
];
