import type { Page } from '@playwright/test';
import { expect, test } from 'vitest';
import { at, networkOf, point } from '../../backend/tests/support/network';
import { testJpeg } from '../../backend/tests/support/photos';
import { TOWN_CENTRE } from '../../backend/tests/support/test-server';
import { expectPage, startProduct } from '../support/browser';

const WITH_GPS = {
  permissions: ['geolocation'],
  geolocation: { latitude: TOWN_CENTRE.lat, longitude: TOWN_CENTRE.lng, accuracy: 7 },
};
const GAPS_MS = [300, 80, 180];

/** The gap is timed in the page, so that a busy machine cannot stretch it past the app's own timers. */
async function tapTwice(target: Element, gapMs: number) {
  const { x, y, width, height } = target.getBoundingClientRect();
  const tapAt = (clientX: number, clientY: number) =>
    document
      .elementFromPoint(clientX, clientY)!
      .dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
  tapAt(x + width / 2, y + height / 2);
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  tapAt(x + width / 2 + 6, y + height / 2 - 6);
}

/** A thumb that slips on every tap. Each step names what should then show, and how many writes it makes. */
function slippingThumb(page: Page) {
  const writes: string[] = [];
  let count = 0;
  page.on('request', (request) => {
    if (request.method() !== 'GET' && !/\/(media|auth)\b/.test(request.url()))
      writes.push(`${request.method()} ${request.url()}`);
  });
  const shown = (testId: string | RegExp) =>
    page.getByTestId(testId).filter({ visible: true }).last();

  return async (control: string | RegExp, thenShows: string | RegExp, writeCount = 0) => {
    await shown(control).click({ trial: true });
    writes.length = 0;
    await shown(control).evaluate(tapTwice, GAPS_MS[count++ % GAPS_MS.length]!);
    await expectPage(page.getByTestId('tap-shield')).toHaveCount(0);
    await expectPage(shown(thenShows), `after ${control}`).toBeVisible();
    await expectPage.poll(() => writes, `writes of ${control}`).toHaveLength(writeCount);
  };
}

async function addPhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('photo-camera').click();
  await (
    await chooser
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await testJpeg() });
  await expectPage(page.getByTestId('photo-tile')).toHaveCount(1);
}

test('in the field, a double tap on each main action has one effect', async () => {
  const { server, org, signedInPhone } = await startProduct();
  const [assetId] = await networkOf(server, org).saveAssets({ geometry: point(5, 0) });
  const [first, second] = await org.seedDefects(
    ...[1, 2, 3, 4, 5].map((step) => ({ ...at(step * 90, 0), severity: step })),
  );
  const page = await signedInPhone(org.inspector, { ...WITH_GPS, path: '/review' });
  const slip = slippingThumb(page);

  await slip('defect-validate', 'review-undo', 1);
  await slip('review-undo', 'defect-validate', 1);
  await slip('review-skip', 'defect-validate');
  await slip('defect-reject', 'reject-sheet');
  await slip('reject-shadow_or_stain', 'review-undo', 1);
  await expectPage(page.getByTestId('review-progress')).toHaveText('3 of 5');

  await page.goto(`/defects/${first}`);
  await slip('defect-correct', 'correction-sheet');
  await slip('correction-confirm', 'defect-undo', 1);
  await page.goto(`/defects/${second}`);
  await slip('defect-reject', 'reject-sheet');
  await page.getByTestId('reject-reason').fill('A wet patch');
  await slip('reject-confirm', 'defect-undo', 1);

  await page.goto(`/assets/${assetId}`);
  await slip('asset-inspect', 'new-inspection');
  await slip('new-inspection-result-fail', 'new-inspection');
  await addPhoto(page);
  await slip('new-inspection-save', 'inspection-saved', 1);
  await slip('inspection-report-defect', 'new-defect');
  await slip('new-defect-severity-3', 'new-defect');
  await slip('new-defect-save', 'defect-status', 1);
  for (const choice of ['confirm', 'gone']) {
    await slip('defect-update', 'update-sheet');
    await slip(`update-${choice}`, 'update-defect');
    await slip('update-save', 'defect-status', 1);
  }

  await org.seedDefects(
    at(8, 0),
    { ...at(16, 0), type: 'crack' },
    { ...at(24, 0), type: 'rutting' },
  );
  await page.goto('/patrol');
  await slip('patrol-start', 'patrol-next');
  await slip('patrol-there', 'patrol-next', 1);
  await slip('patrol-gone', 'confirm-sheet');
  await slip('confirm-yes', 'patrol-next', 1);
  await slip('patrol-end', 'patrol-summary');
});

test('in the office and with the crew, a double tap on each main action has one effect', async () => {
  const { server, org, signedInPhone } = await startProduct();
  const network = networkOf(server, org);
  const [roadId] = await network.saveRoads({});
  const [assetId] = await network.saveAssets({});
  const [defectId] = await org.seedDefects(
    ...[0, 20, 40, 60].map((eastM) => ({ ...at(eastM, 0), roadId, status: 'validated' as const })),
  );
  const page = await signedInPhone(org.engineer, { path: `/defects/${defectId}` });
  const slip = slippingThumb(page);

  await slip('defect-create-order', 'order-new');
  await slip('order-save', 'order-issued', 1);
  await slip('order-assign', 'assign-sheet');
  await slip(`assignee-${org.engineer.id}`, 'order-assignee', 1);
  for (const status of ['In progress', 'Done']) {
    await slip('order-next-step', 'milestone-form');
    await slip('milestone-save', 'order-detail', 1);
    await expectPage(page.getByTestId('order-detail')).toContainText(status);
  }
  for (const move of ['reopen', 'cancel']) {
    await slip(`order-${move}`, 'order-reason');
    await page.getByTestId('order-reason').fill('Changed our minds');
    await slip('order-reason-save', 'order-detail', 1);
  }

  await page.goto('/planning');
  await slip(/^planning-street-/, /^planning-defect-/);
  await slip(/^planning-defect-/, 'planning-next');
  await slip('planning-next', 'planning-issue');
  await slip('planning-issue', 'planning-done', 1);
  await slip('planning-done', 'planning');

  await slip(/^planning-job-/, 'job-new');
  await slip('job-issue', 'job-issued', 1);
  await slip('job-in_progress', 'job-step');
  await slip('job-step-save', 'job-done', 1);

  await page.goto(`/assets/${assetId}`);
  await slip('asset-edit', 'correct-asset');
  await page.getByTestId('asset-name').fill('Stop sign');
  await slip('asset-save', 'asset', 1);
  await slip('asset-retire', 'asset-retire-note');
  await page.getByTestId('asset-retire-note').fill('Taken down');
  await slip('asset-retire-save', 'asset-retired', 1);
  await slip('asset-restore', 'asset-retire', 1);

  await page.goto('/reports');
  await slip('report-generate', 'report', 1);
  expect((await org.engineer.call('listReports')).items).toHaveLength(1);
});
