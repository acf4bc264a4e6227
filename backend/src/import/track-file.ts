import { readFile } from 'node:fs/promises';
import { clockFault, type Bounds } from '@road-inspect/domain';
import { SaxesParser } from 'saxes';
import type { Fix } from '../application/coverage/matching/clean-track';
import { COLUMN_NAMES } from './column-names';
import type { Column } from './columns';
import { messageOf, quoted, readEach, refusal, RowFault } from './faults';
import { requireReadable } from './formats/read-file';
import { packCells, type SourceRow, type SourceTable } from './formats/source-table';
import { decodeText } from './formats/text';
import type { ReadOptions } from './options';
import { placeRows } from './positions';
import { startReading, type Reading } from './reading';
import { DateReader, findDateOrder } from './values/dates';

const TIME_COLUMNS = [
  'recorded at',
  'time',
  'gps time',
  'fix time',
  'device time',
  'utc',
  'time utc',
  'date time',
];

/** A GPX file's track points as a table. Its routes and waypoints are plans, not travel. */
async function readGpx(file: string, { encoding }: ReadOptions): Promise<SourceTable> {
  await requireReadable(file);
  const rows: SourceRow[] = [];
  const parser = new SaxesParser({ xmlns: true });
  let point: string[] | undefined;
  let text = '';
  parser.on('opentag', ({ local, attributes }) => {
    text = '';
    if (local === 'trkpt') point = [attributes.lat?.value ?? '', attributes.lon?.value ?? '', ''];
  });
  parser.on('text', (more) => (text += more));
  parser.on('closetag', ({ local }) => {
    // The format's times are UTC, though some receivers leave out the Z.
    if (point && local === 'time') point[2] ||= text.trim().replace(/T[\d:.]+$/, '$&Z');
    if (!point || local !== 'trkpt') return;
    rows.push({ row: rows.length + 1, cells: packCells(point) });
    point = undefined;
  });
  const bytes = await readFile(file);
  const declared = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(bytes.toString('latin1', 0, 100))?.[1];
  const source = decodeText(bytes, encoding ?? declared);
  try {
    parser.write(source).close();
  } catch (error) {
    throw refusal(`The file is not well-formed GPX: ${messageOf(error)}`);
  }
  if (rows.length === 0) throw refusal('The file has no track points.');
  return { columns: ['latitude', 'longitude', 'time'], rows, hasGeometry: false };
}

/** Reads the fixes of a GPX file, or of a table with positions and times. */
export async function readTrackFile(
  file: string,
  options: ReadOptions,
  { timeZone, area, now }: { timeZone: string; area: Bounds | undefined; now: number },
): Promise<{ fixes: Fix[]; reading: Reading }> {
  const reading = await startReading(
    file,
    options,
    area,
    /\.gpx$/i.test(file) ? readGpx : undefined,
  );
  const { finder, skipped, table } = reading;
  const hasClock = (column: Column): boolean =>
    finder.shareOf(column, (cell) => /\d:\d|^\d{9,13}$/.test(cell)) > 0.5;
  const time = finder.find('reported', (usual) =>
    [...finder.named(TIME_COLUMNS), ...usual].find(hasClock),
  );
  if (!time)
    throw refusal(
      `A track needs the date and time of each position. Name their column with --map date=COLUMN. The file has ${finder.list()}.`,
    );
  // Some loggers give the day and the time of day in two columns.
  const [day] =
    finder.shareOf(time, (cell) => /^\d\d?:/.test(cell)) > 0.5
      ? finder.named(COLUMN_NAMES.reported).filter((column) => column !== time)
      : [];
  const dates = new DateReader(
    options.dateOrder ?? findDateOrder(table.rows, [day ?? time]),
    timeZone,
  );
  const fixes = readEach(placeRows(reading, false), skipped, (row): Fix => {
    const cell = day ? `${day.read(row)} ${time.read(row)}` : time.read(row);
    const recordedAt = dates.read(cell);
    if (recordedAt === undefined)
      throw new RowFault(
        cell ? `has the time ${quoted(cell)}, which cannot be read` : 'has no time',
      );
    if (clockFault('recordedAt', recordedAt, now))
      throw new RowFault(`has the time ${quoted(cell)}, which is in the future or before 2000`);
    return { ...row.at, recordedAt };
  });
  if (fixes.length === 0)
    throw refusal(
      `No row could be read${skipped[0] ? `: row ${skipped[0].row} ${skipped[0].reason}` : ''}.`,
    );
  return { fixes, reading };
}
