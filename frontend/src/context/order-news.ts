import type { OutputOf } from '@road-inspect/domain';
import i18next from 'i18next';
import { newsOf } from '@/src/application/news/news';
import type { Session } from '@/src/application/session/session';

/** Tells the author of a milestone that the order had moved on without them, if it had. */
export function tellIfOvertaken(
  session: Session,
  { overtakenBy, intendedStatus, workOrder }: OutputOf<'addMilestone'>,
): void {
  if (!overtakenBy) return;
  const { id, number, status, teamName: team } = workOrder;
  const change = overtakenBy === 'closing' && status === 'cancelled' ? 'cancelling' : overtakenBy;
  const outcome = intendedStatus
    ? i18next.t('orders.overtaken.notApplied', {
        status: i18next.t(`terms.orderStatus.${intendedStatus}`),
      })
    : i18next.t('orders.overtaken.kept');
  void newsOf(session).tell({
    id: `order/${id}`,
    message: `${i18next.t(`orders.overtaken.${change}`, { number, team })} ${outcome}`,
    href: `/work-orders/${id}`,
  });
}

/** One piece of news for a job's step, however many of its orders had moved on. */
export function tellIfJobOvertaken(
  session: Session,
  { milestones }: OutputOf<'addJobMilestone'>,
): void {
  const overtaken = milestones.filter(({ overtakenBy }) => overtakenBy);
  const [first] = overtaken;
  if (!first) return;
  const { job } = first.workOrder;
  if (overtaken.length === 1 || !job) return tellIfOvertaken(session, first);
  void newsOf(session).tell({
    id: `job/${job.id}`,
    message: i18next.t('jobs.overtaken', { job: job.name, count: overtaken.length }),
    href: `/jobs/${job.id}`,
  });
}
