import { LIMITS, problem, type Page } from '@road-inspect/domain';
import type { z } from 'zod';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw problem('invalid_input', 'cursor: not one that this list gave out');
  }
}

/** Makes a page from up to `limit + 1` rows. The extra row only shows that there is a next page. */
export function cutPage<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last === undefined ? null : encodeCursor(positionOf(last));
  return { items, nextCursor };
}

/** A list's total as the API gives it. */
export function cappedTotal(counted: number): { total: number; totalIsExact: boolean } {
  return {
    total: Math.min(counted, LIMITS.exactTotal),
    totalIsExact: counted <= LIMITS.exactTotal,
  };
}
