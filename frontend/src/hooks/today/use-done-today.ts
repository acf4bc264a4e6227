import { dateInZone, type Today } from '@road-inspect/domain';
import type { UploadKind } from '@/src/application/outbox/kinds';
import { useUploads } from '../outbox/use-field-work';
import { useOrgDate } from '../use-org-date';
import { useAccount } from '../use-session';

type DoneToday = NonNullable<Today['findings']>['done'];

const NOTHING_DONE: DoneToday = { validated: 0, rejected: 0, reported: 0, inspected: 0 };

/** The user's day so far: what the server has counted today, and what still waits in the outbox. */
export function useDoneToday({ asOf, findings }: Today): DoneToday | undefined {
  const { timeZone } = useAccount().organization;
  const date = useOrgDate();
  const isToday = (time: number): boolean => dateInZone(time, timeZone) === date;
  const queued = useUploads().filter(({ savedAt }) => isToday(savedAt));
  const countOf = (wanted: UploadKind): number =>
    queued.filter(({ kind }) => kind === wanted).length;
  if (!findings) return undefined;
  // With no signal, the briefing may be yesterday's.
  const done = isToday(Date.parse(asOf)) ? findings.done : NOTHING_DONE;
  return {
    ...done,
    reported: done.reported + countOf('defect'),
    inspected: done.inspected + countOf('inspection'),
  };
}
