import { DAY_MS, DEFECT_TYPES, LIMITS, type DefectType } from '@road-inspect/domain';
import type { Column } from './columns';
import { idIn, LONGEST_ID, readEntries, withinLimit, type Entry } from './entries';
import { quoted, refusal, RowFault, someOf } from './faults';
import { isBlank } from './formats/source-table';
import { findDefectColumns } from './inference/defect-columns';
import { markReader, stateReader } from './inference/status-columns';
import { placeRows, type PlacedRow } from './positions';
import type { Reading } from './reading';
import { DateReader, EARLIEST_DATE, findDateOrder } from './values/dates';
import { defectTypeOf, isStageOfWork, severityOf } from './values/defect-words';

const USUAL_SEVERITY = 3;
/** Beside words that are known to mean closed, this share of rows may have an unknown status and be taken as open. */
const MOST_UNKNOWN_STATES = 0.05;
const STATUS_REMEDY = 'Give --status WORD=open or --status WORD=closed for each.';

export interface DefectContent {
  type: DefectType;
  severity: number;
  isClosed: boolean;
  reportedAt: number | null;
  closedAt: number | null;
  note: string;
  /** What the source calls it. */
  reference: string | null;
}

function valueIn(column: Column | undefined, row: PlacedRow): string {
  const cell = column?.read(row) ?? '';
  return isBlank(cell) ? '' : cell;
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
  const stateOf = stateReader(reading);
  const columns = findDefectColumns(reading, stateOf);
  const markIn = markReader(reading);
  const dateColumns = [columns.reported, columns.closed].filter((column) => column !== undefined);
  const dates = new DateReader(options.dateOrder ?? findDateOrder(rows, dateColumns), timeZone);
  const unknown = { types: new Set<string>(), states: new Set<string>() };
  const lacking = { severity: 0, date: 0, state: 0 };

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
    const state = columns.status && stateOf(statusText, columns.status);
    const mark = markIn(row);
    if (mark) throw new RowFault(`is marked in the column ${quoted(mark.name)}`);
    if (state === 'duplicate')
      throw new RowFault(`is marked as a duplicate (${quoted(statusText)})`);
    if (state === 'dismissed') throw new RowFault(`was dismissed (${quoted(statusText)})`);
    const severityText = valueIn(columns.severity, row);
    const severity = severityText === '' ? usualSeverity : severityOf(severityText);
    if (!severity)
      throw new RowFault(`has the severity ${quoted(severityText)}, which is not 1 to 5`);
    const reportedAt = readDate(columns.reported, row);
    const closedAt =
      state === 'open' && !isStageOfWork(statusText) ? null : readDate(columns.closed, row);
    const typeText = valueIn(columns.type, row);
    const type = typeText === '' ? usualType : defectTypeOf(typeText);
    const noteLines = [
      type || columns.type === columns.note ? '' : typeText,
      valueIn(columns.note, row),
      valueIn(columns.address, row),
    ];
    const note = withinLimit(
      noteLines.filter(Boolean).join('\n').replace(/\r\n?/g, '\n'),
      LIMITS.noteLength,
      'note',
    );

    if (!type) unknown.types.add(typeText);
    if (!state && statusText !== '' && closedAt === null) {
      unknown.states.add(statusText);
      lacking.state++;
    }
    if (severityText === '') lacking.severity++;
    if (reportedAt === null) lacking.date++;
    return {
      type: type ?? 'other',
      severity,
      isClosed: state === 'closed' || closedAt !== null,
      reportedAt,
      closedAt,
      note,
      reference: withinLimit(idIn(columns.id ?? columns.ref, row), LONGEST_ID, 'record id') || null,
    };
  }

  const isNamed = (field: 'reported' | 'type'): boolean =>
    columns[field] !== undefined && !reading.finder.inferred.has(field);
  const entries = readEntries(reading, rows, {
    idColumn: columns.id,
    read,
    identity: (row, { reportedAt, type }) => [row.at, reportedAt, columns.type ? type : null],
    // Release 1.0.0 knew columns only by their names.
    formerIdentity:
      reading.finder.inferred.has('reported') || reading.finder.inferred.has('type')
        ? (row, { reportedAt, type }) => [
            row.at,
            isNamed('reported') ? reportedAt : null,
            isNamed('type') ? type : null,
          ]
        : undefined,
    mayShareId: false,
  });

  const spans = entries.flatMap(({ content: { reportedAt, closedAt } }) =>
    reportedAt === null || closedAt === null ? [] : closedAt - reportedAt,
  );
  // A GIS's "created" is often the day that old records were loaded into it.
  if (
    options.map?.reported === undefined &&
    spans.filter((span) => span < -DAY_MS).length > spans.length / 2
  )
    throw refusal(
      `Most reports close before their date in the column ${quoted(columns.reported?.name ?? '')}. Name the column of report dates with --map reported=COLUMN, among ${reading.finder.list()}.`,
    );
  const knowsClosed = entries.some(({ content }) => content.isClosed);
  const isDoubtful =
    !knowsClosed || (!columns.closed && lacking.state > entries.length * MOST_UNKNOWN_STATES);
  if (columns.status && lacking.state > 0 && isDoubtful)
    throw refusal(
      `The column ${quoted(columns.status.name)} has statuses that could mean open or closed: ${someOf(unknown.states)}. ${STATUS_REMEDY} To read no status, give --map status= with no column.`,
    );
  if (!columns.type)
    notices.push(
      `Each defect has the type "${usualType}". Set another with --type or --map type=COLUMN.`,
    );
  if (unknown.types.size > 0)
    notices.push(
      `These types came in as "other", with their text in the note: ${someOf(unknown.types)}.`,
    );
  if (unknown.states.size > 0)
    notices.push(`These statuses were taken as open: ${someOf(unknown.states)}. ${STATUS_REMEDY}`);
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
