import { randomUUID } from 'node:crypto';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { addDays, heartbeatBadgeOf, ROLES, type LatLng, type Role } from '@road-inspect/domain';
import { PHONE_SCREEN } from './chromium';
import { signIn } from './demo-client';

export interface Stop {
  name: string;
  role: Role;
  path: string;
  /** Test ids to tap in turn. One that ends in a hyphen matches as a prefix. */
  taps?: string[];
  /** The test id that shows the screen to be ready. */
  shows: string;
}

function first<Item>(
  { items }: { items: Item[] },
  isWanted: (item: Item) => unknown = () => true,
): Item {
  const item = items.find(isWanted);
  if (!item) throw new Error('The demo lacks a record that the tour shows');
  return item;
}

/** Every screen and sheet of the app, on the records of a running demo, and a place to stand. */
export async function tourOf(url: string): Promise<{ stops: Stop[]; place: LatLng }> {
  const [engineer, operations] = [await signIn(url, 'engineer'), await signIn(url, 'operations')];
  const call = engineer.call.bind(engineer);

  const finding = first(
    await call('listDefects', { status: ['pending'], type: ['pothole'], severity: [4] }),
    ({ roadName }) => roadName,
  );
  const validated = await call('listDefects', {
    status: ['validated'],
    type: ['pothole'],
    limit: 200,
  });
  const unordered = first(validated, ({ openWorkOrderId }) => !openWorkOrderId);
  const { scanId } = first(validated, (defect) => defect.scanId);
  const order = first(await call('listWorkOrders', { scope: 'team', status: ['in_progress'] }));
  const done = first(await call('listWorkOrders', { scope: 'team', status: ['done'] }));
  const { jobId } = first(
    await call('listWorkOrders', { scope: 'team', status: ['in_progress'], limit: 200 }),
    (found) => found.jobId,
  );
  const { assetId } = first(await call('listInspections'), (inspection) => inspection.assetId);
  const vehicle = first(
    await call('listVehicles'),
    ({ lastPing, deviceId }) => deviceId && (lastPing?.speedKmh ?? 0) > 3,
  );
  const device = first(
    await operations.call('listDevices'),
    (found) => found.streamUrl && heartbeatBadgeOf(found, Date.now()) === 'green',
  );
  const periodTo = finding.lastSeenAt.slice(0, 10);
  const report = await call('createReport', {
    id: randomUUID(),
    template: 'defects_summary',
    periodFrom: addDays(periodTo, -7),
    periodTo,
  });
  const { lat, lng } = finding;

  const screens: Record<Role, [name: string, path: string, shows: string, ...taps: string[]][]> = {
    inspector: [
      ['map', '/map', 'map-review'],
      ['map-layers', '/map', 'map-layers-sheet', 'map-layers'],
      ['map-filters', '/map', 'map-filters-done', 'map-filters'],
      ['map-search', '/map', 'map-search-sheet', 'map-search'],
      ['map-panel', `/map?lat=${lat}&lng=${lng}&defectId=${finding.id}`, 'map-panel-open'],
      ['findings', '/findings', 'defect-row-'],
      ['findings-filters', '/findings', 'filter-sheet', 'findings-filters'],
      ['defect', `/defects/${finding.id}`, 'defect-history'],
      ['reject', `/defects/${finding.id}`, 'reject-sheet', 'defect-reject'],
      ['update-defect', `/defects/${finding.id}/update?choice=correct`, 'update-save'],
      ['review', '/review', 'review-finding-'],
      ['new-defect', '/defects/new', 'new-defect-save'],
      ['new-inspection', '/inspections/new', 'new-inspection-save'],
      ['inspections', '/inspections', 'inspection-card'],
      ['asset', `/assets/${assetId}`, 'inspection-card'],
      ['new-asset', '/assets/new', 'asset-save'],
      ['today-inspector', '/today', 'today-done'],
      ['patrol', '/patrol', 'patrol-start'],
      ['run', '/run', 'run-stop-1'],
      ['orders-map', '/work-orders?view=map', 'orders-map'],
      ['outbox', '/outbox', 'outbox'],
      ['saved-areas', `/saved-areas?bounds=${lng},${lat},${lng + 0.01},${lat + 0.01}`, 'area-save'],
      ['profile', '/profile', 'profile-change-password'],
      ['change-password', '/change-password', 'password-submit'],
      ['whats-new', '/whats-new', 'whats-new'],
    ],
    engineer: [
      ['today-engineer', '/today', 'today-backlog'],
      ['work-orders', '/work-orders?scope=team', 'order-card-'],
      ['work-order-filters', '/work-orders', 'order-filters-done', 'orders-filters'],
      ['work-order', `/work-orders/${done.id}`, 'timeline-entry'],
      ['new-work-order', `/work-orders/new?defectId=${unordered.id}`, 'assignee-'],
      ['edit-work-order', `/work-orders/${order.id}/edit`, 'assignee-'],
      ['milestone', `/work-orders/${order.id}/milestone`, 'milestone-save'],
      ['planning', '/planning', 'planning-defect-', 'planning-street-'],
      ['streets', '/streets', 'street-row-'],
      ['street', `/streets/${finding.streetId}`, 'street-defects'],
      ['job', `/jobs/${jobId}`, 'job-order-'],
      ['scan', `/scans/${scanId}`, 'scan-mesh'],
      ['dashboard', '/dashboard', 'dashboard-defects'],
      ['reports', '/reports', `report-${report.id}`],
      ['report', `/reports/${report.id}`, 'report-share'],
    ],
    operations: [
      ['today-operations', '/today', 'today-fleet'],
      ['assign', '/today', 'assignee-', 'today-assign-'],
      ['fleet', '/map?layer=fleet', 'fleet-count-'],
      ['vehicles', '/vehicles', 'vehicle-row-'],
      ['vehicle', `/vehicles/${vehicle.id}`, 'trail-scrubber'],
      ['devices', '/devices', 'device-row-'],
      ['live-view', `/devices/${device.id}`, 'live-view'],
      ['more', '/more', 'more-sign-out'],
    ],
  };
  const stops = ROLES.flatMap((role) =>
    screens[role].map(([name, path, shows, ...taps]) => ({ name, role, path, shows, taps })),
  );
  return { stops, place: { lat: lat + 0.0004, lng: lng + 0.0003 } };
}

export interface Traveller extends BrowserContextOptions {
  place: LatLng;
  appearance: string;
}

/** A page on the demo's sign-in screen. */
export async function openDemo(
  browser: Browser,
  url: string,
  { place, appearance, ...options }: Traveller,
): Promise<Page> {
  const context = await browser.newContext({
    ...PHONE_SCREEN,
    baseURL: url,
    serviceWorkers: 'block',
    geolocation: { latitude: place.lat, longitude: place.lng, accuracy: 6 },
    permissions: ['geolocation'],
    storageState: {
      cookies: [],
      origins: [
        {
          origin: url,
          localStorage: [{ name: 'preferences', value: JSON.stringify({ appearance }) }],
        },
      ],
    },
    ...options,
  });
  context.setDefaultTimeout(60_000);
  const page = await context.newPage();
  await page.goto('/');
  await page.getByTestId('sign-in-demo-inspector').waitFor();
  await page.getByTestId('launch').waitFor({ state: 'detached' });
  return page;
}

export async function signInToDemo(page: Page, role: Role): Promise<void> {
  await page.getByTestId(`sign-in-demo-${role}`).click();
  await page.waitForURL('**/map');
}

export async function visit(page: Page, { path, taps = [], shows }: Stop): Promise<void> {
  const find = (testId: string): ReturnType<Page['locator']> =>
    page
      .getByTestId(testId.endsWith('-') ? new RegExp(`^${testId}`) : testId)
      .filter({ visible: true })
      .first();
  await page.goto(path);
  for (const testId of taps) await find(testId).click();
  await find(shows).waitFor();
  await page.getByTestId('launch').waitFor({ state: 'detached' });
}
