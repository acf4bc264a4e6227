import {
  HOUR_MS,
  orderMoveOf,
  type Milestone,
  type Photo,
  type WorkOrder,
} from '@road-inspect/domain';

/** A photo noted this long before a Done that has none is taken to show the repair. */
const SHIFT_MS = 12 * HOUR_MS;

export type PhotoStep = Pick<Milestone, 'previousStatus' | 'status' | 'photos' | 'createdAt'> &
  Partial<Pick<Milestone, 'overtakenBy' | 'intendedStatus'>>;

const timeOf = ({ createdAt }: PhotoStep): number => Date.parse(createdAt);
const photosOf = (steps: readonly PhotoStep[]): Photo[] => steps.flatMap(({ photos }) => photos);

/** What its author meant, whether or not the order moved. */
function meaningOf({
  intendedStatus,
  previousStatus,
  status,
}: PhotoStep): 'done' | 'note' | 'other' {
  if (!intendedStatus && status === previousStatus) return 'note';
  return (intendedStatus ?? status) === 'done' ? 'done' : 'other';
}

/** The steps whose photos show the latest repair, by when they were taken and not when they arrived. */
function repairSteps(timeline: readonly PhotoStep[]): PhotoStep[] {
  const reopenedAt = timeline.findLastIndex(
    (step) => orderMoveOf(step.previousStatus, step.status) === 'reopen',
  );
  const steps = timeline
    .slice(reopenedAt + 1)
    .filter(({ overtakenBy }) => overtakenBy !== 'reopening')
    .sort((first, second) => timeOf(first) - timeOf(second));
  const finish = steps.find((step) => meaningOf(step) === 'done');
  if (!finish) return [];
  const finishedAt = steps.indexOf(finish);
  const since = steps.slice(finishedAt).filter((step) => meaningOf(step) !== 'other');
  if (photosOf(since).length > 0) return since;
  const earlier = steps.slice(0, finishedAt);
  return earlier
    .slice(earlier.findLastIndex((step) => meaningOf(step) === 'other') + 1)
    .filter((step) => timeOf(finish) - timeOf(step) <= SHIFT_MS)
    .reverse();
}

/** The defect as found, and its repair. An order with no defect has its other photos as "before". */
export function beforeAndAfter(
  order: Pick<WorkOrder, 'defect'>,
  timeline: readonly PhotoStep[],
): { before: Photo[]; after: Photo[] } {
  const repair = repairSteps(timeline);
  const found = order.defect?.photos ?? [];
  return {
    before: found.length > 0 ? found : photosOf(timeline.filter((step) => !repair.includes(step))),
    after: photosOf(repair),
  };
}
