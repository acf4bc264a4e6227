import type { BacklogDefect, OutputOf, Page } from '@road-inspect/domain';
import { defineKey, type Pages } from '../cache/query-keys';

export const backlogRoadsKey = defineKey<Pages<OutputOf<'listBacklogRoads'>>, [search: string]>(
  'backlog-roads',
);
export const backlogDefectsKey = defineKey<Pages<Page<BacklogDefect>>, [roadId: string | null]>(
  'backlog-defects',
);
