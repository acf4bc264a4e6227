import {
  defectComparator,
  defectMatcher,
  toTimestamp,
  type DefectQuery,
} from '@road-inspect/domain';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { defectKey, defectRecords } from '@/src/application/defects/defect-records';
import { findingsFilterSchema } from '@/src/application/findings/findings-filter';
import { keepSteady, settledRows } from '@/src/application/findings/steady-rows';
import { patchList, rowsOfPages } from '@/src/application/live/patch-list';
import { filterFromParams, filterToParams } from '@/src/application/url-filter';
import { placePhoto } from '@/src/components/photos/photo-layout';
import { changeDefect, defectsOf, seedDefect } from '../fake/defect-records';
import { FakeBackend } from '../fake/fake-backend';
import { memoryPhone } from '../support/memory-device';

const minute = (count: number) => toTimestamp(Date.parse('2026-08-27T09:00:00Z') + count * 60_000);
const idsOf = (rows: readonly { id: string }[]) => rows.map(({ id }) => id);

test('whatever happens, a patched list is the top of what the server would list, with its total', async () => {
  const phone = memoryPhone(new FakeBackend().connectApi);
  onTestFinished(phone.kill);
  const records = defectRecords(await phone.signIn('inspector'));
  const fields = fc.record({
    severity: fc.integer({ min: 1, max: 5 }),
    status: fc.constantFrom('pending' as const, 'validated' as const),
    lastSeenAt: fc.nat(20).map(minute),
  });
  const queries = fc.constantFrom<DefectQuery>(
    {},
    { sort: 'severity' },
    { status: ['pending'], sort: 'severity' },
    { from: minute(8) },
  );
  const changes = fc.array(fc.tuple(fc.nat(14), fields), { maxLength: 8 });
  fc.assert(
    fc.property(
      fc.array(fields, { maxLength: 12, size: 'max' }),
      queries,
      changes,
      (seeds, query, events) => {
        const backend = new FakeBackend();
        const ids = seeds.map((seed) => seedDefect(backend, seed).id);
        const fetchPage = (cursor?: string) =>
          backend.callAs(backend.users.inspector, 'listDefects', { ...query, limit: 3, cursor });
        let pages = [fetchPage()];
        if (pages[0]!.nextCursor) pages.push(fetchPage(pages[0]!.nextCursor));
        const rules = records.rulesOf(query);
        let isTotalKnown = true;
        for (const [index, change] of events) {
          const record = ids[index]
            ? changeDefect(backend, ids[index], change)
            : seedDefect(backend, change);
          const patched = patchList(pages, [record], rules);
          pages = patched.pages;
          isTotalKnown &&= !patched.needsRecount;
        }
        const truth = [...defectsOf(backend).values()]
          .filter(defectMatcher(query, backend.organization, Date.now))
          .sort(defectComparator(query));
        if (isTotalKnown) expect(pages[0]!.total).toBe(truth.length);
        // Paging on from here misses nothing.
        for (let next = pages.at(-1)!.nextCursor; next; next = pages.at(-1)!.nextCursor)
          pages = [...pages, fetchPage(next)];
        expect(idsOf(rowsOfPages(pages))).toEqual(idsOf(truth));
      },
    ),
    { seed: 3, numRuns: 600 },
  );
});

test('B5: a reply that an event overtook does not undo it, in a list or a detail', async () => {
  const backend = new FakeBackend();
  const phone = memoryPhone(backend.connectApi);
  onTestFinished(phone.kill);
  const session = await phone.signIn('inspector');
  const { queryClient, api } = session;
  const cache = defectRecords(session);
  await expect.poll(() => backend.sockets.size).toBe(1);
  const [kept, decided] = [seedDefect(backend), seedDefect(backend)];
  const query: DefectQuery = { status: ['pending'] };

  const releases = [
    backend.script.holdNextReply('listDefects'),
    backend.script.holdNextReply('getDefect'),
  ];
  const fetches = [
    cache.fetchFirstPage(query),
    queryClient.fetchQuery({
      queryKey: defectKey(decided.id),
      queryFn: () => api.getDefect(decided),
    }),
  ];
  await expect.poll(() => backend.script.callsTo('getDefect')).toHaveLength(1);
  backend.callAs(backend.users.engineer, 'validateDefect', { id: decided.id });
  const arrived = seedDefect(backend, { lastSeenAt: toTimestamp(Date.now() + 1000) });
  await expect.poll(() => cache.latestOf(arrived.id)).toBeDefined();
  releases.forEach((release) => release());
  await Promise.all(fetches);

  const { pages } = queryClient.getQueryData(cache.kind.listKey(query))!;
  expect(idsOf(rowsOfPages(pages))).toEqual([arrived.id, kept.id]);
  expect(pages[0]?.total).toBe(2);
  expect(queryClient.getQueryData(defectKey(decided.id))).toMatchObject({
    status: 'validated',
  });

  cache.accept([decided]);
  expect(cache.known().get(decided.id)?.status).toBe('validated');
});

test('a held list keeps each row in place, adds the next page, and counts what waits', () => {
  const backend = new FakeBackend();
  const [a, b, c, older, newer] = [9, 8, 7, 1, 30].map((at) =>
    seedDefect(backend, { lastSeenAt: minute(at) }),
  );
  const seenAgain = changeDefect(backend, c!.id, { lastSeenAt: minute(20) });
  const gone = changeDefect(backend, a!.id, { status: 'rejected' });
  const steady = keepSteady(
    settledRows([a!, b!, c!]),
    [newer!, seenAgain, b!, older!],
    defectComparator({}),
    (id) => (id === gone.id ? gone : undefined),
  );
  expect(steady).toMatchObject({ rows: [gone, b, seenAgain, older], waiting: 1 });
});

test("a link's filters survive the trip, and nonsense in one is left out", () => {
  const filter = {
    status: ['pending' as const],
    severity: [4, 5],
    failedRepair: true,
    bounds: [1, 2, 3, 4],
  };
  expect(
    filterFromParams(findingsFilterSchema, filterToParams(findingsFilterSchema, filter)),
  ).toEqual(filter);
  expect(
    filterFromParams(findingsFilterSchema, {
      severity: '9',
      type: 'crack',
      radiusM: 'far',
      bounds: '4,4,1,1',
      lat: '3',
    }),
  ).toEqual({ type: ['crack'] });
});

test("a cropped photo always shows the whole of the AI's box", () => {
  const side = fc.integer({ min: 100, max: 3000 });
  const span = fc
    .tuple(fc.nat(99), fc.nat(99))
    .map(([a, b]) => [Math.min(a, b) / 100, (Math.abs(a - b) + 1) / 100] as const);
  const size = fc.record({ width: side, height: side });
  fc.assert(
    fc.property(size, size, span, span, (photo, frame, [x, width], [y, height]) => {
      const place = placePhoto(photo, frame, { x, y, width, height }, 'fill');
      expect(Math.min(place.left + x * place.width, place.top + y * place.height)).toBeGreaterThan(
        -0.01,
      );
      expect(place.left + (x + width) * place.width).toBeLessThan(frame.width + 0.01);
      expect(place.top + (y + height) * place.height).toBeLessThan(frame.height + 0.01);
    }),
    { seed: 1 },
  );
});
