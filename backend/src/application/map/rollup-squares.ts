import {
  CELL_DEPTH,
  FINEST_CELL_ZOOM,
  MORTON_ZOOM,
  tileCode,
  type Tile,
} from '@road-inspect/domain';

/** Every other zoom is counted, which halves the writes; a tile then reads up to 256 rows, not 64. */
export const ROLLUP_LEVELS = [7, 9, 11, 13, 15, 17, 19] as const;

/** A position within a square is one of 64 steps east and 64 south. */
export const STEP_BITS = 6;

/** Four numbers for each facet in a square: it, its count, and its summed steps east and south. */
export type Tallies = number[];
const TALLY_LENGTH = 4;

// Raising to a power would be most of the cost of a key.
const POWERS_OF_FOUR = Array.from({ length: MORTON_ZOOM + 1 }, (_power, exponent) => 4 ** exponent);

/** The leading 1 keeps the levels apart, and each of them in Morton order. */
export function rollupKey(level: number, morton: number): number {
  const [squares = 1, codes = 1] = [POWERS_OF_FOUR[level], POWERS_OF_FOUR[MORTON_ZOOM - level]];
  return squares + Math.floor(morton / codes);
}

/** The level that a tile's cells are made from, and its keys from the first up to the second. */
export function rollupRange(tile: Tile): { level: number; keys: [number, number] } {
  const level =
    ROLLUP_LEVELS.find((candidate) => candidate >= tile.z + CELL_DEPTH) ?? FINEST_CELL_ZOOM;
  const squares = 4 ** (level - tile.z);
  const first = 4 ** level + tileCode(tile) * squares;
  return { level, keys: [first, first + squares] };
}

export function squareOfKey(level: number, key: number): Tile {
  const square = { z: level, x: 0, y: 0 };
  for (let bit = 0, code = key; bit < level; bit++, code = Math.floor(code / 4)) {
    square.x |= (code % 2) << bit;
    square.y |= (Math.floor(code / 2) % 2) << bit;
  }
  return square;
}

/** Adds in place. A facet whose count comes to nothing is dropped. */
export function addTally(
  tallies: Tallies,
  facet: number,
  count: number,
  east: number,
  south: number,
): void {
  let at = 0;
  while (at < tallies.length && tallies[at] !== facet) at += TALLY_LENGTH;
  tallies[at] = facet;
  tallies[at + 1] = (tallies[at + 1] ?? 0) + count;
  tallies[at + 2] = (tallies[at + 2] ?? 0) + east;
  tallies[at + 3] = (tallies[at + 3] ?? 0) + south;
  if (tallies[at + 1] === 0 && tallies[at + 2] === 0 && tallies[at + 3] === 0)
    tallies.splice(at, TALLY_LENGTH);
}

export function forEachTally(
  tallies: Tallies,
  visit: (facet: number, count: number, east: number, south: number) => void,
): void {
  for (let at = 0; at < tallies.length; at += TALLY_LENGTH)
    visit(tallies[at] ?? 0, tallies[at + 1] ?? 0, tallies[at + 2] ?? 0, tallies[at + 3] ?? 0);
}
