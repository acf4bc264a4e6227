import { randomUUID } from 'node:crypto';
import {
  asMapFilter,
  boundsInView,
  decodeTilePath,
  DEFECT_SOURCES,
  DEFECT_STATUSES,
  DEFECT_TYPES,
  distanceM,
  matchesDefectFilter,
  offsetByMetres,
  tileAt,
  tilesInView,
  toLatLng,
  type DefectFilter,
  type DefectTile,
} from '@road-inspect/domain';
import { describe, expect, it } from 'vitest';
import {
  deleteDefects,
  lockDefect,
  updateDefect,
  type DefectPatch,
} from '../../src/application/defects/defect-writes';
import { countDefects } from '../../src/application/map/defect-counts';
import { at, line, networkOf } from '../support/network';
import { startTestServer, TOWN_CENTRE, type TestServer } from '../support/test-server';
import { orderFor } from '../support/work-orders';

const PHONE = { width: 390, height: 844 };

/** Every combination of traits, on a spiral that is dense at the centre. */
function spiralOfDefects(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    ...offsetByMetres(TOWN_CENTRE, Math.cos(index) * index, Math.sin(index) * index),
    status: DEFECT_STATUSES[index % 4]!,
    severity: (index % 5) + 1,
    type: DEFECT_TYPES[(index % 7) % 6]!,
    source: DEFECT_SOURCES[index % 11 === 0 ? 1 : 0],
  }));
}

function bySeverityIn({ pins, cells }: DefectTile) {
  return [1, 2, 3, 4, 5].map(
    (severity) =>
      pins.filter((pin) => pin.severity === severity).length +
      cells.reduce((sum, cell) => sum + cell.bySeverity[severity - 1]!, 0),
  );
}

function change(server: TestServer, orgId: string, id: string, patch: DefectPatch) {
  return server.services.database.write(async (transaction) =>
    updateDefect(transaction, (await lockDefect(transaction, orgId, id))!, patch, Date.now()),
  );
}

describe('defect tiles', () => {
  it('agree with the defects at every zoom and under any filter, through changes and removals', async () => {
    const server = await startTestServer();
    const org = await server.organization();
    let defects = spiralOfDefects(1500);
    await org.seedDefects(...defects.slice(0, 700));
    await org.seedDefects(...defects.slice(700));
    for (const defect of defects.slice(0, 12)) {
      Object.assign(defect, { status: 'validated', severity: 5, type: 'crack' });
      await change(server, org.id, defect.id, { status: 'validated', severity: 5, type: 'crack' });
    }
    const removed = defects.slice(100, 160).map(({ id }) => id);
    await server.services.database.write((transaction) =>
      deleteDefects(transaction, org.id, removed),
    );
    defects = defects.filter(({ id }) => !removed.includes(id));

    const filters: DefectFilter[] = [
      {},
      { status: ['rejected', 'resolved'] },
      { type: ['crack'], severity: [5] },
      { source: ['manual'] },
    ];
    for (const filter of filters) {
      for (let z = 0; z <= 18; z++) {
        const tile = tileAt(TOWN_CENTRE, z);
        const expected = defects.filter(
          (defect) =>
            matchesDefectFilter(defect, asMapFilter(filter)) &&
            String(Object.values(tileAt(defect, z))) === String(Object.values(tile)),
        );
        const content = await org.inspector.call('getDefectTile', { ...tile, ...filter });
        expect(bySeverityIn(content)).toEqual(
          [1, 2, 3, 4, 5].map(
            (severity) => expected.filter((defect) => defect.severity === severity).length,
          ),
        );
        expect(content.pins).toHaveLength(expected.length > 256 ? 0 : expected.length);
        expect(content.cells.length).toBeLessThanOrEqual(64);
      }
    }
    const counts = await countDefects(server.services.database.read, org.id, {});
    expect(counts.total).toBe(1440);
    expect(counts.byStatus.validated).toBe(
      defects.filter(({ status }) => status === 'validated').length,
    );
  });

  it('put a cell where its defects are, and list every pin of a crowded spot at the deepest zoom', async () => {
    const org = await (await startTestServer()).organization();
    await org.seedDefects(...Array.from({ length: 300 }, () => ({})));

    const { cells } = await org.inspector.call('getDefectTile', tileAt(TOWN_CENTRE, 14));
    expect(cells).toMatchObject([{ total: 300, byStatus: { pending: 300, validated: 0 } }]);
    expect(distanceM(cells[0]!, TOWN_CENTRE)).toBeLessThan(5);
    expect((await org.inspector.call('getDefectTile', tileAt(TOWN_CENTRE, 18))).pins).toHaveLength(
      300,
    );
  });

  it('mark a defect that has an open order', async () => {
    const server = await startTestServer();
    const org = await server.organization();
    const [id] = await org.seedDefects({ status: 'validated' });
    await org.engineer.call('createWorkOrder', orderFor(id!));

    const { pins } = await org.operations.call('getDefectTile', tileAt(TOWN_CENTRE, 16));
    expect(pins).toEqual([
      {
        id,
        ...TOWN_CENTRE,
        type: 'pothole',
        severity: 3,
        status: 'validated',
        source: 'ai',
        version: 2,
        hasOpenOrder: true,
      },
    ]);
  });
});

describe('road and asset tiles', () => {
  it('give exact roads at street zoom, and merged ones without service roads in an overview', async () => {
    const server = await startTestServer();
    const org = await server.organization();
    const main = line([-50, 0], [0, 10], [50, 0]);
    await networkOf(server, org).saveRoads(
      { name: 'Egnatia', geometry: main },
      { name: 'Olympou', geometry: line([-90, 60], [90, 60]) },
      { name: 'Depot yard', roadClass: 'service', geometry: line([0, 90], [90, 90]) },
    );

    const street = await org.inspector.call('getRoadTile', tileAt(TOWN_CENTRE, 14));
    const egnatia = street.roads.find(({ name }) => name === 'Egnatia')!;
    const drawn = decodeTilePath(egnatia.path, street.scale)[0]!;
    expect(egnatia.id).not.toBeNull();
    expect(
      drawn.map(
        (position, index) =>
          distanceM(toLatLng(position), toLatLng(main.coordinates[index]!)) < 0.2,
      ),
    ).toEqual([true, true, true]);

    const overview = await org.inspector.call('getRoadTile', tileAt(TOWN_CENTRE, 11));
    expect(overview.isUnclassified).toBe(false);
    expect(overview.roads).toMatchObject([{ id: null, name: '', roadClass: 'local' }]);
    expect(decodeTilePath(overview.roads[0]!.path, overview.scale)).toHaveLength(2);
  });

  it('rate a road by its open defects a kilometre, weighted by severity', async () => {
    const server = await startTestServer();
    const org = await server.organization();
    const [roadId] = await networkOf(server, org).saveRoads({
      geometry: line([-140, 0], [140, 0]),
    });
    const condition = async () =>
      (await org.engineer.call('getRoadTile', { ...tileAt(TOWN_CENTRE, 14), condition: true }))
        .roads[0]!.condition;

    await org.seedDefects({ roadId, severity: 1 }, { roadId, severity: 5, status: 'rejected' });
    expect(await condition()).toBe('unknown');
    await server.services.database.write(({ db }) =>
      db.updateTable('roads').set({ lastSurveyedAt: server.services.now() }).execute(),
    );
    expect(await condition()).toBe('good');
    const worst = await org.seedDefects(...[5, 5].map((severity) => ({ roadId, severity })));
    expect(await condition()).toBe('poor');
    await change(server, org.id, worst[0]!, { status: 'resolved' });
    expect(await condition()).toBe('fair');
    expect((await org.engineer.call('getRoad', { id: roadId! })).openBySeverity).toEqual([
      1, 0, 0, 0, 1,
    ]);
  });

  it('hold a long asset in each tile that it crosses', async () => {
    const server = await startTestServer();
    const org = await server.organization();
    await networkOf(server, org).saveAssets(
      { type: 'guard_rail', geometry: line([0, 0], [3000, 0]) },
      { type: 'sign' },
    );

    const typesAt = async (eastM: number) =>
      (await org.inspector.call('getAssetTile', tileAt(at(eastM, 0), 15))).assets
        .map(({ type }) => type)
        .sort();
    expect(await typesAt(0)).toEqual(['guard_rail', 'sign']);
    expect(await typesAt(2900)).toEqual(['guard_rail']);
  });
});

describe('the first view', () => {
  it('fits the network, ignores a stray road, and brings its defects in the same reply', async () => {
    const server = await startTestServer();
    const org = await server.organization();
    expect(await org.inspector.call('getMapStart', PHONE)).toEqual({ camera: null, tiles: [] });

    const [id] = await org.seedDefects({});
    expect(
      distanceM((await org.inspector.call('getMapStart', PHONE)).camera!, TOWN_CENTRE),
    ).toBeLessThan(1000);

    await networkOf(server, org).saveRoads(
      ...[-1000, -300, 400, 1000].map((north) => ({
        geometry: line([-1500, north], [1500, north]),
      })),
      {
        geometry: {
          type: 'LineString',
          coordinates: [
            [0, 0],
            [0.001, 0],
          ],
        },
      },
    );
    const { camera, tiles } = await org.inspector.call('getMapStart', PHONE);
    const [west, , east] = boundsInView(camera!, PHONE);
    expect(west).toBeLessThan(at(-1500, 0).lng);
    expect(west).toBeGreaterThan(at(-2000, 0).lng);
    expect(east).toBeGreaterThan(at(1500, 0).lng);
    expect(tiles).toMatchObject(tilesInView('defects', camera!, PHONE));
    expect(tiles.flatMap(({ pins }) => pins)).toMatchObject([{ id }]);
  });
});

it("shows nothing of another organization's map, and refuses tiles that do not exist", async () => {
  const server = await startTestServer();
  const [org, other] = [await server.organization(), await server.organization('other.test')];
  await org.seedDefects({});
  await networkOf(server, org).saveRoads({});
  await networkOf(server, org).saveAssets({});

  expect(await other.engineer.call('getDefectTile', tileAt(TOWN_CENTRE, 12))).toEqual({
    pins: [],
    cells: [],
  });
  expect((await other.engineer.call('getRoadTile', tileAt(TOWN_CENTRE, 14))).roads).toEqual([]);
  expect((await other.engineer.call('getAssetTile', tileAt(TOWN_CENTRE, 15))).assets).toEqual([]);
  await expect(server.visitor.call('getDefectTile', { z: 0, x: 0, y: 0 })).rejects.toMatchObject({
    status: 401,
  });
  for (const tile of [
    { z: 2, x: 4, y: 0 },
    { z: 19, x: 0, y: 0 },
    { z: 3, x: -1, y: 0 },
    { z: 1.5, x: 0, y: 0 },
  ])
    await expect(org.engineer.call('getDefectTile', tile)).rejects.toMatchObject({
      code: 'invalid_input',
    });
});

it('a tile that a phone holds is answered with 304, to its own organization and until it changes', async () => {
  const server = await startTestServer();
  const [org, other] = [await server.organization(), await server.organization('other.test')];
  await org.seedDefects({});
  const { z, x, y } = tileAt(TOWN_CENTRE, 15);
  const ask = (token = '', etag = '') =>
    fetch(`${server.url}/api/map/defects/${z}/${x}/${y}`, {
      headers: { authorization: `Bearer ${token}`, 'if-none-match': etag },
    });
  const etag = (await ask(org.inspector.token)).headers.get('etag')!;

  expect((await ask(org.inspector.token, etag)).status).toBe(304);
  expect((await ask('', etag)).status).toBe(401);
  expect(await (await ask(other.inspector.token, etag)).json()).toMatchObject({ pins: [] });
  await org.seedDefects({});
  expect(await (await ask(org.inspector.token, etag)).json()).toMatchObject({ pins: [{}, {}] });
});
