import { setImmediate as nextTurn } from 'node:timers/promises';
import { SECOND_MS } from '@road-inspect/domain';
import type { ReportRow } from '../../adapters/database/tables/reports';
import { repeatingJob } from '../repeating-job';
import type { Services } from '../services';

const POLL_MS = 400;
export const CLAIM_MS = 30 * SECOND_MS;
/** A report that has taken this many servers down with it is not tried on another. */
const MAX_ATTEMPTS = 3;

/** False when another server has claimed or finished the report since it was read. */
async function updateIfUntouched(
  { database }: Services,
  report: ReportRow,
  patch: Partial<ReportRow>,
): Promise<boolean> {
  const { numUpdatedRows } = await database.write(({ db }) =>
    db
      .updateTable('reports')
      .set(patch)
      .where('id', '=', report.id)
      .where('status', '=', 'queued')
      .where('attempts', '=', report.attempts)
      .executeTakeFirst(),
  );
  return numUpdatedRows > 0;
}

async function claimOldest(services: Services): Promise<ReportRow | null> {
  const waiting = await services.database.read
    .selectFrom('reports')
    .selectAll()
    .where('status', '=', 'queued')
    .where('claimedUntil', '<=', services.now())
    .orderBy('createdAt')
    .limit(1)
    .executeTakeFirst();
  if (!waiting) return null;
  if (waiting.attempts >= MAX_ATTEMPTS) {
    await updateIfUntouched(services, waiting, { status: 'failed' });
    return null;
  }
  const claim = { attempts: waiting.attempts + 1, claimedUntil: services.now() + CLAIM_MS };
  return (await updateIfUntouched(services, waiting, claim)) ? { ...waiting, ...claim } : null;
}

async function makeClaimed(
  services: Services,
  report: ReportRow,
  stopping: AbortSignal,
): Promise<void> {
  let renewAt = services.now() + CLAIM_MS / 3;
  async function giveWay(): Promise<void> {
    await nextTurn(undefined, { signal: stopping });
    if (services.now() < renewAt) return;
    renewAt = services.now() + CLAIM_MS / 3;
    await updateIfUntouched(services, report, { claimedUntil: services.now() + CLAIM_MS });
  }

  try {
    // The PDF library is large, and most runs of the server and its commands never need it.
    const { makeReportFile } = await import('./report-file');
    const fileKey = await makeReportFile(services, report, giveWay);
    await updateIfUntouched(services, report, { status: 'ready', fileKey });
  } catch (error) {
    const handedBack = { attempts: report.attempts - 1, claimedUntil: 0 };
    await updateIfUntouched(services, report, stopping.aborted ? handedBack : { status: 'failed' });
    if (!stopping.aborted) throw error;
  }
}

/**
 * Makes queued reports one at a time. A server that stops hands its report back, and the claim of
 * one that is killed runs out, so no report is stranded.
 */
export const workThroughReports = repeatingJob(POLL_MS, async (services, stopping) => {
  while (!stopping.aborted) {
    const report = await claimOldest(services);
    if (!report) return;
    await makeClaimed(services, report, stopping);
  }
});
