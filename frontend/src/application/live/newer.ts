/** The later of two copies of a record, so that a slow reply never overwrites a newer event. */
export function newerOf<Versioned extends { version: number }>(
  held: Versioned | undefined,
  arrived: Versioned,
): Versioned {
  return held !== undefined && held.version > arrived.version ? held : arrived;
}

export function newestOfEach<Item extends { id: string; version: number }>(
  copies: readonly Item[],
): Item[] {
  const newest = new Map<string, Item>();
  for (const copy of copies) newest.set(copy.id, newerOf(newest.get(copy.id), copy));
  return [...newest.values()];
}
