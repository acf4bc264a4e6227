import { boundsAround, MINUTE_MS, offsetByMetres, tileAt, toPosition } from '@road-inspect/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { assetLookup } from '@/src/application/assets/find-assets';
import { defectRecords } from '@/src/application/defects/defect-records';
import { defectsAround, likelyDuplicateOf } from '@/src/application/defects/find-open-defects';
import { fromServerOrPhone } from '@/src/application/live/server-or-phone';
import { mapTilesOf } from '@/src/application/map/session-tiles';
import { savedAreasOf } from '@/src/application/saved-areas/saved-areas';
import { Unreachable } from '@/src/application/unreachable';
import { changeDefect, FAKE_CENTRE, seedDefect } from '../fake/defect-records';
import { FakeBackend } from '../fake/fake-backend';
import { addAsset, addRoad } from '../fake/network';
import { memoryCacheFiles, memoryPhone } from '../support/memory-device';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const at = (eastM: number, northM = 0) => offsetByMetres(FAKE_CENTRE, eastM, northM);
const AREA = boundsAround(FAKE_CENTRE, 600);

async function townAndPhone() {
  const backend = new FakeBackend();
  addRoad(backend, {
    geometry: { type: 'LineString', coordinates: [at(-400), at(400)].map(toPosition) },
  });
  addAsset(backend, {
    name: 'Stop sign',
    geometry: { type: 'Point', coordinates: toPosition(at(20)) },
  });
  const withPhoto = () => backend.presentPhotos([backend.storePhoto()]);
  const pothole = seedDefect(backend, { ...at(10), ...withPhoto() });
  const phone = memoryPhone(backend.connectApi);
  phone.device.cacheFiles = memoryCacheFiles(() => backend.isReachable);
  const savedAreas = savedAreasOf(await phone.signIn('inspector'));

  async function reopenOffline() {
    backend.goOffline();
    const session = (await phone.launch())!;
    savedAreasOf(session);
    await vi.advanceTimersByTimeAsync(0);
    return session;
  }
  return {
    backend,
    phone,
    pothole,
    savedAreas,
    withPhoto,
    reopenOffline,
    files: () => [...phone.device.cacheFiles.files.keys()].sort(),
  };
}

test('E4: after a restart with no signal, a saved area gives the map, the asset picker and the duplicate warning', async () => {
  const { backend, pothole, savedAreas, reopenOffline } = await townAndPhone();
  for (let index = 0; index < 300; index++)
    seedDefect(backend, { ...at(-500 + 3 * index, 300), type: 'crack' });
  seedDefect(backend, { status: 'resolved' });
  seedDefect(backend, at(5000));
  await savedAreas.save(AREA);
  const session = await reopenOffline();

  expect(savedAreasOf(session).store.getState().areas).toMatchObject([
    { name: 'Egnatia', assetCount: 1 },
  ]);
  expect(defectRecords(session).known().size).toBe(301);
  const tiles = mapTilesOf(session);
  expect((await tiles.roads.readStoredTile(tileAt(FAKE_CENTRE, 14)))?.roads).toHaveLength(1);
  expect((await tiles.defects({}).readStoredTile(tileAt(pothole, 18)))?.pins).toContainEqual(
    expect.objectContaining({ id: pothole.id }),
  );
  expect(
    (await fromServerOrPhone(session, assetLookup(session, { q: 'stop', near: FAKE_CENTRE })))
      .items,
  ).toHaveLength(1);
  const duplicate = likelyDuplicateOf(
    'pothole',
    FAKE_CENTRE,
    await fromServerOrPhone(session, defectsAround(session, FAKE_CENTRE)),
  );
  expect(await session.thumbnails.uriOf(duplicate!.photo!)).toMatch(/^file:.*saved-thumbnails/);
});

test('a finding decided after the download is not pending again offline', async () => {
  const { backend, pothole, savedAreas, reopenOffline } = await townAndPhone();
  await savedAreas.save(AREA);
  changeDefect(backend, pothole.id, { status: 'validated' });
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(
    defectRecords(await reopenOffline())
      .known()
      .get(pothole.id)?.status,
  ).toBe('validated');
});

test('a failed or cancelled download leaves no files, and a failed update keeps the earlier copy', async () => {
  const { backend, savedAreas, files } = await townAndPhone();
  backend.script.failNext('getAssetTile', new Unreachable());
  await savedAreas.save(AREA);
  expect(savedAreas.store.getState()).toMatchObject({
    areas: [],
    failure: { error: expect.any(Unreachable) },
  });
  expect(files()).toEqual([]);

  backend.script.next('getAssetTile', (serve) => {
    savedAreas.cancel();
    return serve();
  });
  await savedAreas.save(AREA);
  expect(savedAreas.store.getState()).toEqual({ areas: [], download: null, failure: null });
  expect(files()).toEqual([]);

  await savedAreas.save(AREA);
  const whole = files();
  backend.script.failNext('getAssetTile', new Unreachable());
  await savedAreas.save(AREA);
  expect(files()).toEqual(whole);
});

test('removing an area frees its files, but not those that an overlapping area needs', async () => {
  const { backend, savedAreas, withPhoto, files } = await townAndPhone();
  seedDefect(backend, { ...at(1000), ...withPhoto() });
  await savedAreas.save(AREA);
  const ofFirst = files();
  await vi.advanceTimersByTimeAsync(1000);
  await savedAreas.save(boundsAround(at(500), 600));
  expect(files().length).toBeGreaterThan(ofFirst.length);

  const [second, first] = savedAreas.store.getState().areas!;
  await savedAreas.remove(second!.id);
  expect(files()).toEqual(ofFirst);
  await savedAreas.remove(first!.id);
  expect(files()).toEqual([]);
});

test('a saved area holds the condition of its roads', async () => {
  const { savedAreas, reopenOffline, backend } = await townAndPhone();
  await savedAreas.save(AREA);
  const tile = tileAt(FAKE_CENTRE, 14);
  const rated = backend.callAs(backend.users.inspector, 'getRoadTile', {
    ...tile,
    condition: true,
  });
  expect(await mapTilesOf(await reopenOffline()).condition.readStoredTile(tile)).toEqual(rated);
});
