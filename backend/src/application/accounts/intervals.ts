import { intervalsSchema, type Intervals } from '@road-inspect/domain';

export function intervalsOf({ intervals }: { intervals: string }): Intervals {
  return intervalsSchema.parse(JSON.parse(intervals));
}
