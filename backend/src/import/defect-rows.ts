import { DAY_MS, DEFECT_TYPES, LIMITS, type DefectType } from '@road-inspect/domain';
import type { Column } from './columns';
import { readEntries, withinLimit, type Entry } from './entries';
import { quoted, refusal, RowFault } from './faults';
import { placeRows, type PlacedRow } from './positions';
import type { Reading } from './reading';
import { DateReader, findDateOrder } from './values/dates';
import { defectTypeOf, reportStateOf, severityOf } from './values/defect-words';

const USUAL_SEVERITY = 3;
const EARLIEST_DATE = Date.UTC(1950, 0);
const NO_VALUE = /^(|-+|n\/?a|null|none|nan|#n\/a)$/i;

export interface DefectContent {
  type: DefectType;
  severity: number;
  isClosed: boolean;
  reportedAt: number | null;
  closedAt: number | null;
  note: string;
}

function valueIn(column: Column | undefined, row: PlacedRow): string {
  const cell = column?.read(row) ?? '';
  return NO_VALUE.test(cell) ? '' : cell;
}

function someOf(values: Set<string>): string {
  return [...values].slice(0, 5).map(quoted).join(', ') + (values.size > 5 ? ' and others' : '');
}

function findColumns({
  finder,
  options,
}: Reading): Record<
  'type' | 'severity' | 'status' | 'reported' | 'closed' | 'note' | 'address',
  Column | undefined
> {
  const understood = (meaningOf: (text: string) => unknown) => (named: Column[]) =>
    finder.mostUnderstood(named, (text) => meaningOf(text) !== undefined);
  return {
    type: finder.find('type', (named) =>
      options.type ? undefined : (understood(defectTypeOf)(named) ?? named[0]),
    ),
    severity: finder.find('severity'),
    // "State" is as often a part of the address.
    status: finder.find(
      'status',
      (named) =>
        understood(reportStateOf)(named) ?? named.find(({ name }) => !/^state$/i.test(name)),
    ),
    reported: finder.find('reported'),
    // "Closed" may hold yes and no, which are no dates.
    closed: finder.find('closed', (named) =>
      finder.mostUnderstood(named, (text) => /\d.*\d/.test(text)),
    ),
    note: finder.find('note'),
    address: finder.find('address'),
  };
}

export function readDefectRows(
  reading: Reading,
  timeZone: string,
  now: number,
): Entry<DefectContent>[] {
  const { options, notices } = reading;
  const usualType = options.type === undefined ? 'other' : defectTypeOf(options.type);
  if (!usualType) throw refusal(`--type must be one of ${DEFECT_TYPES.join(', ')}.`);
  const usualSeverity = options.severity ?? USUAL_SEVERITY;
  const rows = placeRows(reading, false);
  const columns = findColumns(reading);
  const dateColumns = [columns.reported, columns.closed].filter((column) => column !== undefined);
  const dates = new DateReader(options.dateOrder ?? findDateOrder(rows, dateColumns), timeZone);
  const unknown = { types: new Set<string>(), states: new Set<string>() };
  const lacking = { severity: 0, date: 0 };

  function readDate(column: Column | undefined, row: PlacedRow): number | null {
    const cell = valueIn(column, row);
    if (cell === '') return null;
    const instant = dates.read(cell);
    if (instant === undefined || instant < EARLIEST_DATE)
      throw new RowFault(`has ${quoted(cell)} for a date`);
    if (instant > now + DAY_MS)
      throw new RowFault(`has the date ${quoted(cell)}, which is in the future`);
    return instant;
  }

  function read(row: PlacedRow): DefectContent {
    const statusText = valueIn(columns.status, row);
    const state = reportStateOf(statusText);
    if (state === 'duplicate')
      throw new RowFault(`is marked as a duplicate (${quoted(statusText)})`);
    if (state === 'dismissed') throw new RowFault(`was dismissed (${quoted(statusText)})`);
    const severityText = valueIn(columns.severity, row);
    const severity = severityText === '' ? usualSeverity : severityOf(severityText);
    if (!severity)
      throw new RowFault(`has the severity ${quoted(severityText)}, which is not 1 to 5`);
    const reportedAt = readDate(columns.reported, row);
    const closedAt = state === 'open' ? null : readDate(columns.closed, row);
    const typeText = valueIn(columns.type, row);
    const type = typeText === '' ? usualType : defectTypeOf(typeText);
    const noteLines = [
      type ? '' : typeText,
      valueIn(columns.note, row),
      valueIn(columns.address, row),
    ];
    const note = withinLimit(
      noteLines.filter(Boolean).join('\n').replace(/\r\n?/g, '\n'),
      LIMITS.noteLength,
      'note',
    );

    if (!type) unknown.types.add(typeText);
    if (!state && statusText !== '' && closedAt === null) unknown.states.add(statusText);
    if (severityText === '') lacking.severity++;
    if (reportedAt === null) lacking.date++;
    return {
      type: type ?? 'other',
      severity,
      isClosed: state === 'closed' || closedAt !== null,
      reportedAt,
      closedAt,
      note,
    };
  }

  const entries = readEntries(reading, rows, {
    read,
    identity: (row, { reportedAt, type }) => [row.at, reportedAt, columns.type ? type : null],
    mayShareId: false,
  });

  if (!columns.type)
    notices.push(
      `Each defect has the type "${usualType}". Set another with --type or --map type=COLUMN.`,
    );
  if (unknown.types.size > 0)
    notices.push(
      `These types came in as "other", with their text in the note: ${someOf(unknown.types)}.`,
    );
  if (unknown.states.size > 0)
    notices.push(`These statuses were taken as open: ${someOf(unknown.states)}.`);
  if (lacking.severity > 0)
    notices.push(
      `No severity in ${lacking.severity} of the rows: they get severity ${usualSeverity}. Set another with --severity or --map severity=COLUMN.`,
    );
  if (lacking.date > 0)
    notices.push(
      `No date in ${lacking.date} of the rows: they are dated at their closing, or else today.`,
    );
  return entries;
}
