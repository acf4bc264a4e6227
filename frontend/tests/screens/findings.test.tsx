import {
  DAY_MS,
  MINUTE_MS,
  offsetByMetres,
  toTimestamp,
  type DefectDetail,
} from '@road-inspect/domain';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { digestOf, NO_FINDINGS } from '../fake/canned';
import { changeDefect, defectOf, FAKE_CENTRE, seedDefect } from '../fake/defect-records';
import { killApp, openApp, tap, wait } from '../support/open-app';
import { phone } from '../support/test-phone';
import * as thumbnails from '@/src/hooks/photos/use-thumbnail';

const east = (metres: number) => offsetByMetres(FAKE_CENTRE, metres, 0);
const ago = (minutes: number) => toTimestamp(Date.now() - minutes * MINUTE_MS);
const seed = (fields: Partial<DefectDetail> = {}) => seedDefect(phone.backend, fields).id;
const openFindings = (query = '') => openApp({ as: 'inspector', url: `/findings${query}` });
const row = (id: string) => within(screen.getByTestId(`defect-row-${id}`));
const mounted = () => screen.queryAllByTestId(/^defect-row-/);

/** Rows are recycled, so their order on screen is that of their offsets, not of the tree. */
function shownIds() {
  const offsetOf = (element: ReturnType<typeof mounted>[number] | null): number =>
    element?.props.style?.top ?? offsetOf(element!.parent);
  return mounted()
    .sort((a, b) => offsetOf(a) - offsetOf(b))
    .map(({ props }) => props.testID.replace('defect-row-', ''));
}

async function scrollTo(y: number) {
  fireEvent.scroll(screen.getByTestId('findings-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 1e6 },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await wait(50);
}

beforeEach(() => void jest.useFakeTimers());

test('findings are sorted, filtered by chips that come off again, and counted', async () => {
  phone.gps.moveTo(FAKE_CENTRE);
  const newest = seed({
    ...east(3000),
    severity: 2,
    lastSeenAt: ago(1),
    roadId: phone.backend.newId(),
    roadName: 'Egnatia',
  });
  const worst = seed({ ...east(900), severity: 5, type: 'crack', lastSeenAt: ago(2) });
  const nearest = seed({
    ...east(40),
    source: 'manual',
    lastSeenAt: toTimestamp(Date.now() - 20 * DAY_MS),
  });
  await openFindings();
  expect(shownIds()).toEqual([newest, worst, nearest]);
  expect(screen.getByText('3 findings')).toBeOnTheScreen();
  expect(screen.getByTestId(`defect-row-${newest}`)).toHaveTextContent(
    /Pothole3 kmD-1 · Egnatia.*Pending/,
  );

  await tap('findings-sort-severity');
  expect(shownIds()).toEqual([worst, nearest, newest]);
  await tap('findings-sort-distance');
  expect(shownIds()).toEqual([nearest, worst, newest]);

  await tap('findings-filters');
  await tap('filter-radius-1000');
  expect(screen.getByTestId('filter-done')).toHaveTextContent('Show 2 findings');
  await tap('filter-days-7');
  await tap('filter-source-manual');
  await tap('filter-done');
  expect(screen.getByText('No findings match these filters')).toBeOnTheScreen();
  await tap('findings-chip-source-manual');
  expect(shownIds()).toEqual([worst]);
  await tap('findings-chip-from');
  expect(shownIds()).toEqual([nearest, worst]);
});

test('with location denied, a sort by distance says so and the list still works', async () => {
  phone.gps.permission = 'denied';
  const id = seed();
  await openFindings('?sort=distance&radiusM=250');
  expect(screen.getByTestId('position-notice')).toHaveTextContent(/Location is off/);
  expect(shownIds()).toEqual([id]);
});

test('live changes show at once, but move no row under the thumb', async () => {
  const [first, second] = [seed({ lastSeenAt: ago(5) }), seed({ lastSeenAt: ago(6) })];
  await openFindings('?status=pending');
  const arrived = seed({ lastSeenAt: ago(4) });
  await wait();
  expect(shownIds()).toEqual([arrived, first, second]);

  fireEvent(screen.getByTestId('findings-touch-area'), 'touchStart');
  const [latest, alsoNew] = [seed({ lastSeenAt: ago(1) }), seed({ lastSeenAt: ago(3) })];
  phone.backend.callAs(phone.backend.users.engineer, 'validateDefect', { id: first });
  changeDefect(phone.backend, second, { lastSeenAt: ago(2) });
  await wait();
  expect(shownIds()).toEqual([arrived, first, second]);
  expect(row(first).getByText('Validated')).toBeOnTheScreen();
  expect(screen.getByText('4 findings')).toBeOnTheScreen();
  expect(screen.getByTestId('findings-waiting')).toHaveTextContent(/2 new findings/);

  await tap('findings-waiting');
  expect(shownIds()).toEqual([latest, second, alsoNew, arrived]);
  expect(phone.backend.script.callsTo('listDefects').length).toBeLessThanOrEqual(2);
});

test('scrolling 5,000 findings mounts a bounded number of rows, and an event re-renders one', async () => {
  const photoKeys = Array.from({ length: 5000 }, () => phone.backend.storePhoto());
  const ids = photoKeys.map((key, age) => seed({ photoKeys: [key], lastSeenAt: ago(age) }));
  // The largest pages that the API gives, so that the end is reached in fewer steps.
  const callAs = phone.backend.callAs.bind(phone.backend);
  phone.backend.callAs = (user, name, input) =>
    callAs(
      user,
      name,
      name === 'listDefects' ? ({ ...(input as object), limit: 200 } as typeof input) : input,
    );
  await openFindings();
  let mostMounted = 0;
  for (let page = 1; page <= 25; page++) {
    await scrollTo(page * 200 * 100 - 844);
    mostMounted = Math.max(mostMounted, mounted().length);
  }
  expect(shownIds().at(-1)).toBe(ids.at(-1));
  expect(mostMounted).toBeLessThanOrEqual(30);

  // Every row draws one thumbnail, so each of these calls is a row being rendered.
  await wait(500);
  const renders = jest.spyOn(thumbnails, 'useThumbnail');
  changeDefect(phone.backend, ids[4997]!, { status: 'validated' });
  await wait();
  expect(renders.mock.calls.map(([photo]) => photo?.key)).toEqual([photoKeys[4997]]);
  renders.mockRestore();
});

test('A7: days later and offline, the list shows with its age, and a new filter is answered as partial', async () => {
  const [pothole, crack] = [
    seed({ lastSeenAt: ago(1) }),
    seed({ type: 'crack', lastSeenAt: ago(2) }),
  ];
  await openFindings();
  await wait(1000);
  killApp();
  phone.backend.goOffline();
  const later = Date.now() + 3 * DAY_MS;
  jest.setSystemTime(later);
  await openApp({ url: '/findings' });
  jest.setSystemTime(later);
  await wait(31_000);
  expect(shownIds()).toEqual([pothole, crack]);
  expect(screen.getByTestId('data-age')).toHaveTextContent(/3 days ago/);
  expect(screen.queryByTestId('findings-review')).toBeNull();

  await tap('findings-filters');
  await tap('filter-type-crack');
  await tap('filter-done');
  expect(shownIds()).toEqual([crack]);
  expect(screen.getByTestId('findings-partial')).toHaveTextContent(/Partial list/);

  await tap(`defect-row-${crack}`);
  expect(screen.getByTestId('defect-validate')).toBeDisabled();
  expect(screen.getByTestId('defect-reject')).toBeDisabled();
  expect(screen.getByTestId('defect-offline')).toHaveTextContent(/needs a connection/);
});

test('a report made offline tops the list as waiting to send, and keeps its place once sent', async () => {
  phone.gps.moveTo(FAKE_CENTRE);
  const older = seed({ ...east(500), lastSeenAt: ago(60) });
  const app = await openFindings();
  phone.backend.goOffline();
  await tap('tab-map');
  for (const step of [
    'map-report',
    'photo-camera',
    'new-defect-type-crack',
    'new-defect-severity-2',
    'new-defect-save',
  ])
    await tap(step);
  const id = app.getPathname().split('/').at(-1)!;
  expect(screen.getByTestId('unsent-notice')).toBeOnTheScreen();
  await tap('page-back');
  await tap('tab-findings');
  expect(shownIds()).toEqual([id, older]);
  expect(row(id).getByText('Waiting to send')).toBeOnTheScreen();

  phone.backend.goOnline();
  await wait(60_000);
  expect(shownIds()).toEqual([id, older]);
  expect(row(id).getByText('Validated')).toBeOnTheScreen();
  expect(screen.getByText('2 findings')).toBeOnTheScreen();
});

test("an engineer's Today leads to the repairs that may have failed", async () => {
  const repaired = seed({ status: 'resolved' });
  const again = seed({ failedRepairOf: repaired, severity: 4 });
  const card = digestOf(defectOf(phone.backend, again));
  phone.backend.canned.getToday = {
    findings: { ...NO_FINDINGS, severe: card, failedRepairs: card },
  };
  await openApp({ as: 'engineer', url: '/today' });
  expect(screen.getByText('1 severe finding needs a decision')).toBeOnTheScreen();
  await tap('today-failed-repairs-action');
  expect(shownIds()).toEqual([again]);
  await tap(`defect-row-${again}`);
  await tap('defect-open-repair');
  expect(screen.getByTestId('defect-status')).toHaveTextContent(/Resolved/);
});

test("a defect's nearby history goes on past its first page", async () => {
  const id = seed(east(0));
  const others = Array.from({ length: 52 }, (_, age) => seed({ ...east(5), lastSeenAt: ago(age) }));
  await openApp({ as: 'inspector', url: `/defects/${id}` });
  await wait();
  expect(mounted()).toHaveLength(50);

  await tap('nearby-more');
  expect(mounted().map(({ props }) => props.testID)).toEqual(
    others.map((other) => `defect-row-${other}`),
  );
  expect(screen.queryByTestId('nearby-more')).toBeNull();
});
