import { spacedName, wordsOf, type Column } from '../columns';
import { isBlank, type SourceRow } from '../formats/source-table';
import type { ReportState } from '../options';
import type { Reading } from '../reading';
import { flagOf, reportStateOf } from '../values/defect-words';
import { question, soleReading } from './questions';

const LEAST_SHARE = 0.5;
/** Longer text is a comment, in which "fixed" may mean anything. */
const MOST_WORDS = 4;

export type StateReader = (text: string, column: Column) => ReportState | undefined;

/** What a yes means in a column such as "is_repaired" or "Duplicate". "Reported" and "New" say nothing. */
function stateInName(column: Column): ReportState | undefined {
  const name = spacedName(column);
  const state = reportStateOf(name);
  return state !== 'open' || /open|activ|outstanding|pend|unres|not|abiert|apert/i.test(name)
    ? state
    : undefined;
}

function isFlag({ finder }: Reading, column: Column): boolean {
  return finder.shareOf(column, (text) => flagOf(text) !== undefined) >= 0.9;
}

/** Reads the words that `--status` gives, the usual words, and yes or no. */
export function stateReader(reading: Reading): StateReader {
  const keyOf = (text: string): string => wordsOf(text).join(' ');
  const given = new Map(
    Object.entries(reading.options.status ?? {}).map(([text, state]) => [keyOf(text), state]),
  );
  const meaningsOfYes = new Map(
    reading.finder.columns.map((column) => [
      column,
      // In a column named "Status", 1 could be open as well as done.
      stateInName(column) ??
        (/stat|estado|стан|κατάσταση/i.test(column.name) ? undefined : 'closed'),
    ]),
  );
  return (text, column) => {
    const state = (given.size > 0 ? given.get(keyOf(text)) : undefined) ?? reportStateOf(text);
    if (state) return state;
    const [flag, yes] = [flagOf(text), meaningsOfYes.get(column)];
    if (flag === undefined || !yes) return undefined;
    return flag ? yes : yes === 'open' ? 'closed' : 'open';
  };
}

export function inferStatus(reading: Reading, stateOf: StateReader): Column | undefined {
  const { finder } = reading;
  return finder.infer('status', (unused) => {
    const candidates = unused.filter((column) => {
      if (isFlag(reading, column)) return ['open', 'closed'].includes(stateInName(column) ?? '');
      const wordedState = (text: string): ReportState | undefined =>
        wordsOf(text).length > MOST_WORDS || flagOf(text) !== undefined
          ? undefined
          : stateOf(text, column);
      // "New York" alone is no status.
      const endsSome =
        finder.shareOf(column, (text) => (wordedState(text) ?? 'open') !== 'open') > 0;
      return endsSome && finder.shareOf(column, wordedState) >= LEAST_SHARE;
    });
    return soleReading(reading, 'status', candidates, 'the status', stateOf);
  });
}

/** For a file that tells in no other way what has been repaired. */
export function askAboutFlags(reading: Reading): void {
  const { finder } = reading;
  finder.infer('status', (unused) => {
    const flags = unused.filter((column) => {
      const values = finder.sample(column);
      // A column of ones is a count.
      const saysYes = values.some(flagOf) && values.some((text) => text !== '1');
      return saysYes && isFlag(reading, column) && !stateInName(column);
    });
    if (flags.length > 0) throw question('status', flags, 'a yes for each report that is closed');
    return undefined;
  });
}

/** Columns such as "Duplicate" and our export's "withdrawn" set a row aside, whatever its status. */
export function markReader(reading: Reading): (row: SourceRow) => Column | undefined {
  const marks = reading.finder.unused().filter((column) => {
    const state = stateInName(column);
    const setsAside = state === 'duplicate' || state === 'dismissed';
    return setsAside && (column.name === 'withdrawn' || isFlag(reading, column));
  });
  return (row) =>
    marks.find((column) => !isBlank(column.read(row)) && flagOf(column.read(row)) !== false);
}
