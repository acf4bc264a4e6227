import { randomUUID } from 'node:crypto';
import { decodeTilePath, distanceM, tileAt } from '@road-inspect/domain';
import { expect, it, vi } from 'vitest';
import { mapTilesOf } from '@/src/application/map/session-tiles';
import { seedDefect } from '@/tests/fake/defect-records';
import { addAsset, addRoad } from '@/tests/fake/network';
import { at, line, networkOf, point } from '../../backend/tests/support/network';
import { describeContract, type ContractWorld } from '../support/contract';

async function seedTown({ real, fake }: ContractWorld, defectCount: number) {
  const road = { name: 'Οδός Εγνατία', geometry: line([-200, 0], [200, 0]) };
  const asset = { type: 'bus_stop', name: 'Καμάρα', geometry: point(20, 8) };
  const defectsOn = (roadId: string) =>
    Array.from({ length: defectCount }, (_, index) => ({
      id: randomUUID(),
      ...at(index / 10, 0),
      roadId,
      type: 'crack' as const,
      severity: 4,
    }));
  if (fake) {
    addAsset(fake, asset);
    for (const defect of defectsOn(
      addRoad(fake, { ...road, openBySeverity: [0, 0, 0, defectCount, 0] }).id,
    ))
      seedDefect(fake, defect);
  } else {
    const network = networkOf(real.server, real.org);
    const [roadId] = await network.saveRoads(road);
    await network.saveAssets(asset);
    await real.org.seedDefects(...defectsOn(roadId!));
  }
}

describeContract('the map', (open) => {
  it('starts on the network with its pins, and finds and rates its roads and assets', async () => {
    const world = await open();
    await seedTown(world, 2);
    const { api } = await world.signIn('operations');

    const { camera, tiles } = await api.getMapStart({ width: 390, height: 844 });
    expect(distanceM(camera!, at(0, 0))).toBeLessThan(1);
    expect(tiles.flatMap(({ pins }) => pins)).toMatchObject([
      { type: 'crack', status: 'pending' },
      { hasOpenOrder: false },
    ]);

    const { roads, scale } = await api.getRoadTile({ ...tileAt(at(0, 0), 14), condition: true });
    expect(roads).toMatchObject([{ name: 'Οδός Εγνατία', condition: 'fair' }]);
    expect(decodeTilePath(roads[0]!.path, scale)).toHaveLength(1);
    expect((await api.listRoads({ q: 'εγνατια', ...at(0, 50) })).items).toMatchObject([
      { id: roads[0]!.id, openBySeverity: [0, 0, 0, 2, 0] },
    ]);

    const { assets } = await api.getAssetTile(tileAt(at(20, 8), 15));
    expect(assets).toMatchObject([{ type: 'bus_stop', lastResult: null }]);
    for (const q of ['ΚΑΜΑΡΑ', 'λεωφορείου', 'σταση καμαρα', 'Fermata'])
      expect((await api.listAssets({ q })).items).toEqual(assets);
    for (const q of ['φρεάτιο', 'ermata']) expect((await api.listAssets({ q })).items).toEqual([]);
    await expect(api.getRoad({ id: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('counts a crowded tile in cells, under the same filters', async () => {
    const world = await open();
    await seedTown(world, 257);
    const { api } = await world.signIn('inspector');
    const tile = tileAt(at(0, 0), 8);

    expect(await api.getDefectTile(tile)).toMatchObject({
      pins: [],
      cells: [{ total: 257, bySeverity: [0, 0, 0, 257, 0] }],
    });
    expect(await api.getDefectTile({ ...tile, type: ['pothole'] })).toEqual({
      pins: [],
      cells: [],
    });
  });

  it("keeps a tile of cells current through a colleague's decisions, with no request", async () => {
    const world = await open();
    await seedTown(world, 280);
    const [watcher, { api }] = [await world.signIn('operations'), await world.signIn('engineer')];
    await expect.poll(() => watcher.connection.store.getState().live).toBe('live');
    const tile = tileAt(at(0, 0), 14);
    const cache = mapTilesOf(watcher).defects({});
    cache.want(tile);
    await expect.poll(() => cache.stateOf(tile)).toBe('fresh');
    const request = vi.spyOn(watcher.api, 'getDefectTile');

    const [first, second] = (await api.listDefects({ limit: 2 })).items;
    await api.validateDefect({ id: first!.id, severity: 5 });
    await api.rejectDefect({ id: second!.id, reason: 'duplicate' });

    const { cells, revision } = await api.getDefectTile(tile);
    await expect
      .poll(() => cache.find(tile)?.content)
      .toMatchObject({
        revision,
        cells: cells.map(({ lat: _lat, lng: _lng, ...counts }) => counts),
      });
    expect(cells.reduce((sum, { total }) => sum + total, 0)).toBe(279);
    expect([cache.stateOf(tile), request.mock.calls]).toEqual(['fresh', []]);
  });
});
