import { randomUUID } from 'node:crypto';
import {
  addedAsset,
  captureTimeOf,
  correctedAsset,
  isMovable,
  problem,
  type AddedAsset,
  type Asset,
  type AssetChange,
  type AssetFacts,
  type Geometry,
  type ParsedInputOf,
  type User,
} from '@road-inspect/domain';
import { sql } from 'kysely';
import type { Queries, Transaction } from '../../adapters/database/database';
import type { AssetChangeRow } from '../../adapters/database/tables/assets';
import { markRevised } from '../network/revisions';
import { loadRoadLocator } from '../network/road-locator';
import { isRepeatedCreate, requestHashOf } from '../repeated-create';
import type { Services } from '../services';
import { loadAsset, requireAsset } from './asset-records';

type Editor = Pick<User, 'id' | 'orgId'>;
export type ChangeDetails = Pick<AssetChange, 'from' | 'to'>;
type NewChange = Pick<AssetChangeRow, 'assetId' | 'action' | 'createdAt'> &
  Partial<Omit<AssetChangeRow, 'details'>> &
  Partial<ChangeDetails>;

async function recordChange(
  transaction: Transaction,
  { id: authorId, orgId }: Editor,
  { from = {}, to = {}, ...change }: NewChange,
): Promise<void> {
  await transaction.db
    .insertInto('assetChanges')
    .values({
      id: randomUUID(),
      note: '',
      ...change,
      details: JSON.stringify({ from, to }),
      authorId,
    })
    .execute();
  await markRevised(transaction, orgId, 'assets');
  transaction.announce({ kind: 'asset', orgId, ids: [change.assetId] });
}

export async function addAsset(
  services: Services,
  editor: Editor,
  request: AddedAsset,
): Promise<Asset> {
  const { orgId } = editor;
  const { id, type, name, lat, lng, note, capturedAt } = request;
  const requestHash = requestHashOf(editor.id, request);
  const roadId = (await loadRoadLocator(services.database.read, orgId)).roadIdAt(request);
  await services.database.write(async (transaction) => {
    await transaction.lock(orgId);
    if (await isRepeatedCreate(transaction.db, 'assetChanges', id, requestHash)) return;
    const now = services.now();
    const geometry = JSON.stringify(addedAsset(request, orgId).geometry);
    await transaction.db
      .insertInto('assets')
      // No file names it, so its own id stands in for one.
      .values({
        id,
        orgId,
        externalId: id,
        type,
        name,
        geometry,
        lat,
        lng,
        roadId,
        properties: '{}',
        editedAt: now,
        version: 1,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(() => problem('id_conflict'));
    await recordChange(transaction, editor, {
      id,
      assetId: id,
      action: 'added',
      note,
      createdAt: captureTimeOf(capturedAt, now),
      requestHash,
    });
  });
  return loadAsset(services, orgId, id);
}

/** Without the facts that someone has corrected since `seenAt`. */
async function stillCurrent(
  db: Queries,
  assetId: string,
  facts: AssetFacts,
  seenAt: number,
): Promise<AssetFacts> {
  const later = await db
    .selectFrom('assetChanges')
    .select('details')
    .where('assetId', '=', assetId)
    .where('createdAt', '>', seenAt)
    .execute();
  const settled = later.flatMap(({ details }) =>
    Object.keys((JSON.parse(details) as ChangeDetails).to),
  );
  return Object.fromEntries(Object.entries(facts).filter(([fact]) => !settled.includes(fact)));
}

export async function correctAsset(
  services: Services,
  editor: Editor,
  request: ParsedInputOf<'correctAsset'>,
): Promise<Asset> {
  const { orgId } = editor;
  const { id, assetId, note, capturedAt, ...to } = request;
  const requestHash = requestHashOf(editor.id, request);
  const { roadIdAt } = await loadRoadLocator(services.database.read, orgId);
  await services.database.write(async (transaction) => {
    const { db } = transaction;
    await transaction.lock(orgId);
    const row = await requireAsset(db, orgId, assetId);
    if (await isRepeatedCreate(db, 'assetChanges', id, requestHash)) return;
    const before = { ...row, geometry: JSON.parse(row.geometry) as Geometry };
    if (to.position && !isMovable(before))
      throw problem('invalid_input', 'position: only an asset that is a point can be moved');
    const now = services.now();
    const createdAt = captureTimeOf(capturedAt, now);
    const { type, name, lat, lng, geometry } = correctedAsset(
      before,
      await stillCurrent(db, assetId, to, createdAt),
    );
    await db
      .updateTable('assets')
      .set({
        type,
        name,
        lat,
        lng,
        geometry: JSON.stringify(geometry),
        roadId: roadIdAt({ lat, lng }),
        editedAt: now,
        version: sql`version + 1`,
      })
      .where('id', '=', assetId)
      .execute();
    const held = { type: row.type, name: row.name, position: { lat: row.lat, lng: row.lng } };
    const from = Object.fromEntries(Object.entries(held).filter(([fact]) => fact in to));
    await recordChange(transaction, editor, {
      id,
      assetId,
      action: 'corrected',
      from,
      to,
      note,
      createdAt,
      requestHash,
    });
  });
  return loadAsset(services, orgId, assetId);
}

/** Retiring a retired asset, or restoring one in use, changes nothing. */
export async function setAssetRetired(
  services: Services,
  editor: Editor,
  { id, note = '' }: { id: string; note?: string },
  isRetired: boolean,
): Promise<Asset> {
  await services.database.write(async (transaction) => {
    await transaction.lock(editor.orgId);
    const row = await requireAsset(transaction.db, editor.orgId, id);
    if (isRetired === (row.retiredAt !== null)) return;
    const now = services.now();
    await transaction.db
      .updateTable('assets')
      .set({ retiredAt: isRetired ? now : null, editedAt: now, version: sql`version + 1` })
      .where('id', '=', id)
      .execute();
    await recordChange(transaction, editor, {
      assetId: id,
      action: isRetired ? 'retired' : 'restored',
      note,
      createdAt: now,
    });
  });
  return loadAsset(services, editor.orgId, id);
}
