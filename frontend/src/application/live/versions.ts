/** A record that never changes, such as an inspection, has no version. */
export interface Versioned {
  id: string;
  version?: number;
  updatedAt?: string;
}

/** Zero for no record. */
export function versionOf(record: Versioned | undefined): number {
  return record ? (record.version ?? 1) : 0;
}

/** The later of two copies of a record. The second wins a tie. */
export function newerOf<Item extends Versioned>(held: Item | undefined, arrived: Item): Item {
  return held && versionOf(held) > versionOf(arrived) ? held : arrived;
}

export function newestById<Item extends Versioned>(copies: readonly Item[]): Map<string, Item> {
  const newest = new Map<string, Item>();
  for (const copy of copies) newest.set(copy.id, newerOf(newest.get(copy.id), copy));
  return newest;
}
