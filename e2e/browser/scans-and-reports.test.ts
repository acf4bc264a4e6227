import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { attachScan } from '../../backend/tests/support/meshes';
import { pagesOfPdf } from '../../backend/tests/support/reports';
import { expectPage, startProduct } from '../support/browser';

const FIGURES = { depthMm: 61, areaCm2: 1240, volumeL: 4.26 };

/** How much of the viewer shows the yellow of the hole's floor. */
async function deepPixels(page: Page) {
  const pixels = await sharp(await page.getByTestId('scan-mesh').screenshot())
    .removeAlpha()
    .raw()
    .toBuffer();
  return pixels.filter((red, at) => at % 3 === 0 && red > 160 && pixels[at + 2]! < 120).length;
}

function loadedScripts(page: Page) {
  return page.evaluate<string>(
    `performance.getEntriesByType('resource').map(({ name }) => name).join()`,
  );
}

test('an engineer opens a scan from its defect, turns it and zooms; D7: a bad mesh or no GL keeps the figures', async () => {
  const { server, org, signedInPhone } = await startProduct();
  const [defectId] = await org.seedDefects({});
  await attachScan(server, org, defectId!, FIGURES);
  const page = await signedInPhone(org.engineer, { path: `/defects/${defectId}` });
  await expectPage(page.getByTestId('scan-card')).toContainText('61 mm');
  expect(await loadedScripts(page)).not.toMatch(/MeshViewer|PdfPages|pdfjs/);

  await page.getByTestId('scan-open').click();
  await expect.poll(() => deepPixels(page)).toBeGreaterThan(500);
  const atFirst = await deepPixels(page);
  await page.getByTestId('scan-zoom-in').click();
  await expect.poll(() => deepPixels(page)).toBeGreaterThan(atFirst * 1.3);
  const { x, y } = (await page.getByTestId('scan-mesh').boundingBox())!;
  await page.mouse.move(x + 150, y + 200);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 115, { steps: 10 });
  await page.mouse.up();
  await expect.poll(() => deepPixels(page)).toBeLessThan(atFirst / 2);

  async function expectOnlyFigures() {
    await page.reload();
    await expectPage(page.getByTestId('scan-unavailable')).toBeVisible();
    await expectPage(page.getByTestId('scan')).toContainText(/61 mm.*1,240 cm².*4\.3 L/);
  }
  await page.route('**/*.glb?*', (route) => route.fulfill({ body: 'not a mesh' }));
  await expectOnlyFigures();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect.poll(() => deepPixels(page)).toBeGreaterThan(500);

  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await expectOnlyFigures();
});

test('operations go from the dashboard to a report in Ukrainian, read it and save it', async () => {
  const { org, signedInPhone } = await startProduct();
  await org.seedDefects({ severity: 5 }, { severity: 5 }, { severity: 2, status: 'resolved' });
  const page = await signedInPhone(org.operations, { locale: 'uk-UA', path: '/dashboard' });
  await expectPage(page.getByTestId('dashboard-severity-5')).toContainText('Критична2');
  await org.seedDefects({ severity: 5 });
  await expectPage(page.getByTestId('dashboard-severity-5')).toContainText('Критична3');

  await page.getByTestId('dashboard-reports').click();
  await page.getByTestId('report-from').fill('1860-01-01');
  await expectPage(page.getByTestId('report-generate')).toBeDisabled();
  await page.getByTestId('report-from').fill('1960-01-01');
  await expectPage(page.getByTestId('report-generate')).toBeEnabled();
  await page.getByTestId('report-from').fill('2990-01-01');
  await expectPage(page.getByText('Період закінчується раніше, ніж починається')).toBeVisible();
  await expectPage(page.getByTestId('report-generate')).toBeDisabled();
  await page.getByTestId('report-period-week').click();
  await page.getByTestId('report-generate').click();
  await expectPage(page.getByTestId('report-page')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByTestId('report-share').click();
  const [text] = await pagesOfPdf(await readFile(await (await download).path()));
  expect(text).toContain('Усього 4 Очікує 3 Підтверджено 0 Відхилено 0 Усунуто 1');
});
