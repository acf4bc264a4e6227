import { sql } from 'kysely';
import type { Engine, Queries } from '../database';
import { idType } from './columns';

async function addClosingDates(db: Queries): Promise<void> {
  await db.schema.alterTable('workOrders').addColumn('closedOn', 'text').execute();
  const organizations = await db.selectFrom('organizations').select(['id', 'timeZone']).execute();
  for (const { id: orgId, timeZone } of organizations) {
    // Swedish writes dates as YYYY-MM-DD.
    const dates = new Intl.DateTimeFormat('sv', { timeZone });
    const closed = await db
      .selectFrom('workOrders')
      .select(['id', 'closedAt'])
      .where('orgId', '=', orgId)
      .where('closedAt', 'is not', null)
      .$narrowType<{ closedAt: number }>()
      .execute();
    for (const { id, closedAt } of closed)
      await db
        .updateTable('workOrders')
        .set({ closedOn: dates.format(closedAt) })
        .where('id', '=', id)
        .execute();
  }
}

export async function addOrderTeams(db: Queries, engine: Engine): Promise<void> {
  const id = idType(engine);
  await db.schema
    .alterTable('vehicles')
    .addColumn('teamId', id, (column) => column.references('teams.id'))
    .execute();

  await addClosingDates(db);

  const milestones = db.schema.alterTable('milestones');
  await milestones.addColumn('overtakenBy', 'text').execute();
  await milestones.addColumn('intendedStatus', 'text').execute();
  await milestones.addColumn('previousTeamId', id).execute();
  await sql`
    update milestones
    set overtaken_by = case when status in ('done', 'cancelled') then 'closing' else 'reopening' end
    where arrived_after_closing = 1
  `.execute(db);
}
