const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const GROUPED_NUMBER = /^([+-]?\d{1,3}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PART = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = new RegExp(
  String.raw`^([NSEWO])?\s*([+-])?(${PART})\s*(?:[°º˚:\s]\s*(?:(${PART})\s*(?:['′’:\s]\s*(?:(${PART})\s*(?:["″”]|''|′′)?)?)?)?)?\s*([NSEWO])?$`,
  'i',
);
const LONGEST_COORDINATE = 48;

/** A number with a decimal point or comma. A lone separator is always the decimal one. */
export function parseNumber(cell: string): number | undefined {
  if (PLAIN_NUMBER.test(cell)) return Number(cell);
  const text = cell.replace(/^'/, '').replace(/^[−–]/, '-');
  const plain = text.replace(',', '.');
  if (PLAIN_NUMBER.test(plain)) return Number(plain);
  const [, whole, , fraction = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  return whole === undefined ? undefined : Number(`${whole.replace(/[^\d-]/g, '')}.${fraction}`);
}

/** A number, or degrees with minutes, seconds or a compass letter: 40°37'48"N. */
export function parseCoordinate(cell: string): number | undefined {
  if (cell.length > LONGEST_COORDINATE) return undefined;
  const number = parseNumber(cell);
  if (number !== undefined) return number;
  const angle = ANGLE.exec(cell.replace(/^[−–]/, '-'));
  if (!angle) return undefined;
  const [degrees = 0, minutes = 0, seconds = 0] = angle
    .slice(3, 6)
    .map((part) => parseNumber(part ?? '0'));
  if (minutes >= 60 || seconds >= 60) return undefined;
  const isNegative = angle[2] === '-' || /[SWO]/i.test(angle[1] ?? angle[6] ?? '');
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Tried in turn, so that a decimal comma is not taken for the gap between the two. */
const PAIR_SEPARATORS = [
  /\s*[;/|]\s*/,
  /,\s+/,
  /(?<=[NSEW])[\s,]+(?=\d)/i,
  /[\s,]+(?=[NSEW]\s*\d)/i,
  /\s+/,
  /,/,
];

/** Two coordinates in one cell, latitude first unless compass letters or `lngFirst` say otherwise. */
export function parsePair(cell: string, lngFirst: boolean): [x: number, y: number] | undefined {
  if (cell.length > 2 * LONGEST_COORDINATE) return undefined;
  const text = cell.replace(/^'?(geo:|[([])?\s*|\s*[)\]]$/gi, '');
  // "40,63" is one number with a decimal comma.
  if (parseNumber(text) !== undefined) return undefined;
  for (const separator of PAIR_SEPARATORS) {
    const parts = text.split(separator);
    if (parts.length !== 2) continue;
    const [first, second] = parts.map(parseCoordinate);
    if (first === undefined || second === undefined) continue;
    const startsEastWest = /[NS]/i.test(text) ? /[NS]/i.test(parts[1] ?? '') : lngFirst;
    return startsEastWest ? [first, second] : [second, first];
  }
  return undefined;
}
