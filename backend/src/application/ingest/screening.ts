import { describeIssues, isProblem, type IngestResult } from '@road-inspect/domain';
import type { z } from 'zod';

export interface Screened<Row> {
  /** One for each row sent. That of an accepted row says "duplicate" until the row is stored. */
  results: IngestResult[];
  accepted: { row: Row; result: IngestResult }[];
}

export function refuse(result: IngestResult, reason: string): void {
  Object.assign(result, { outcome: 'refused', reason });
}

/** The result of a row whose handling threw. A fault of the server's own fails the whole batch. */
export function refusedRow(error: unknown): IngestResult {
  if (!isProblem(error) || error.status >= 500) throw error;
  return { outcome: 'refused', reason: error.message };
}

/** Checks a batch row by row. `accept` gives the row to store, or the reason to refuse it. */
export function screenRows<Parsed, Row extends object>(
  items: readonly unknown[],
  schema: z.ZodType<Parsed>,
  accept: (parsed: Parsed) => Row | string,
): Screened<Row> {
  const accepted: Screened<Row>['accepted'] = [];
  const results = items.map((item) => {
    const result: IngestResult = { outcome: 'duplicate' };
    const parsed = schema.safeParse(item);
    const row = parsed.success ? accept(parsed.data) : describeIssues(parsed.error);
    if (typeof row === 'string') refuse(result, row);
    else accepted.push({ row, result });
    return result;
  });
  return { results, accepted };
}
