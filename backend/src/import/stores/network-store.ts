import { randomUUID } from 'node:crypto';
import type { Queries, Transaction } from '../../adapters/database/database';
import { insertMany } from '../../adapters/database/insert-many';
import { isOneOf } from '../../adapters/database/one-of';
import { updateMany } from '../../adapters/database/change-many';
import { markRevised } from '../../application/network/revisions';
import { assetKind } from './asset-kind';
import { labelOf, type NetworkContent, type NetworkKind, type NetworkRow } from './network-kind';
import { roadKind } from './road-kind';
import { formerOf, type Former, type Store } from './store';

function networkStore<Content extends NetworkContent, Row extends NetworkRow>(
  kind: NetworkKind<Content, Row>,
): Store<Content> {
  const { table } = kind;

  async function load(db: Queries, ids: string[]): Promise<Map<string, Row>> {
    const rows = await db
      .selectFrom(table)
      .selectAll()
      .where(isOneOf(db, 'id', ids))
      .execute();
    return new Map(rows.map((row) => [row.id, row as Row]));
  }

  /** A renumbered file gives one record's external id to another, so its holder first steps aside. */
  async function freeKeys(db: Queries, orgId: string, takers: Row[]): Promise<Former[]> {
    if (takers.length === 0) return [];
    const holders = await db
      .selectFrom(table)
      .select(['id', 'externalId'])
      .where('orgId', '=', orgId)
      .where(
        'externalId',
        'in',
        takers.map(({ externalId }) => externalId),
      )
      .execute();
    const aside = holders.map(({ id, externalId }) => ({ id, externalId: `${externalId}\t${id}` }));
    await updateMany(db, table, ['externalId'], aside);
    return holders;
  }

  async function update(
    transaction: Transaction,
    orgId: string,
    changes: [Row, Partial<Row>][],
  ): Promise<Former[]> {
    const { db } = transaction;
    if (changes.length === 0) return [];
    const derive = await kind.deriver(db, orgId);
    const former = changes.map(([row, patch]) => formerOf(row, patch));
    const columns = new Set(former.flatMap(Object.keys));
    const rows = changes.map(([row, patch]) => {
      const derived = derive({ ...row, ...patch });
      for (const column in derived) columns.add(column);
      return { ...row, ...patch, ...derived };
    });
    columns.delete('id');
    const displaced = await freeKeys(
      db,
      orgId,
      rows.filter((_row, index) => former[index]?.externalId),
    );
    await updateMany(db, table, [...columns], rows);
    await markRevised(transaction, orgId, table);
    const own = new Set(rows.map(({ id }) => id));
    return former.concat(displaced.filter(({ id }) => !own.has(id)));
  }

  /** Giving up an external id is no change that later work could rest on. */
  const onlyMovedAside = (former: Former): boolean =>
    Object.keys(former).length === 2 && 'externalId' in former;

  return {
    startAdding: (_services, { run: { id: importId, orgId } }) =>
      Promise.resolve(async (transaction, entries) => {
        const { db } = transaction;
        await transaction.lock(orgId);
        const derive = await kind.deriver(db, orgId);
        const rows = entries.map(({ key, content }) => {
          const row = {
            id: randomUUID(),
            orgId,
            externalId: key,
            ...kind.created(content, importId),
          } as Row;
          return Object.assign(row, derive(row));
        });
        const former = await freeKeys(db, orgId, rows);
        await insertMany(db, table, rows);
        await markRevised(transaction, orgId, table);
        return { added: rows.map(({ id }) => id), former };
      }),

    async change(transaction, { run }, changes) {
      const rows = await load(
        transaction.db,
        changes.map(({ id }) => id),
      );
      const accepted: [Row, Partial<Row>][] = [];
      const declined = [];
      for (const { id, key, row, content } of changes) {
        const stored = rows.get(id);
        if (!stored) continue;
        const reason = kind.objection(stored, content);
        if (reason) declined.push({ row, reason });
        else accepted.push([stored, { ...kind.revised(stored, content), externalId: key }]);
      }
      return { declined, former: await update(transaction, run.orgId, accepted) };
    },

    async retire(transaction, { run, now }, ids) {
      const rows = [...(await load(transaction.db, ids)).values()].filter(
        (row) => !kind.isEdited(row),
      );
      const patch = { retiredAt: now } as Partial<Row>;
      return {
        former: await update(
          transaction,
          run.orgId,
          rows.map((row) => [row, patch]),
        ),
      };
    },

    async findWorkedOn(db, { added, former, at }) {
      const changed = await load(
        db,
        former.filter((columns) => !onlyMovedAside(columns)).map(({ id }) => id),
      );
      return [
        ...(await kind.findInUse(db, [...(await load(db, added)).values()])),
        ...[...changed.values()].filter((row) => kind.isWorkedOnSince(row, at)),
      ].map((row) => ({ id: row.id, label: labelOf(row) }));
    },

    async takeBack(transaction, orgId, { added, former }, kept) {
      await kind.remove(
        transaction,
        orgId,
        added.filter((id) => !kept.has(id)),
      );
      const rows = await load(
        transaction.db,
        former.map(({ id }) => id),
      );
      const changes = former.flatMap(({ id, ...columns }): [Row, Partial<Row>][] => {
        const row = rows.get(id);
        // One that is kept still gets its external id back, so that the earlier file finds it.
        const patch = kept.has(id)
          ? { externalId: columns.externalId ?? row?.externalId }
          : columns;
        return row ? [[row, patch as Partial<Row>]] : [];
      });
      await update(transaction, orgId, changes);
      await markRevised(transaction, orgId, table);
    },
  };
}

export const roadStore = networkStore(roadKind);
export const assetStore = networkStore(assetKind);
