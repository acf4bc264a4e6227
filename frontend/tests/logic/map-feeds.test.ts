import { randomUUID } from 'node:crypto';
import {
  DEFECT_STATUSES,
  offsetByMetres,
  type Defect,
  type DefectFilter,
} from '@road-inspect/domain';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { countsWithin, DEFECT_DRAWING, markOf } from '@/src/application/map/defect-drawing';
import { MapTiles } from '@/src/application/map/map-tiles';
import { outcomeOf } from '@/src/application/map/selection';
import { TileFeed } from '@/src/application/map/tile-feed';
import { tileStoreIn } from '@/src/application/map/tile-store';
import { Unreachable } from '@/src/application/unreachable';
import { defectTileOf } from '../fake/map';
import { memoryCacheFiles } from '../support/memory-device';

const TOWN = { lat: 40.63, lng: 22.95 };
const SIZE = { width: 390, height: 844 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function defectAt(eastM: number, northM: number, traits: Partial<Defect> = {}) {
  const usual = {
    type: 'pothole',
    severity: 3,
    status: 'pending',
    source: 'ai',
    openWorkOrderId: null,
    version: 1,
  };
  return {
    id: randomUUID(),
    ...offsetByMetres(TOWN, eastM, northM),
    ...usual,
    ...traits,
  } as Defect;
}

/** A server whose replies are worked out when asked and take 50 ms to arrive. */
function serverWith(defects: Defect[]) {
  const server = {
    defects,
    revision: 0,
    isReachable: true,
    folder: memoryCacheFiles().folder('tiles', 'purgeable'),
    getDefectTile: vi.fn(async ({ z, x, y, ...filter }) => {
      if (!server.isReachable) throw new Unreachable();
      const content = defectTileOf(server.defects, { z, x, y }, filter, server);
      await new Promise((resolve) => setTimeout(resolve, 50));
      return content;
    }),
  };
  return server;
}

function openMap(server: ReturnType<typeof serverWith>, filter: DefectFilter = {}) {
  const tiles = new MapTiles(server as never, tileStoreIn(server.folder), Date.now);
  const feed = new TileFeed(DEFECT_DRAWING);
  feed.show(tiles.defects(filter));
  return {
    tiles,
    feed,
    async lookAt(zoom: number, centre = TOWN, waitMs = 500) {
      feed.setView({ camera: { ...centre, zoom }, size: SIZE });
      await vi.advanceTimersByTimeAsync(waitMs);
    },
    shown: () =>
      feed.features
        .getState()
        .features.map(
          ({ properties }) =>
            properties!.icon ?? `${properties!.label} severe ${properties!.severe || 0}`,
        )
        .sort(),
    total: () => countsWithin(feed.features.getState(), [-180, -90, 180, 90]).total,
  };
}

const crowd = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    defectAt((index % 30) * 9, Math.floor(index / 30) * 9),
  );

it('clusters crowded pins with their count and how many are severe, and parts them closer in', async () => {
  const map = openMap(
    serverWith([
      defectAt(0, 0),
      defectAt(40, 0, { severity: 5, status: 'validated' }),
      defectAt(0, 30, { status: 'rejected' }),
    ]),
  );
  await map.lookAt(12);
  expect(map.shown()).toEqual(['2 severe 1']);
  await map.lookAt(17);
  expect(map.shown()).toEqual(['pending-3', 'validated-5']);
});

it('asks for nothing more when zooming into a tile that already lists its pins', async () => {
  const server = serverWith([defectAt(0, 0)]);
  const map = openMap(server);
  await map.lookAt(13);
  server.getDefectTile.mockClear();
  await map.lookAt(18);
  expect(map.shown()).toEqual(['pending-3']);
  expect(server.getDefectTile).not.toHaveBeenCalled();
});

it('counts each defect once at every zoom, whether it comes as a pin or in a cell', async () => {
  const map = openMap(serverWith(crowd(600)));
  for (const zoom of [3, 9.5, 12, 14.7, 15.2]) {
    await map.lookAt(zoom, offsetByMetres(TOWN, 130, 90));
    expect(map.total()).toBe(600);
  }
});

it('a cell of one is drawn as a pin, and a tap on it zooms in', async () => {
  const map = openMap(serverWith([...crowd(300), defectAt(2000, 0)]));
  await map.lookAt(12);
  const lone = map.feed.features
    .getState()
    .features.find((feature) => markOf(feature)!.total === 1)!;
  expect(lone.properties!.icon).toBe('pending-3');
  const view = { camera: { ...TOWN, zoom: 12 }, size: SIZE };
  expect(outcomeOf({ point: markOf(lone)!, features: [lone] }, view)).toMatchObject({
    zoomTo: { zoom: 14 },
  });
});

it('adds, changes and removes pins on live events without a request, and ignores an older event', async () => {
  const [first, second] = [defectAt(0, 0), defectAt(60, 0, { severity: 1 })];
  const server = serverWith([first]);
  const map = openMap(server);
  await map.lookAt(17);
  server.getDefectTile.mockClear();

  map.tiles.defectsChanged([
    second,
    { ...first, status: 'validated', openWorkOrderId: randomUUID(), version: 3 },
  ]);
  expect(map.shown()).toEqual(['ordered-3', 'pending-1']);
  map.tiles.defectsChanged([
    { ...first, version: 2 },
    { ...second, status: 'rejected', version: 2 },
  ]);
  expect(map.shown()).toEqual(['ordered-3']);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(server.getDefectTile).not.toHaveBeenCalled();
});

it('does not redraw for an event outside the view', async () => {
  const map = openMap(serverWith([defectAt(0, 0)]));
  await map.lookAt(17);
  const before = map.feed.features.getState();
  map.tiles.defectsChanged([defectAt(5000, 0)]);
  expect(map.feed.features.getState()).toBe(before);
});

it('B5: a slow tile does not undo an event that overtook it', async () => {
  const defect = defectAt(0, 0);
  const map = openMap(serverWith([defect]));
  await map.lookAt(17, TOWN, 10);
  map.tiles.defectsChanged([{ ...defect, status: 'validated', version: 2 }]);
  await vi.advanceTimersByTimeAsync(500);
  expect(map.shown()).toEqual(['validated-3']);
});

it('with no socket, fetches a counted tile again after changes, but only every few seconds', async () => {
  const server = serverWith(crowd(300));
  const map = openMap(server);
  await map.lookAt(10);
  server.getDefectTile.mockClear();

  for (let event = 0; event < 100; event++) {
    server.defects.push(defectAt(event, 5));
    map.tiles.defectsChanged(server.defects.slice(-1), false);
    await vi.advanceTimersByTimeAsync(60);
  }
  await vi.advanceTimersByTimeAsync(5000);
  expect(map.total()).toBe(400);
  expect(server.getDefectTile.mock.calls.length).toBeLessThanOrEqual(4);
});

/** Makes the change on the server, and returns its recount. */
function change(server: ReturnType<typeof serverWith>, index: number, after: Defect) {
  const before = server.defects[index] ?? null;
  server.defects[index] = after;
  return { revision: ++server.revision, lat: after.lat, lng: after.lng, before, after };
}

it('counts a change once, whether its recount comes before or after the tile', async () => {
  const server = serverWith(crowd(300));
  const map = openMap(server);
  const alreadyInTile = change(server, 300, defectAt(5, 5));
  await map.lookAt(10, TOWN, 10);
  const overtaking = change(server, 301, defectAt(3000, 5, { severity: 5 }));
  map.tiles.defectsRecounted([alreadyInTile, overtaking]);
  await vi.advanceTimersByTimeAsync(500);
  server.getDefectTile.mockClear();
  map.tiles.defectsRecounted([alreadyInTile, overtaking]);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(map.shown()).toEqual(['301 severe 0', 'pending-5']);
  expect(server.getDefectTile).not.toHaveBeenCalled();
});

it('ends as a fresh map would after any run of recounts, under a filter', async () => {
  const changes = fc.record({
    index: fc.nat(399),
    severity: fc.integer({ min: 1, max: 5 }),
    status: fc.constantFrom(...DEFECT_STATUSES),
    waitMs: fc.constantFrom(0, 20, 4000),
  });
  const runs = fc.asyncProperty(
    fc.array(changes, { minLength: 40, maxLength: 400, size: 'max' }),
    async (run) => {
      const server = serverWith([
        ...crowd(390),
        ...crowd(10).map((_, n) => defectAt(-900, n * 90)),
      ]);
      const filter = { severity: [2, 3, 4] };
      const map = openMap(server, filter);
      await map.lookAt(12, TOWN, 0);
      for (const { index, waitMs, ...traits } of run) {
        const former = server.defects[index]!;
        const recount = change(server, index, {
          ...former,
          ...traits,
          version: former.version + 1,
        });
        await vi.advanceTimersByTimeAsync(waitMs);
        map.tiles.defectsChanged([recount.after]);
        map.tiles.defectsRecounted([recount]);
      }
      await vi.advanceTimersByTimeAsync(10_000);
      const fresh = openMap(server, filter);
      await fresh.lookAt(12);
      const countsOn = ({ feed }: typeof map) =>
        countsWithin(feed.features.getState(), [-180, -90, 180, 90]);
      expect(countsOn(map)).toEqual(countsOn(fresh));
    },
  );
  await fc.assert(runs, { seed: 1, numRuns: 20 });
});

it('keeps the old picture while the next zoom loads', async () => {
  const map = openMap(serverWith(crowd(600)));
  await map.lookAt(14);
  await map.lookAt(11, TOWN, 20);
  expect(map.total()).toBe(600);
});

it('reopens offline with stored tiles, their age and later live changes, then catches up', async () => {
  const [pothole, crack] = [defectAt(0, 0), defectAt(60, 0, { type: 'crack', severity: 2 })];
  const server = serverWith([pothole, crack]);
  const online = openMap(server);
  await online.lookAt(14);
  online.tiles.defectsChanged([{ ...pothole, status: 'validated', version: 2 }]);
  await vi.advanceTimersByTimeAsync(3000);
  const leftAt = Date.now();
  await vi.advanceTimersByTimeAsync(3 * 86_400_000);

  server.isReachable = false;
  const offline = openMap(server);
  await offline.lookAt(17);
  expect(offline.shown()).toEqual(['pending-2', 'validated-3']);
  expect(offline.feed.status.getState().hasFailed).toBe(true);
  expect(offline.feed.status.getState().savedAt).toBeLessThanOrEqual(leftAt);

  const neverUsedFilter = openMap(server, { type: ['crack'] });
  await neverUsedFilter.lookAt(17);
  expect(neverUsedFilter.shown()).toEqual(['pending-2']);

  Object.assign(server, { isReachable: true, defects: [crack] });
  offline.tiles.markAllStale();
  await vi.advanceTimersByTimeAsync(500);
  expect(offline.shown()).toEqual(['pending-2']);
  expect(offline.feed.status.getState()).toEqual({
    isLoading: false,
    hasFailed: false,
    savedAt: null,
  });
});

it('treats a damaged stored tile as missing, and recovers on a retry', async () => {
  const server = serverWith([defectAt(0, 0)]);
  await openMap(server).lookAt(17);
  for (const { name } of await server.folder.list())
    await server.folder.writeText(name, '{"savedAt":');

  server.isReachable = false;
  const map = openMap(server);
  await map.lookAt(17);
  expect(map.feed.status.getState()).toMatchObject({ hasFailed: true, savedAt: null });
  server.isReachable = true;
  map.feed.retry();
  await vi.advanceTimersByTimeAsync(500);
  expect(map.feed.features.getState().features.map((feature) => markOf(feature)!.total)).toEqual([
    1,
  ]);
});
