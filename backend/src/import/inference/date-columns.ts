import { spacedName, wordsOf, type Column } from '../columns';
import { isBlank, type SourceRow } from '../formats/source-table';
import type { Reading } from '../reading';
import { DateReader, EARLIEST_DATE } from '../values/dates';
import { question, soleReading } from './questions';

const LEAST_SHARE = 0.7;
const LATEST_DATE = Date.UTC(2060, 0);

// Values show that a column holds dates. Which date it is, only parts of its name can tell.
// prettier-ignore
const ROLES = {
  other: /modif|updat|edit|chang|\bdue|target|sched|expect|\best(\b|im)|plan|deadline|\bsla\b|export|load|\blast|next|expir|actualiz|aggiorn|scadenz|previst|оновл|термін|ενημερ|προθεσμ/,
  closed: /clos|finish|complet|compl?\b|resol|repair|fix|fill|patch|done|\bend|endd[at]|cierre|cerr|repara|\bfin(e|al\w*)?\b|atend|chius|ripar|risol|закри|викон|усун|κλεισ|ολοκληρ|αποκατ|επισκευ/,
  reported: /creat|enter|entry|open|receiv|report|request|submit|logg|rais|init|\badd|found|regist|record|discover|alta|inicio|ingres|recep|solicit|apert|ricev|segnal|створ|реєстр|надход|καταχωρ|υποβολ|αναφορ|δημιουργ/,
};
const DATE_WORD = /date|time|\b(ts|dt|day|when)\b|fecha|data|дата|ημ/;
const YEAR_AND_MORE = /(19|20)\d\d.{4}|.{4}(19|20)\d\d|\d\d?[-/.]\w+[-/.]\d\d/;
/** A spreadsheet's serial, or epoch seconds, of this century. */
const NUMERIC_DATE = /^((3[7-9]|4\d)\d{3}([.,]\d+)?|1\d{9})$/;
const NUMBER_NAME = /zip|post|code|id\b|\b(no|nr|cp|cap|plz|x|y)\b|num|case|ref|key|cost/;
const LEAST_FILLED = 0.8;
const ROLE_NAMES = Object.keys(ROLES) as (keyof typeof ROLES)[];
const READERS = [new DateReader('dmy', 'UTC'), new DateReader('mdy', 'UTC')];

function foldedName(column: Column): string {
  return wordsOf(spacedName(column)).join(' ');
}

function roleOf(column: Column): keyof typeof ROLES | undefined {
  return ROLE_NAMES.find((role) => ROLES[role].test(foldedName(column)));
}

export function isDate(text: string): boolean {
  return READERS.some((reader) => {
    const instant = reader.read(text) ?? 0;
    return instant !== 0 && instant >= EARLIEST_DATE && instant < LATEST_DATE;
  });
}

/** A postcode reads as a spreadsheet's date, and a case number as epoch seconds, so those need the name's support. */
function isPlainDate(text: string): boolean {
  const isWritten = /^(1\d{12}|20\d{6})$/.test(text) || !/^\d+([.,]\d+)?$/.test(text);
  // A word beside two numbers is more often an address: "12 May Street 3".
  return isWritten && (text.match(/\p{L}{3,}/gu) ?? []).length < 4 && isDate(text);
}

function dateColumns({ finder }: Reading, unused: Column[]): Column[] {
  return unused.filter((column) => {
    const name = foldedName(column);
    const isNamedSo =
      DATE_WORD.test(name) || (roleOf(column) && !/\b(id|no|num\w*|by|code|cost)\b/.test(name));
    return finder.shareOf(column, isNamedSo ? isDate : isPlainDate) >= LEAST_SHARE;
  });
}

/** Dates that cannot be read, or numbers that could be dates. */
function mayHoldDates({ finder }: Reading, column: Column): boolean {
  const name = foldedName(column);
  const pattern = DATE_WORD.test(name)
    ? YEAR_AND_MORE
    : NUMBER_NAME.test(name)
      ? undefined
      : NUMERIC_DATE;
  return finder.shareOf(column, (text) => pattern?.test(text)) >= LEAST_SHARE;
}

export function inferReported(reading: Reading): Column | undefined {
  const { rows } = reading.table;
  // Every report has a date of its own. One that many lack is more likely that of the repair.
  const isFilled = (column: Column): boolean =>
    rows.filter((row) => !isBlank(column.read(row))).length >= rows.length * LEAST_FILLED;
  return reading.finder.infer('reported', (unused) => {
    const what = 'the date of each report';
    const dates = dateColumns(reading, unused);
    const withRole = (role?: string): Column[] => dates.filter((date) => roleOf(date) === role);
    const named = soleReading(reading, 'reported', withRole('reported'), what);
    const found = named ?? soleReading(reading, 'reported', withRole(undefined), what);
    if (found && (named || isFilled(found))) return found;
    // With none, every report would be dated today, so any other date is worth a question.
    const doubtful = unused.filter((column) =>
      dates.includes(column) ? roleOf(column) !== 'closed' : mayHoldDates(reading, column),
    );
    if (doubtful.length > 0) throw question('reported', doubtful, what);
    return undefined;
  });
}

/** `isClosed` tells a row's status, where the file has one. */
export function inferClosed(
  reading: Reading,
  isClosed: ((row: SourceRow) => boolean) | undefined,
): Column | undefined {
  const { rows } = reading.table;
  return reading.finder.infer('closed', (unused) => {
    const what = 'the date of each repair';
    const dates = dateColumns(reading, unused);
    const named = dates.filter((date) => roleOf(date) === 'closed');
    if (named.length > 0) return soleReading(reading, 'closed', named, what);
    const unnamed = dates.filter((date) => roleOf(date) === undefined);
    if (unnamed.length === 0 || (isClosed && !rows.some(isClosed))) return undefined;
    if (!isClosed || rows.every(isClosed)) throw question('closed', unnamed, what);
    const onlyWhenClosed = unnamed.filter((date) =>
      rows.every((row) => isClosed(row) || isBlank(date.read(row))),
    );
    return soleReading(reading, 'closed', onlyWhenClosed, what);
  });
}
