import { LIMITS } from '@road-inspect/domain';

const ROWS_PER_QUERY = 500;

export interface Tally<Row> {
  /** Of the rows that belong in the table. */
  total: number;
  counts: ReadonlyMap<string, number>;
  countOf(label: string): number;
  /** The rows that come first in the table's order. */
  listed: Row[];
}

interface TallyPlan<Row> {
  /** The rows that follow `last`, in an order that writes never change. */
  readAfter(last: Row | undefined, limit: number): Promise<Row[]>;
  /** Each label under which a row counts. */
  labelsOf(row: Row): string[];
  /** All do, when absent. The others still count under their labels. */
  belongsInTable?(row: Row): boolean;
  tableOrder(first: Row, second: Row): number;
  giveWay(): Promise<void>;
}

/**
 * Counts any number of rows in short queries and bounded memory. Each row is read once, so the
 * totals agree with each other and with the table even while people keep working.
 */
export async function tallyRows<Row>(plan: TallyPlan<Row>): Promise<Tally<Row>> {
  const counts = new Map<string, number>();
  let listed: Row[] = [];
  let total = 0;
  let batch: Row[] = [];
  do {
    batch = await plan.readAfter(batch.at(-1), ROWS_PER_QUERY);
    const belonging = batch.filter((row) => plan.belongsInTable?.(row) ?? true);
    total += belonging.length;
    for (const label of batch.flatMap(plan.labelsOf))
      counts.set(label, (counts.get(label) ?? 0) + 1);
    const last = listed[LIMITS.reportRows - 1];
    const entering = belonging.filter((row) => !last || plan.tableOrder(row, last) < 0);
    if (entering.length > 0)
      listed = listed.concat(entering).sort(plan.tableOrder).slice(0, LIMITS.reportRows);
    await plan.giveWay();
  } while (batch.length === ROWS_PER_QUERY);
  return { total, listed, counts, countOf: (label) => counts.get(label) ?? 0 };
}
