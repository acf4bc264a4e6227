import {
  DEFAULT_PAGE_ROWS,
  idSchema,
  problem,
  toTimestamp,
  type Page,
  type ParsedInputOf,
  type Report,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ReportRow } from '../../adapters/database/tables/reports';
import { cutPage, decodeCursor } from '../cursor';
import type { Services } from '../services';

const positionSchema = z.tuple([z.int(), idSchema]);

function reportsOf({ database }: Services, orgId: string) {
  return database.read
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.requestedBy')
    .selectAll('reports')
    .select('users.displayName as requestedByName')
    .where('reports.orgId', '=', orgId);
}

function present({ urls }: Services, row: ReportRow & { requestedByName: string }): Report {
  const { requestHash: _hash, attempts: _attempts, claimedUntil: _claimedUntil, ...shown } = row;
  return {
    ...shown,
    fileUrl: row.fileKey === null ? null : urls.urlFor(row.fileKey),
    createdAt: toTimestamp(row.createdAt),
  };
}

export async function loadReport(services: Services, orgId: string, id: string): Promise<Report> {
  const row = await reportsOf(services, orgId).where('reports.id', '=', id).executeTakeFirst();
  if (!row) throw problem('not_found');
  return present(services, row);
}

export async function listReports(
  services: Services,
  orgId: string,
  { cursor, limit = DEFAULT_PAGE_ROWS }: ParsedInputOf<'listReports'>,
): Promise<Page<Report>> {
  let query = reportsOf(services, orgId)
    .orderBy('reports.createdAt', 'desc')
    .orderBy('reports.id', 'desc')
    .limit(limit + 1);
  if (cursor !== undefined) {
    const [createdAt, id] = decodeCursor(cursor, positionSchema);
    query = query.where(sql<boolean>`(reports.created_at, reports.id) < (${createdAt}, ${id})`);
  }
  const page = cutPage(await query.execute(), limit, ({ createdAt, id }) => [createdAt, id]);
  return { ...page, items: page.items.map((row) => present(services, row)) };
}
