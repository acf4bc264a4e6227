import { awaitsWorkOrder } from '@road-inspect/domain';
import { batchesOf } from '../../adapters/database/batches';
import type { Transaction } from '../../adapters/database/database';
import {
  BACKLOG_COUNTS,
  NO_ROAD,
  type BacklogCounts,
} from '../../adapters/database/schema/backlog';
import type { DefectRow } from '../../adapters/database/schema/defects';

type Tallied = Pick<DefectRow, 'roadId' | 'severity' | 'status' | 'openWorkOrderId'>;

const NO_COUNTS: BacklogCounts = { count5: 0, count4: 0, count3: 0, count2: 0, count1: 0 };

/** Follows a write of defects: `removed` are the rows as they were, and `added` as they now are. */
export async function tallyBacklog(
  { db }: Transaction,
  orgId: string,
  removed: readonly Tallied[],
  added: readonly Tallied[],
): Promise<void> {
  const changes = new Map<string, BacklogCounts>();
  for (const [defects, step] of [
    [removed, -1],
    [added, 1],
  ] as const) {
    for (const { roadId, severity } of defects.filter(awaitsWorkOrder)) {
      const counts = changes.get(roadId ?? NO_ROAD) ?? { ...NO_COUNTS };
      counts[`count${severity}` as keyof BacklogCounts] += step;
      changes.set(roadId ?? NO_ROAD, counts);
    }
  }
  const isNotEmpty = (counts: BacklogCounts): boolean =>
    BACKLOG_COUNTS.some((count) => counts[count] !== 0);
  const rows = [...changes]
    .map(([roadId, counts]) => ({ orgId, roadId, ...counts }))
    .filter(isNotEmpty);

  for (const batch of batchesOf(rows)) {
    const tallies = await db
      .insertInto('backlogTallies')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['orgId', 'roadId'])
          .doUpdateSet((eb) =>
            Object.fromEntries(
              BACKLOG_COUNTS.map((count) => [
                count,
                eb(`backlogTallies.${count}`, '+', eb.ref(`excluded.${count}`)),
              ]),
            ),
          ),
      )
      .returningAll()
      .execute();
    const cleared = tallies.filter((tally) => !isNotEmpty(tally)).map(({ roadId }) => roadId);
    if (cleared.length > 0)
      await db
        .deleteFrom('backlogTallies')
        .where('orgId', '=', orgId)
        .where('roadId', 'in', cleared)
        .execute();
  }
}
