import {
  dateInZone,
  DEFECT_STATUSES,
  DEFECT_TYPES,
  SEVERITIES,
  type DefectStatus,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { INK } from '../../adapters/pdf/report-sheet';
import type { ReportBody, ReportScope } from './report-scope';
import { tallyRows } from './tally';

const COLUMNS = ['type', 'severity', 'status', 'lat', 'lng', 'firstSeenAt'] as const;
type Row = Pick<DefectRow, 'id' | (typeof COLUMNS)[number]> & { roadName: string | null };

const STATUS_RANK: Record<DefectStatus, number> = {
  pending: 0,
  validated: 0,
  resolved: 1,
  rejected: 2,
};

function firstSeenAfter(
  { services, orgId, start, end }: ReportScope,
  last: Row | undefined,
  limit: number,
): Promise<Row[]> {
  return services.database.read
    .selectFrom('defects')
    .leftJoin('roads', 'roads.id', 'defects.roadId')
    .select(['defects.id', 'roads.name as roadName'])
    .select(COLUMNS.map((column) => `defects.${column}` as const))
    .where('defects.orgId', '=', orgId)
    .where('withdrawn', 'is', null)
    .where(
      last
        ? sql<boolean>`(first_seen_at, defects.id) > (${last.firstSeenAt}, ${last.id})`
        : sql<boolean>`first_seen_at >= ${start}`,
    )
    .where('firstSeenAt', '<', end)
    .orderBy('firstSeenAt')
    .orderBy('defects.id')
    .limit(limit)
    .execute();
}

/** The defects first seen in the period, as they stand now. */
export async function summarizeDefects(scope: ReportScope): Promise<ReportBody> {
  const { words, terms, timeZone, formatDate, giveWay } = scope;
  const { total, countOf, listed } = await tallyRows<Row>({
    readAfter: (last, limit) => firstSeenAfter(scope, last, limit),
    labelsOf: ({ status, type, severity }) => [status, type, `severity ${severity}`],
    tableOrder: (first, second) =>
      STATUS_RANK[first.status] - STATUS_RANK[second.status] ||
      second.severity - first.severity ||
      first.firstSeenAt - second.firstSeenAt,
    giveWay,
  });
  const severityNames: Record<number, string> = terms.severity;
  const severityLabel = (severity: number): string => `${severity} · ${severityNames[severity]}`;

  return {
    recordCount: total,
    totals: [
      { label: words.total, value: total },
      ...DEFECT_STATUSES.map((status) => ({
        label: terms.defectStatus[status],
        value: countOf(status),
      })),
    ],
    charts: [
      {
        title: words.bySeverity,
        bars: SEVERITIES.toReversed().map((severity) => ({
          label: severityLabel(severity),
          value: countOf(`severity ${severity}`),
          colour: INK.severity[severity],
        })),
      },
      {
        title: words.byType,
        bars: DEFECT_TYPES.map((type) => ({ label: terms.defectType[type], value: countOf(type) })),
      },
    ],
    table: {
      columns: [
        { title: words.firstSeen, width: 15.5 },
        { title: words.type, width: 19 },
        { title: words.severity, width: 13 },
        { title: words.status, width: 14 },
        { title: words.road, width: 22 },
        { title: words.position, width: 20 },
      ],
      rowCount: listed.length,
      *rows() {
        for (const defect of listed) {
          yield [
            formatDate(dateInZone(defect.firstSeenAt, timeZone)),
            terms.defectType[defect.type],
            severityLabel(defect.severity),
            terms.defectStatus[defect.status],
            defect.roadName || '–',
            `${defect.lat.toFixed(5)}, ${defect.lng.toFixed(5)}`,
          ];
        }
      },
    },
  };
}
