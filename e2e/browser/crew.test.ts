import { offsetByMetres, type Priority } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { addTeam } from '../../backend/src/application/accounts/provisioning';
import { orderFor } from '../../backend/tests/support/work-orders';
import { expectPage, startProduct } from '../support/browser';
import { mapOn } from '../support/map';

const HERE = { lat: 40.63, lng: 22.95 };
const at = (eastM: number, northM = 0) => offsetByMetres(HERE, eastM, northM);

test("a crew finds its orders among two teams', and is on its way in three taps, with the server cut, hanging or failing too", async () => {
  const { server, org, signedInPhone } = await startProduct();
  const teamId = await addTeam(server.services, org.id, 'South');
  const southerner = await org.member('inspector', { teamId, email: 'south@roads.test' });
  async function issue(
    title: string,
    place: object,
    fields: { assigneeId?: string; teamId?: string; priority?: Priority },
  ) {
    const [defectId] = await org.seedDefects({
      status: 'validated',
      note: `Note on ${title}`,
      ...place,
    });
    await org.engineer.call('createWorkOrder', orderFor(defectId!, { title, ...fields }));
  }
  const mine = { assigneeId: org.inspector.id };
  await issue('Halfway', at(600, 200), mine);
  await issue('Next door', at(100), mine);
  await issue('Burst main', at(1200), { ...mine, priority: 'urgent' });
  await issue('For anyone', at(0, 500), {});
  await issue('Southern job', at(50, -400), {
    teamId,
    assigneeId: southerner.id,
    priority: 'urgent',
  });

  const page = await signedInPhone(org.inspector, {
    geolocation: { latitude: HERE.lat, longitude: HERE.lng },
    permissions: ['geolocation', 'clipboard-read'],
  });
  let taps = 0;
  const shown = (testID: string | RegExp) => page.getByTestId(testID).filter({ visible: true });
  const tap = (testID: string) => ((taps += 1), shown(testID).click());
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  const coordinates = `${at(1200).lat.toFixed(5)}, ${at(1200).lng.toFixed(5)}`;

  await tap('tab-work-orders');
  await tap('orders-run');
  await expectPage(shown(/^run-stop-/)).toHaveText([
    /Burst main.*1\.2.km east/,
    /Halfway/,
    /Next door/,
  ]);
  await expectPage(shown('run')).toContainText(/3 stops · 2\.4.km in straight lines/);
  await tap('place-navigate');
  expect([taps, await copied()]).toEqual([3, coordinates]);

  await tap('page-back');
  await tap('orders-nearest');
  await expectPage(shown('order-card-2')).toContainText(/100.m east/);
  const topOf = async (number: number) => (await shown(`order-card-${number}`).boundingBox())!.y;
  await expectPage.poll(async () => (await topOf(2)) < (await topOf(1))).toBe(true);
  await tap('orders-view-map');
  const names = () => mapOn(page).rendered('order-pins', 'name');
  await expectPage
    .poll(names)
    .toEqual(['#1', '#2', '#3'].map((number) => `${number} Test inspector`));
  await tap('orders-scope-team');
  await expectPage.poll(names).toContain('#4 Unassigned');
  expect(await names()).toHaveLength(4);

  await page.goto(`/map?lat=${at(0, 500).lat}&lng=${at(0, 500).lng}`);
  await tap('map-mode-fleet');
  await tap('map-layers');
  await tap('map-orders-team');
  await page.keyboard.press('Escape');
  await expectPage.poll(names).toContain('#4 Unassigned');
  await mapOn(page).tap(at(0, 500));
  await expectPage(shown('map-panel')).toContainText(/#4 · Unassigned.*For anyone/);

  await page.waitForFunction(() =>
    Object.keys(localStorage).some(
      (key) => key.includes('my-sites') && localStorage[key].includes('Note on Next door'),
    ),
  );
  const failure = {
    status: 500,
    headers: { 'x-server-time': String(Date.now()) },
    json: { code: 'internal', message: '' },
  };
  await page.routeWebSocket('**/api/**', (socket) => socket.close());
  for (const outage of ['cut', 'hanging', 'failing']) {
    await page.route('**/api/**', (route) => {
      if (outage !== 'hanging') void (outage === 'cut' ? route.abort() : route.fulfill(failure));
    });
    await page.goto('/run');
    await tap('order-brief-open');
    await expectPage(shown('order-reporter-note')).toContainText('Note on Burst main');
    await tap('place-share');
    expect(await copied()).toBe(`Order #3 · Burst main\n${coordinates}`);
  }

  // A repair that waits in the outbox leaves the run.
  await tap('order-next-step');
  await tap('milestone-save');
  await tap('order-next-step');
  await tap('milestone-save');
  await expectPage(shown('order-detail')).toContainText('Done');
  await page.goto('/run');
  await expectPage(shown(/^run-stop-/)).toHaveText([/Next door/, /Halfway/]);
});
