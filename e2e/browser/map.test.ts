import { expect, it } from 'vitest';
import { at, line, networkOf, point } from '../../backend/tests/support/network';
import { expectPage, signIn, startProduct } from '../support/browser';
import { mapOn } from '../support/map';

it("check 1: signing in shows the organization's roads and defects, live, and contacts no other host", async () => {
  const { server, org, newPhone } = await startProduct();
  const network = networkOf(server, org);
  const [roadId] = await network.saveRoads(
    { name: 'Οδός Εγνατία', roadClass: 'primary', geometry: line([-300, 0], [300, 0]) },
    { name: 'Ολύμπου', geometry: line([-300, 200], [300, 200]) },
  );
  await network.saveAssets({ type: 'bus_stop', geometry: point(20, 170) });
  await org.seedDefects(
    { ...at(-220, 0), roadId, severity: 5 },
    { ...at(220, 0), roadId, severity: 2, status: 'validated', type: 'crack' },
    { ...at(0, 200), severity: 1 },
    { ...at(22, 200), severity: 4 },
    { ...at(100, 100), severity: 3, status: 'rejected' },
  );
  await (await server.organization('other.test')).seedDefects({ ...at(-150, 200), severity: 3 });

  const page = await newPhone({ reducedMotion: 'reduce' });
  const hosts = new Set<string>();
  const note = (url: string) => /^(http|ws)/.test(url) && hosts.add(new URL(url).host);
  page.context().on('request', (request) => note(request.url()));
  page.on('websocket', (socket) => note(socket.url()));
  await page.reload();
  await signIn(page, org.inspector.email);

  const map = mapOn(page);
  await expect
    .poll(() => map.rendered('defect-pins', 'icon'))
    .toEqual(['pending-5', 'validated-2']);
  expect(await map.rendered('clusters', 'label')).toEqual(['2']);
  await expect.poll(() => map.rendered('road-names', 'name')).toContain('Ολύμπου');

  await org.seedDefects({ ...at(-220, 200), severity: 3 });
  await expect.poll(() => map.rendered('defect-pins', 'icon')).toContain('pending-3');

  await map.tap(at(-220, 0), { liftPoints: 20 });
  await expectPage(page.getByTestId('map-panel')).toContainText(/Pothole.*Οδός Εγνατία.*Pending/s);
  await page.getByTestId('map-panel-close').click();

  await map.tap(at(11, 200));
  await expect.poll(() => map.rendered('defect-pins', 'icon')).toEqual(['pending-1', 'pending-4']);
  await expect.poll(() => map.rendered('asset-icons', 'icon')).toEqual(['asset-bus_stop']);

  const zoom = await map.zoom();
  await expect
    .poll(() =>
      page.evaluate('Object.entries(localStorage).find(([key]) => key.startsWith("map/"))?.[1]'),
    )
    .toContain(String(zoom));
  await page.reload();
  await expect.poll(() => map.rendered('defect-pins', 'icon')).toEqual(['pending-1', 'pending-4']);
  expect(await map.zoom()).toBe(zoom);

  await map.tap(at(0, 230), { delay: 1500 });
  await page.waitForURL(/\/defects\/new\?lat=40\.632/);
  expect([...hosts]).toEqual([new URL(server.url).host]);
});
