import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { defectSchema, ENDPOINTS, tileAt } from '@road-inspect/domain';
import { expect, onTestFinished, test } from 'vitest';
import { z } from 'zod';
import { connectHttpApi } from '@/src/api/http-api';
import {
  defectForm,
  inspectionForm,
  parseFormParams,
} from '@/src/application/capture/capture-forms';
import { defectRecords } from '@/src/application/defects/defect-records';
import { mapSettingsOf } from '@/src/application/map/map-settings';
import { mapTilesOf } from '@/src/application/map/session-tiles';
import { FieldWork } from '@/src/application/outbox/field-work';
import { persistedStore } from '@/src/application/persisted-store';
import { preferencesSchema } from '@/src/application/preferences';
import { savedAreasOf } from '@/src/application/saved-areas/saved-areas';
import { milestoneForm } from '@/src/application/work-orders/milestone-form';
import { testJpeg } from '../../backend/tests/support/photos';
import { releasedInstall, serveReleased } from '../../backend/tests/support/released';
import { TOWN_CENTRE } from '../../backend/tests/support/test-server';
import { memoryPhone } from '../../frontend/tests/support/memory-device';
import '../support/contract';

// `releases/1.0.0.json` is all that a phone of that release stored, beside the server in `releasedInstall`.
// Every change to a stored format must keep these passing.
const STORED = JSON.parse(
  readFileSync(new URL('../../frontend/tests/releases/1.0.0.json', import.meta.url), 'utf8'),
);

async function upgradedPhone() {
  const server = await serveReleased(await releasedInstall());
  const phone = memoryPhone((_address, link) => connectHttpApi(server.url, link));
  onTestFinished(phone.kill);
  const { storage, secrets, cacheFiles } = phone.device;
  for (const [map, stored] of [
    [storage.values, STORED.storage],
    [secrets.values, STORED.secrets],
    [cacheFiles.files, STORED.files],
  ])
    for (const [key, value] of Object.entries(stored)) map.set(key, value);
  return { storage, session: (await phone.launch())! };
}

test("1.0.0's session, settings and saved area open whole", async () => {
  const { storage, session } = await upgradedPhone();
  expect((await session.api.getAccount()).user.email).toBe('inspector@roads.test');

  const preferences = persistedStore(storage, 'preferences', preferencesSchema);
  await Promise.all([preferences.restore(), mapSettingsOf(session).restore()]);
  expect(preferences.getState()).toMatchObject({ appearance: 'daylight', language: 'el' });
  expect(mapSettingsOf(session).getState()).toMatchObject({
    camera: { zoom: 16 },
    filter: { severity: [4, 5] },
    showsAssets: false,
  });

  const { store } = savedAreasOf(session);
  await expect.poll(() => store.getState().areas).toMatchObject([{ name: 'Ermou', assetCount: 2 }]);
  // Parsed with today's schemas, so that a field added since must be filled in when the area is read.
  expect(z.array(defectSchema).parse([...defectRecords(session).known().values()])).toHaveLength(5);
  const tiles = mapTilesOf(session);
  const { getRoadTile, getDefectTile, getAssetTile } = ENDPOINTS;
  expect(
    getRoadTile.response.parse(await tiles.roads.readStoredTile(tileAt(TOWN_CENTRE, 14))).roads,
  ).not.toEqual([]);
  expect(
    getDefectTile.response.parse(await tiles.defects({}).readStoredTile(tileAt(TOWN_CENTRE, 16)))
      .pins,
  ).toHaveLength(6);
  expect(
    getAssetTile.response.parse(await tiles.assets.readStoredTile(tileAt(TOWN_CENTRE, 15))).assets,
  ).not.toEqual([]);
});

test("1.0.0's outbox is sent, and its drafts open with their fields and photos", async () => {
  const { session } = await upgradedPhone();
  const photos = new Set<string>(STORED.photos);
  const uri = `data:image/jpeg;base64,${(await testJpeg()).toString('base64')}`;
  const work = new FieldWork({
    ...session,
    newId: randomUUID,
    clock: { now: session.now, after: () => () => undefined },
    picker: {} as never,
    photos: {
      open: async (name: string) => (photos.has(name) ? { uri, sizeBytes: uri.length } : null),
      names: async () => [...photos],
      remove: async (name: string) => void photos.delete(name),
    } as never,
  });
  onTestFinished(() => work.close());
  const sent: unknown[] = [];
  work.outbox.onSent(({ record }) => sent.push(record));
  await work.load();

  await expect
    .poll(() => sent)
    .toMatchObject([
      { note: 'Queued defect', type: 'crack', photoKeys: { length: 1 } },
      { notes: 'Queued inspection', assetType: 'guard_rail', photoKeys: { length: 1 } },
      { note: 'Queued milestone', status: 'in_progress', photoKeys: { length: 1 } },
    ]);

  const { drafts } = work.store.getState();
  const opened = drafts.map(({ kind, href }) => {
    const { pathname, searchParams } = new URL(href, 'https://app.test');
    const params = parseFormParams(Object.fromEntries(searchParams));
    const forms = {
      defect: defectForm(params),
      inspection: inspectionForm(params),
      milestone: milestoneForm(pathname.split('/')[2]!),
    };
    return work.openDraft(forms[kind as keyof typeof forms] as never).store.getState();
  });
  expect(opened).toMatchObject([
    { fields: { note: 'Drafted defect', type: 'pothole', severity: 4, place: { accuracyM: 4 } } },
    { fields: { notes: 'Drafted inspection', result: 'pass', subject: { name: 'Lamp 12' } } },
    { fields: { notes: 'Drafted free inspection', place: { placedByHand: true } } },
    { fields: { note: 'Drafted milestone', change: { status: 'done' } } },
  ]);
  await expect.poll(() => [...photos]).toEqual(opened.flatMap((state) => state.photos));
  expect(work.store.getState().unreadable).toEqual([]);
});
