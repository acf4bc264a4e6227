import type { BacklogDefect, OutputOf, Page } from '@road-inspect/domain';
import { defineKey, type Pages } from '../cache/query-keys';

export const backlogStreetsKey = defineKey<Pages<OutputOf<'listBacklogStreets'>>, [search: string]>(
  'backlog-streets',
);
export const backlogDefectsKey = defineKey<Pages<Page<BacklogDefect>>, [streetId: string | null]>(
  'backlog-defects',
);
export const failedAssetsKey = defineKey<Pages<OutputOf<'listFailedAssets'>>>('backlog-assets');
export const jobBacklogKey = defineKey<Page<BacklogDefect>, [streetId: string]>('job-backlog');
