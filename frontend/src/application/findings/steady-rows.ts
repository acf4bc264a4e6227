import type { Defect } from '@road-inspect/domain';

export interface SteadyRows {
  rows: readonly Defect[];
  /** The farthest down the list that has been shown, as that row was then. */
  end: Defect | undefined;
  /** Rows that are in the list by now, but would push others down if shown. */
  waiting: number;
}

export function settledRows(current: readonly Defect[]): SteadyRows {
  return { rows: current, end: current.at(-1), waiting: 0 };
}

/**
 * What to show while the user is on the list: every shown row stays where it is, with its latest
 * record, even one that has left the list. Only rows that come after all of them are added.
 */
export function keepSteady(
  { rows, end }: SteadyRows,
  current: readonly Defect[],
  order: (a: Defect, b: Defect) => number,
  latestOf: (id: string) => Defect | undefined,
): SteadyRows {
  if (!end) return settledRows(current);
  const currentById = new Map(current.map((row) => [row.id, row]));
  const kept = rows.map((row) => {
    const latest = currentById.get(row.id) ?? latestOf(row.id);
    currentById.delete(row.id);
    return latest && latest.version >= row.version ? latest : row;
  });
  const below = [...currentById.values()].filter((row) => order(row, end) > 0);
  return {
    rows: [...kept, ...below],
    end: below.at(-1) ?? end,
    waiting: currentById.size - below.length,
  };
}
