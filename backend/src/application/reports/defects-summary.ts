import {
  dateInZone,
  DEFECT_STATUSES,
  DEFECT_TYPES,
  SEVERITIES,
  wordPlace,
  type DefectStatus,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import type { DefectRow } from '../../adapters/database/tables/defects';
import { INK, type Figure, type Summary } from '../../adapters/pdf/report-sheet';
import { loadStreetIndex, type StreetIndex } from '../streets/street-index';
import { idsOpenAt, STANDING_COLUMNS } from './past-backlog';
import type { ReportBody, ReportScope } from './report-scope';
import { fillIn } from './report-words';
import { tallyRows } from './tally';

const COLUMNS = [
  ...STANDING_COLUMNS,
  'type',
  'severity',
  'lat',
  'lng',
  'roadId',
  'firstSeenAt',
] as const;
type Row = Pick<DefectRow, (typeof COLUMNS)[number]> & {
  streetId: string | null;
  isOpenAtEnd: boolean;
};

const WORST_STREETS = 5;
const ON_STREET = 'open on ';

const STATUS_RANK: Record<DefectStatus, number> = {
  pending: 0,
  validated: 0,
  resolved: 1,
  rejected: 2,
};

/** Reads from the first defect ever, since any of them may still have been open at the period's end. */
async function firstSeenAfter(
  { services, orgId, end }: ReportScope,
  last: Row | undefined,
  limit: number,
): Promise<Row[]> {
  const { read } = services.database;
  let query = read
    .selectFrom('defects')
    .leftJoin('roads', 'roads.id', 'defects.roadId')
    .select(COLUMNS.map((column) => `defects.${column}` as const))
    .select('roads.streetId')
    .where('defects.orgId', '=', orgId)
    .where('firstSeenAt', '<', end);
  if (last)
    query = query.where(
      sql<boolean>`(first_seen_at, defects.id) > (${last.firstSeenAt}, ${last.id})`,
    );
  const rows = await query.orderBy('firstSeenAt').orderBy('defects.id').limit(limit).execute();
  const open = await idsOpenAt(read, rows, end);
  return rows.map((row) => ({ ...row, isOpenAtEnd: open.has(row.id) }));
}

function labelsOf(defect: Row, start: number): string[] {
  const { status, type, severity, streetId } = defect;
  const found = defect.withdrawn ? ['withdrawn'] : [status, type, `severity ${severity}`];
  const standing = ['open', `open ${severity}`, ...(streetId ? [ON_STREET + streetId] : [])];
  return [...(defect.firstSeenAt >= start ? found : []), ...(defect.isOpenAtEnd ? standing : [])];
}

function worstStreets(
  { terms }: ReportScope,
  streets: StreetIndex,
  counts: ReadonlyMap<string, number>,
): Figure[] {
  return [...counts]
    .flatMap(([label, value]) => {
      const street = label.startsWith(ON_STREET) && streets.get(label.slice(ON_STREET.length));
      return street ? { street, value } : [];
    })
    .sort((first, second) => second.value - first.value)
    .slice(0, WORST_STREETS)
    .map(({ street, value }) => ({
      label:
        wordPlace({ roadName: street.name, nearName: streets.nearNameOf(street) }, terms.place) ??
        terms.place.unnamedRoad,
      value,
    }));
}

/** The backlog at the period's end, and the defects first seen in the period as they stand now. */
export async function summarizeDefects(scope: ReportScope): Promise<ReportBody> {
  const { services, orgId, start, words, terms, timeZone, formatDate, giveWay } = scope;
  const { total, counts, countOf, listed } = await tallyRows<Row>({
    readAfter: (last, limit) => firstSeenAfter(scope, last, limit),
    labelsOf: (defect) => labelsOf(defect, start),
    belongsInTable: ({ firstSeenAt, withdrawn }) => firstSeenAt >= start && !withdrawn,
    tableOrder: (first, second) =>
      STATUS_RANK[first.status] - STATUS_RANK[second.status] ||
      second.severity - first.severity ||
      first.firstSeenAt - second.firstSeenAt,
    giveWay,
  });
  const streets = await loadStreetIndex(services.database.read, orgId);
  const severityNames: Record<number, string> = terms.severity;
  const severityLabel = (severity: number): string => `${severity} · ${severityNames[severity]}`;
  const bySeverity = (prefix: string): Figure[] =>
    SEVERITIES.toReversed().map((severity) => ({
      label: severityLabel(severity),
      value: countOf(`${prefix} ${severity}`),
      colour: INK.severity[severity],
    }));
  const streetBars = worstStreets(scope, streets, counts);
  const withdrawn = countOf('withdrawn');

  const backlog: Summary = {
    title: fillIn(words.backlog, { date: formatDate(scope.lastDate) }),
    totals: [
      { label: words.open, value: countOf('open') },
      ...bySeverity('open').map(({ label, value }) => ({ label, value })),
    ],
    charts: streetBars.length > 0 ? [{ title: words.worstStreets, bars: streetBars }] : [],
  };
  const found: Summary = {
    title:
      withdrawn > 0
        ? `${words.found} ${fillIn(words.withdrawn, { count: `${withdrawn}` })}`
        : words.found,
    totals: [
      { label: words.total, value: total },
      ...DEFECT_STATUSES.map((status) => ({
        label: terms.defectStatus[status],
        value: countOf(status),
      })),
    ],
    charts: [
      { title: words.bySeverity, bars: bySeverity('severity') },
      {
        title: words.byType,
        bars: DEFECT_TYPES.map((type) => ({ label: terms.defectType[type], value: countOf(type) })),
      },
    ],
  };
  return {
    recordCount: total,
    asOf: scope.today,
    summaries: [backlog, found],
    table: {
      columns: [
        { title: words.firstSeen, width: 15.5 },
        { title: words.type, width: 17 },
        { title: words.severity, width: 13 },
        { title: words.status, width: 14 },
        { title: words.street, width: 26 },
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
            wordPlace(streets.placeOf(defect), terms.place) ?? '–',
            `${defect.lat.toFixed(5)}, ${defect.lng.toFixed(5)}`,
          ];
        }
      },
    },
  };
}
