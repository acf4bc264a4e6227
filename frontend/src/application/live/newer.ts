/** The later of two copies of a record, so that a slow reply never overwrites a newer event. */
export function newerOf<Versioned extends { version: number }>(
  held: Versioned | undefined,
  arrived: Versioned,
): Versioned {
  return held !== undefined && held.version > arrived.version ? held : arrived;
}
