import { describeIssues, MINUTE_MS, type IngestResult } from '@road-inspect/domain';
import type { z } from 'zod';

const CLOCK_TOLERANCE_MS = MINUTE_MS;

export interface Screened<Row> {
  /** One for each row sent. That of an accepted row says "duplicate" until the row is stored. */
  results: IngestResult[];
  accepted: { row: Row; result: IngestResult }[];
}

export function refuse(result: IngestResult, reason: string): void {
  Object.assign(result, { outcome: 'refused', reason });
}

/** A report from the future would hold its vehicle or device still until that time came. */
export function futureFault(recordedAt: number, now: number): string | null {
  return recordedAt > now + CLOCK_TOLERANCE_MS
    ? "recordedAt: lies in the future; check the sender's clock"
    : null;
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
