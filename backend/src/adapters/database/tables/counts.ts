import { sql, type SqlBool } from 'kysely';

/** A count for each severity. Sorting roads by these, in this order, puts the worst first. */
export const BACKLOG_COUNTS = ['count5', 'count4', 'count3', 'count2', 'count1'] as const;
export type BacklogCounts = Record<(typeof BACKLOG_COUNTS)[number], number>;

/** Stands for "on no road" in the tallies' key. */
export const NO_ROAD = '00000000-0000-0000-0000-000000000000';

/** `awaitsWorkOrder` in SQL. It binds no values, or a partial index would not be chosen. */
export const AWAITS_WORK_ORDER = sql<SqlBool>`status = 'validated' and open_work_order_id is null and withdrawn is null`;

export interface CountTables {
  /** Defects counted for each square of the map at several levels, updated by every write. */
  defectRollups: {
    orgId: string;
    /** The square's level and its Morton code, as `rollupKey` joins them. */
    square: number;
    /** JSON of `Tallies`. */
    tallies: string;
  };
  /** The number of each organization's latest recount. */
  rollupRevisions: { orgId: string; revision: number };
  /** Each road's defects that await an order, updated by every defect write. No row is all zeros. */
  backlogTallies: { orgId: string; roadId: string } & BacklogCounts;
}
