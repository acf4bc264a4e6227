import { offsetByMetres } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { testJpeg } from '../../backend/tests/support/photos';
import { TOWN_CENTRE, type TestOrganization } from '../../backend/tests/support/test-server';
import { expectPage, startProduct } from '../support/browser';

const BOX = { x: 0.5, y: 0.25, width: 0.25, height: 0.5 };

async function detect(org: TestOrganization, count: number, fromM = 0) {
  const items = await Promise.all(
    Array.from({ length: count }, async (_, index) => ({
      type: 'pothole',
      severity: 3,
      confidence: 0.9,
      ...offsetByMetres(TOWN_CENTRE, fromM + index * 40, 0),
      photo: (await testJpeg(fromM + index, 800, 600)).toString('base64'),
      box: BOX,
    })),
  );
  return (await org.ingest.call('ingestDetections', { items })).results.map(({ id }) => id!);
}

test('check 3: rejecting needs a reason, and a second phone sees it with no refresh', async () => {
  const { org, signedInPhone } = await startProduct();
  const [id] = await detect(org, 1);
  const [own, colleague] = await Promise.all([
    signedInPhone(org.inspector, { path: `/defects/${id}` }),
    signedInPhone(org.engineer, { path: '/findings' }),
  ]);
  const row = colleague.getByTestId(`defect-row-${id}`);
  await expectPage(row).toContainText('Pending');

  await own.getByTestId('photo-open-0').click();
  const box = own.getByTestId('viewer-photo-box');
  const edges = async () => Object.values((await box.boundingBox())!).map(Math.round);
  await expectPage(box).toBeVisible();
  const { width, height } = own.viewportSize()!;
  await expect
    .poll(edges)
    .toEqual([width / 2, height / 2 - width * 0.1875, width / 4, width * 0.375].map(Math.round));
  await own.getByTestId('viewer-zoom').click();
  await expectPage.poll(async () => (await edges())[2]).toBeGreaterThan(width / 2);
  await own.getByTestId('viewer-close').click();

  await own.getByTestId('defect-reject').click();
  await own.getByTestId('reject-confirm').click();
  await expectPage(own.getByText('Choose a reason above, or write one.')).toBeVisible();
  expect((await org.engineer.call('getDefect', { id: id! })).status).toBe('pending');
  await own.getByTestId('reject-reason').fill('Only a <b>shadow</b>');
  await own.getByTestId('reject-confirm').click();
  await expectPage(own.getByTestId('defect-status')).toContainText('Rejected');

  await expectPage(row).toContainText('Rejected');
  await row.click();
  await expectPage(colleague.getByTestId('defect-reject-reason')).toContainText(
    'Rejected by Test inspector: Only a <b>shadow</b>',
  );
});

test('a scrolled list stays still as findings arrive, and Review has the next photos loaded', async () => {
  const { org, signedInPhone } = await startProduct();
  await detect(org, 12);
  const page = await signedInPhone(org.inspector, { path: '/findings' });
  await expectPage(page.getByText('12 findings')).toBeVisible();
  const list = page.getByTestId('findings-list');
  await list.hover();
  await page.mouse.wheel(0, 400);
  await expectPage(page.getByTestId('findings-filters')).not.toBeInViewport();
  const underThumb = () =>
    page.evaluate(
      `document.elementFromPoint(195, 400).closest('[data-testid^=defect-row]')?.dataset.testid`,
    );
  const before = await underThumb();
  const [arrived] = await detect(org, 1, 5000);
  await expectPage(page.getByTestId('findings-waiting')).toContainText('1 new finding');
  expect(before).toMatch(/^defect-row/);
  expect(await underThumb()).toBe(before);
  await page.getByTestId('findings-waiting').click();
  await expectPage(page.getByTestId(`defect-row-${arrived}`)).toBeInViewport();

  await page.getByTestId('findings-review').click();
  for (let position = 1; position <= 3; position++) {
    await expectPage(page.getByTestId('review-progress')).toHaveText(`${position} of 13`);
    await expectPage(page.getByTestId('review-next-photo-image')).toHaveCount(4);
    await page.getByTestId('defect-validate').click();
  }
  await expectPage
    .poll(async () => (await org.engineer.call('listDefects', { status: ['validated'] })).total)
    .toBe(3);
});

test('on a desktop, the wheel works beside the column, and the keyboard on what is in sight', async () => {
  const { org, signedInPhone } = await startProduct();
  await org.seedDefects(...Array.from({ length: 20 }, () => ({})));
  const page = await signedInPhone(org.inspector, { viewport: { width: 1440, height: 900 } });
  await page.getByTestId('tab-findings').click();
  await page.getByText('20 findings').waitFor();

  await page.getByTestId('map-search').focus();
  await expectPage(page.getByTestId('map-search')).not.toBeFocused();
  await page.getByTestId('findings-sort-severity').press('Space');
  await expectPage(page.getByTestId('findings-sort-severity')).toBeChecked();

  await page.mouse.move(100, 400);
  await expectPage
    .poll(async () => {
      await page.mouse.wheel(0, 400);
      return page.getByTestId('findings-list').evaluate(({ scrollTop }) => scrollTop);
    })
    .toBeGreaterThan(0);
});
