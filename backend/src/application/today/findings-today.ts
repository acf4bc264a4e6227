import {
  TODAY_QUERIES,
  dateInZone,
  may,
  startOfDateInZone,
  WAITING_RADIUS_M,
  type DefectQuery,
  type FindingsToday,
  type FindingsPreview,
  type LatLng,
} from '@road-inspect/domain';
import type { Caller } from '../accounts/callers';
import type { Services } from '../services';
import { listDefects } from '../defects/list-defects';

const PREVIEW_ROWS = 3;

async function preview(
  services: Services,
  caller: Caller,
  query: DefectQuery,
): Promise<FindingsPreview> {
  const { nextCursor: _rest, ...first } = await listDefects(services, caller, {
    ...query,
    limit: PREVIEW_ROWS,
  });
  return first;
}

async function waitingFor(
  services: Services,
  caller: Caller,
  { lat, lng }: Partial<LatLng>,
): Promise<FindingsToday['waiting']> {
  const { pending } = TODAY_QUERIES;
  if (lat === undefined || lng === undefined)
    return { ...(await preview(services, caller, pending)), radiusM: null };
  const nearest: DefectQuery = { ...pending, lat, lng, sort: 'distance' };
  const near = await preview(services, caller, { ...nearest, radiusM: WAITING_RADIUS_M });
  // With nothing close by, the next job is the nearest one anywhere.
  return near.total > 0
    ? { ...near, radiusM: WAITING_RADIUS_M }
    : { ...(await preview(services, caller, nearest)), radiusM: null };
}

async function doneToday(
  { database, now }: Services,
  { user, organization }: Caller,
): Promise<FindingsToday['done']> {
  const midnight = startOfDateInZone(
    dateInZone(now(), organization.timeZone),
    organization.timeZone,
  );
  const [entries, inspections] = await Promise.all([
    database.read
      .selectFrom('defectHistory')
      .select(['defectId', 'action'])
      .where('actorId', '=', user.id)
      .where('at', '>=', midnight)
      .where('action', 'in', ['reported', 'validated', 'rejected', 'undone'])
      .orderBy('at')
      .orderBy('version')
      .execute(),
    database.read
      .selectFrom('inspections')
      .select((row) => row.fn.countAll<number>().as('count'))
      .where('orgId', '=', user.orgId)
      .where('createdBy', '=', user.id)
      .where('createdAt', '>=', midnight)
      .executeTakeFirstOrThrow(),
  ]);
  // Only the last action on each defect counts, so that an undone decision does not.
  const actions = [...new Map(entries.map(({ defectId, action }) => [defectId, action])).values()];
  const count = (action: string): number => actions.filter((done) => done === action).length;
  return {
    validated: count('validated'),
    rejected: count('rejected'),
    reported: count('reported'),
    inspected: inspections.count,
  };
}

/** Today's section on findings, for the roles that review them. */
export async function findingsToday(
  services: Services,
  caller: Caller,
  position: Partial<LatLng>,
): Promise<FindingsToday | null> {
  if (!may(caller.user.role, 'review_defect')) return null;
  const isEngineer = caller.user.role === 'engineer';
  const [waiting, severe, failedRepairs, pastResponse, worsened, done] = await Promise.all([
    isEngineer ? null : waitingFor(services, caller, position),
    isEngineer ? preview(services, caller, TODAY_QUERIES.severe) : null,
    isEngineer ? preview(services, caller, TODAY_QUERIES.failedRepairs) : null,
    isEngineer ? preview(services, caller, TODAY_QUERIES.pastResponse) : null,
    preview(services, caller, TODAY_QUERIES.worsened),
    doneToday(services, caller),
  ]);
  return { waiting, severe, failedRepairs, pastResponse, worsened, done };
}
