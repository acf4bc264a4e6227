import type { Geometry, Position } from '@road-inspect/domain';
import { wktToGeoJSON } from '@terraformer/wkt';
import { AXIS_NAMES, COLUMN_NAMES } from './column-names';
import { wordsOf, type Column, type ColumnFinder } from './columns';
import { quoted, refusal, RowFault } from './faults';
import type { SourceRow, SourceTable } from './formats/source-table';
import { geometryOf, NO_POSITION } from './geometry';
import { soleReading } from './inference/questions';
import { parseCoordinate, parsePair } from './values/coordinates';

/** Reads a row's geometry in the file's own coordinates, or throws a `RowFault`. */
export type GeometrySource = (row: SourceRow) => Geometry;

const LNG_FIRST = /^(lon\w*|lng|x|easting) (lat\w*|y|northing)$|^(lonlat|lnglat|longlat|xy)$/;

/** WKT, or two numbers with the decimals of a position: fewer would be a size or a price. */
const POSITION_IN_TEXT =
  /\bPOINT ?Z? ?\([^()]{3,90}\)|(?<![\d.])-?\d{1,3}\.\d{3,20}(?:°? ?[NS])?[ ,;]{1,3}-?\d{1,3}\.\d{3,20}(?:°? ?[EW]\b)?/i;
const LEAST_SHARE = 0.25;

function pointAt(coordinates: Position): Geometry {
  return { type: 'Point', coordinates };
}

function parseGeometryCell(cell: string): unknown {
  try {
    if (cell.startsWith('{')) return JSON.parse(cell);
    // The parser knows only upper case, and no SRID prefix.
    return wktToGeoJSON(cell.toUpperCase().replace(/^SRID=\d+;/, ''));
  } catch {
    return undefined;
  }
}

function parseWholeCell(cell: string, lngFirst: boolean): unknown {
  const pair = parsePair(cell, lngFirst);
  if (pair) return pointAt(pair);
  return /[({]|empty$/i.test(cell) ? parseGeometryCell(cell) : undefined;
}

/** Also finds a position that follows an address, or is part of a link to a map. */
function parseCell(cell: string, lngFirst = false): unknown {
  return (
    parseWholeCell(cell, lngFirst) ??
    parseWholeCell(POSITION_IN_TEXT.exec(cell)?.[0] ?? '', lngFirst)
  );
}

function fromColumn(column: Column | undefined): GeometrySource | undefined {
  if (!column) return undefined;
  const lngFirst = LNG_FIRST.test(wordsOf(column.name).slice(-2).join(' '));
  return (row) => {
    const cell = column.read(row);
    if (cell === '') throw NO_POSITION;
    const geometry = parseCell(cell, lngFirst);
    if (!geometry) throw new RowFault(`has ${quoted(cell)} for a position`);
    return geometryOf(geometry);
  };
}

function namedPositionColumn(finder: ColumnFinder): Column | undefined {
  const words = [...COLUMN_NAMES.position, ...COLUMN_NAMES.lat, 'lonlat', 'lnglat', 'xy'];
  return finder.find('position', (named) =>
    finder.mostUnderstood([...named, ...finder.mentioning(words)], (cell) => parseCell(cell)),
  );
}

function inferPositionColumn(table: SourceTable, finder: ColumnFinder): Column | undefined {
  // "12 / 14" is a pair of numbers too.
  const isPlainPosition = (cell: string): boolean =>
    (POSITION_IN_TEXT.test(cell) || /^(\{|(SRID=\d+;)?[A-Z ]+\()/i.test(cell)) && !!parseCell(cell);
  return finder.infer('position', (unused) =>
    soleReading(
      { table },
      'position',
      unused.filter((column) => finder.shareOf(column, isPlainPosition) >= LEAST_SHARE),
      'the position',
      (cell) => JSON.stringify(parseCell(cell)),
    ),
  );
}

function fromTwoColumns(
  finder: ColumnFinder,
  candidates: (axis: 'lat' | 'lng') => Column[],
): GeometrySource | undefined {
  const [latFound, lngFound] = [candidates('lat')[0], candidates('lng')[0]];
  if (latFound && latFound === lngFound && !finder.isMapped('lat')) return undefined;
  if (!(latFound || finder.isMapped('lat')) || !(lngFound || finder.isMapped('lng')))
    return undefined;
  const lat = finder.find('lat', () => latFound);
  const lng = finder.find('lng', () => lngFound);
  if (!lat || !lng) return undefined;

  const read = (column: Column, row: SourceRow): number => {
    const cell = column.read(row);
    if (cell === '') throw NO_POSITION;
    const value = parseCoordinate(cell);
    if (value === undefined)
      throw new RowFault(
        `has ${quoted(cell)} for ${quoted(column.name)}, which is not a coordinate`,
      );
    return value;
  };
  return (row) => pointAt([read(lng, row), read(lat, row)]);
}

export function findGeometrySource(
  table: SourceTable,
  finder: ColumnFinder,
  { needsLines, isProjected }: { needsLines: boolean; isProjected: boolean },
): GeometrySource {
  const isMapped = finder.isMapped('position') || finder.isMapped('lat') || finder.isMapped('lng');
  if (table.hasGeometry && !isMapped) return ({ geometry }) => geometryOf(geometry);

  const oneCell = (): GeometrySource | undefined => fromColumn(namedPositionColumn(finder));
  const degrees = (): GeometrySource | undefined =>
    fromTwoColumns(finder, (axis) => [
      ...finder.named(COLUMN_NAMES[axis]),
      ...finder.mentioning(COLUMN_NAMES[axis]),
    ]);
  const axes = (): GeometrySource | undefined =>
    fromTwoColumns(finder, (axis) => finder.named(AXIS_NAMES[axis]));

  const named =
    needsLines || finder.isMapped('position')
      ? oneCell()
      : isProjected
        ? (axes() ?? degrees() ?? oneCell())
        : (degrees() ?? oneCell() ?? axes());
  const source = named ?? fromColumn(inferPositionColumn(table, finder));
  if (source) return source;
  throw refusal(
    needsLines
      ? `The file has no lines: no geometry, and no column of WKT or GeoJSON. Its columns are ${finder.list()}. If one holds the lines, give --map position=COLUMN.`
      : `The file has no coordinates: no latitude and longitude columns were found among ${finder.list()}. If they are there, give --map lat=COLUMN --map lng=COLUMN, or --map position=COLUMN for both in one cell.`,
  );
}
