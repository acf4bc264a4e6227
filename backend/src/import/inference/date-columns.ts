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
  closed: /clos|finish|complet|compl?\b|resol|repair|fix|fill|patch|done|\bend|cierre|cerr|repara|\bfin(e|al\w*)?\b|atend|chius|ripar|risol|закри|викон|усун|κλεισ|ολοκληρ|αποκατ|επισκευ/,
  reported: /creat|enter|entry|open|receiv|report|request|submit|logg|rais|init|\badd|found|regist|record|discover|alta|inicio|ingres|recep|solicit|apert|ricev|segnal|створ|реєстр|надход|καταχωρ|υποβολ|αναφορ|δημιουργ/,
};
const DATE_WORD = /date|time|\b(ts|dt|day|when)\b|fecha|data|дата|ημ/;
const YEAR_AND_MORE = /(19|20)\d\d.{4}|.{4}(19|20)\d\d|\d\d?[-/.]\w+[-/.]\d\d/;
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

export function inferReported(reading: Reading): Column | undefined {
  return reading.finder.infer('reported', (unused) => {
    const what = 'the date of each report';
    const dates = dateColumns(reading, unused);
    const withRole = (role?: string): Column[] => dates.filter((date) => roleOf(date) === role);
    const found =
      soleReading(reading, 'reported', withRole('reported'), what) ??
      soleReading(reading, 'reported', withRole(undefined), what);
    // With none, every report would be dated today. So any other date is worth a question, even one that cannot be read.
    const doubtful = unused.filter((column) =>
      dates.includes(column)
        ? roleOf(column) === 'other'
        : DATE_WORD.test(foldedName(column)) &&
          reading.finder.shareOf(column, (text) => YEAR_AND_MORE.test(text)) >= LEAST_SHARE,
    );
    if (!found && doubtful.length > 0) throw question('reported', doubtful, what);
    return found;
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
