import { COLUMN_NAMES, type Field } from '../column-names';
import { spacedName, wordsOf, type Column } from '../columns';
import { isBlank, type SourceRow } from '../formats/source-table';
import type { Reading } from '../reading';
import { parseNumber } from '../values/coordinates';
import { defectTypeOf, severityOf } from '../values/defect-words';
import { inferClosed, inferReported, isDate } from './date-columns';
import { question, soleReading } from './questions';
import { askAboutFlags, inferStatus, type StateReader } from './status-columns';

/** A city's list of all complaints has many that are no road defect. */
const LEAST_SHARE_OF_TYPES = 0.25;
/** "State" is as often a part of the address, so only its values can tell. */
const ADDRESS_PART = /^state$/i;
const STATUS_NAME = /status|estado|\bstato|статус|^стан$|κατάσταση/i;
const ID_NAME = /\b(id|no|nr|num|number|ref|key|folio)$/;
const ANOTHERS_ID = /street|road|house|segment|asset|user|phone|ward|district|vehicle/;
const RANKING = /sever|priorit|prioridad|urgen|rating|grade|grav|пріоритет|προτεραι/i;

export type DefectColumns = Record<
  'id' | 'ref' | 'type' | 'severity' | 'status' | 'reported' | 'closed' | 'note' | 'address',
  Column | undefined
>;

function inferType(reading: Reading, note: Column | undefined): Column | undefined {
  const { finder } = reading;
  return finder.infer('type', (unused) => {
    const shareIn = (column: Column): number =>
      finder.shareOf(column, (text) => (defectTypeOf(text) ?? 'other') !== 'other');
    const candidates = unused.filter((column) => shareIn(column) >= LEAST_SHARE_OF_TYPES);
    return (
      soleReading(reading, 'type', candidates, 'the type of defect', defectTypeOf) ??
      (note && shareIn(note) >= LEAST_SHARE_OF_TYPES ? note : undefined)
    );
  });
}

/** Only shown, and never used to find a record again, so the first likely column will do. */
function inferReference({ finder }: Reading): Column | undefined {
  return finder.infer('ref', (unused) =>
    unused.find((column) => {
      const [name, values] = [wordsOf(spacedName(column)).join(' '), finder.sample(column)];
      const isUnique = values.length > 1 && new Set(values).size === values.length;
      return isUnique && ID_NAME.test(name) && !ANOTHERS_ID.test(name);
    }),
  );
}

function inferSeverity(reading: Reading): Column | undefined {
  const { finder, table } = reading;
  return finder.infer('severity', (unused) => {
    const what = 'the severity, with 5 the worst';
    const isWord = (text: string): boolean => parseNumber(text) === undefined && !!severityOf(text);
    const worded = unused.filter((column) => finder.shareOf(column, isWord) > 0.5);
    const found = soleReading(reading, 'severity', worded, what, severityOf);
    const isClear = (column: Column): boolean =>
      table.rows.every((row) => row.fault || isBlank(column.read(row)) || isWord(column.read(row)));
    if (found && isClear(found)) return found;
    // In a column of priorities, 1 is as often the worst.
    const doubtful = found
      ? [found]
      : unused.filter(
          (column) => RANKING.test(column.name) && finder.shareOf(column, severityOf) > 0.9,
        );
    if (doubtful.length > 0) throw question('severity', doubtful, what);
    return undefined;
  });
}

/** By the usual names where their values bear them out, then by values alone, then by those names anyway. */
export function findDefectColumns(reading: Reading, stateOf: StateReader): DefectColumns {
  const { finder, options } = reading;
  const understood = (field: Field, test: (text: string) => unknown): Column | undefined =>
    finder.find(field, (named) => finder.mostUnderstood(named, test));
  const filled = (field: Field, isLikely?: (column: Column) => boolean): Column | undefined =>
    finder.find(field, (named) =>
      finder.unused().find((column) => (isLikely ? isLikely(column) : named.includes(column))),
    );
  const mayBeStatus = (column: Column): boolean =>
    ADDRESS_PART.test(column.name)
      ? finder.shareOf(column, (text) => /^(open|new)$/i.test(text)) > 0
      : STATUS_NAME.test(column.name) && finder.shareOf(column, isDate) === 0;

  const id = finder.find('id');
  const columns: DefectColumns = {
    id,
    ref: id ? undefined : finder.find('ref', () => finder.named(['ref', 'ref no'])[0]),
    type: understood('type', (text) => !options.type && defectTypeOf(text)),
    severity: finder.find('severity', (named) => finder.mostUnderstood(named, Boolean)),
    status: finder.find('status', (named) =>
      named.find(
        (column) =>
          !ADDRESS_PART.test(column.name) &&
          finder.shareOf(column, (text) => stateOf(text, column)) > 0,
      ),
    ),
    reported: understood('reported', isDate),
    closed: understood('closed', isDate),
    note: finder.find('note'),
    address: finder.find('address'),
  };

  if (!options.type) columns.type ??= inferType(reading, columns.note) ?? filled('type');
  if (!options.severity) columns.severity ??= inferSeverity(reading);
  const status = (columns.status ??=
    inferStatus(reading, stateOf) ?? filled('status', mayBeStatus));
  columns.reported ??= inferReported(reading) ?? filled('reported');
  const isClosed = status && ((row: SourceRow) => stateOf(status.read(row), status) === 'closed');
  // An empty column of closing dates says that nothing is closed yet.
  const hasEmptyClosed = finder
    .named(COLUMN_NAMES.closed)
    .some((column) => finder.sample(column).length === 0);
  if (!id) columns.ref ??= inferReference(reading);
  if (hasEmptyClosed) return columns;
  columns.closed ??= inferClosed(reading, isClosed);
  if (!status && !columns.closed) askAboutFlags(reading);
  return columns;
}
