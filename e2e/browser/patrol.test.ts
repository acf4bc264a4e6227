import { expect, test } from 'vitest';
import { relinkToRoads } from '../../backend/src/application/network/relink';
import { at, line, networkOf } from '../../backend/tests/support/network';
import { expectPage, startProduct } from '../support/browser';
import { mapOn } from '../support/map';

const gpsAt = (eastM: number) => ({
  latitude: at(eastM, 0).lat,
  longitude: at(eastM, 0).lng,
  accuracy: 5,
});

test('a patrol driven with the network cut, and a restart in the middle, surveys its street and answers for its defects', async () => {
  const { server, org, signedInPhone } = await startProduct();
  const [roadId] = await networkOf(server, org).saveRoads(
    { geometry: line([0, 0], [150, 0], [300, 0]) },
    { name: 'Crossed', geometry: line([150, -100], [150, 0], [150, 100]) },
  );
  await relinkToRoads(server.services, org.id);
  const [pothole, crack] = await org.seedDefects(
    { roadId, ...at(75, 0) },
    { roadId, type: 'crack', ...at(250, 0) },
  );
  const page = await signedInPhone(org.inspector, {
    serviceWorkers: 'allow',
    permissions: ['geolocation'],
    geolocation: gpsAt(0),
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const shown = (testId: string) => expectPage(page.getByTestId(testId));
  // Steps of 25 m are within the GPS error, so they are no jump however fast the test takes them.
  async function drive(fromM: number, toM: number) {
    for (let eastM = fromM + 25; eastM <= toM; eastM += 25) {
      await page.context().setGeolocation(gpsAt(eastM));
      await shown('patrol-distance').toContainText(new RegExp(`(^|\\D)${eastM}\\s`));
    }
  }

  await page.goto('/today');
  await shown('today-due-streets').toContainText('Egnatia');
  await page.getByTestId('today-due-streets-action').click();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => /^patrol.*\/0$/.test(key)),
  );
  await drive(0, 50);
  await shown('patrol-next').toContainText('Pothole');
  await page.waitForFunction(() => Object.values(localStorage).join().includes('crack'));

  await page.context().setOffline(true);
  await page.getByTestId('patrol-there').click();
  await drive(50, 150);
  await page.goto('/map');
  await page.getByTestId('banner-patrol-open').click();
  await drive(150, 250);
  await shown('patrol-next').toContainText('Crack');
  await page.getByTestId('patrol-gone').click();
  await page.getByTestId('confirm-yes').click();
  await drive(250, 300);
  await page.getByTestId('patrol-end').click();
  await shown('patrol-checked').toContainText('2');
  await shown('patrol-unsent').toBeVisible();

  await page.context().setOffline(false);
  await shown('patrol-sent').toBeVisible();
  const road = () => org.inspector.call('getRoad', { id: roadId! });
  await expect.poll(async () => (await road()).lastSurveyedAt, { timeout: 45_000 }).not.toBeNull();
  expect(await org.inspector.call('getDefect', { id: pothole! })).toMatchObject({
    sightingCount: 2,
  });
  expect(await org.inspector.call('getDefect', { id: crack! })).toMatchObject({
    withdrawn: { reason: 'gone' },
  });

  await page.goto(`/streets/${(await road()).streetId}`);
  await shown('street-passes').toContainText('Test inspector · patrol');
  await page.goto('/map?view=coverage');
  await expect
    .poll(() => mapOn(page).rendered('road-lines', 'surveyAge'), { timeout: 45_000 })
    .toEqual(['never', 'week']);
});
