import { readFile } from 'node:fs/promises';
import { DAY_MS, intervalsSchema, offsetByMetres, toTimestamp } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { testJpeg } from '../../backend/tests/support/photos';
import { pagesOfPdf } from '../../backend/tests/support/reports';
import { TOWN_CENTRE } from '../../backend/tests/support/test-server';
import { addMilestone, orderFor } from '../../backend/tests/support/work-orders';
import { expectPage, startProduct } from '../support/browser';
import { choosePhotos } from '../support/photos';

const east = (metres: number) => offsetByMetres(TOWN_CENTRE, metres, 0);

test(
  'two survey passes a month apart: defects worsen, are merged, corrected, gone, restored and printed',
  { timeout: 400_000 },
  async () => {
    const { server, signedInPhone } = await startProduct();
    const org = await server.organization('city.test', {
      intervals: intervalsSchema.parse({ responseDays: { 5: 7 } }),
    });
    let frames = 0;
    async function pass(daysAgo: number, ...seen: [eastM: number, severity: number][]) {
      const items = await Promise.all(
        seen.map(async ([eastM, severity]) => ({
          type: 'pothole',
          severity,
          confidence: 0.9,
          ...east(eastM),
          seenAt: toTimestamp(Date.now() - daysAgo * DAY_MS),
          photo: (await testJpeg(frames++)).toString('base64'),
        })),
      );
      return (await org.ingest.call('ingestDetections', { items })).results.map(({ id }) => id!);
    }
    const stored = (id: string | undefined) => org.engineer.call('getDefect', { id: id! });

    const [worse, kept, rising, faded, doubled, wrong, patched] = await pass(
      31,
      [0, 2],
      [200, 3],
      [400, 1],
      [600, 2],
      [630, 2],
      [800, 1],
      [1000, 3],
    );
    for (const id of [worse, kept, faded, doubled, wrong, patched])
      await org.inspector.call('validateDefect', { id: id! });
    const order = await org.engineer.call('createWorkOrder', orderFor(worse!, { priority: 'low' }));
    const repair = await org.engineer.call('createWorkOrder', orderFor(patched!));
    const [, twin] = await pass(1, [2, 5], [213, 3], [401, 4]);
    // The crew's Done reaches the server after a camera has seen the hole again.
    await pass(0, [1000, 2]);
    await addMilestone(org.inspector, repair, { status: 'done', capturedAt: repair.createdAt });

    const { lat: latitude, lng: longitude } = east(600);
    const page = await signedInPhone(org.engineer, {
      path: '/today',
      permissions: ['geolocation'],
      geolocation: { latitude, longitude, accuracy: 5 },
    });
    const shown = (testId: string) => page.getByTestId(testId).filter({ visible: true });
    const tap = async (...testIds: string[]) => {
      for (const testId of testIds) await shown(testId).click();
    };
    const find = async (text: string, id: string | undefined) => {
      await shown('findings-search').fill(text);
      await expectPage(shown('findings').getByTestId(/^defect-row-/)).toHaveCount(1);
      await tap(`defect-row-${id}`);
    };

    await expectPage(shown('today-failed-repairs')).toContainText('1 repair may have failed');
    await expectPage(shown('today-worsened')).toContainText('Worse: 2 → 5');
    await tap(`defect-link-${worse}`, 'defect-open-order');
    for (const side of ['before', 'after']) await expectPage(shown(`worse-${side}`)).toBeEnabled();
    await tap('worse-accept');
    await page.getByRole('button', { name: 'Raise', exact: true }).click();
    await expect
      .poll(async () => (await org.engineer.call('getWorkOrder', { id: order.id })).priority)
      .toBe('urgent');
    await tap('page-back');
    await expectPage(shown('defect-deadline')).toContainText('Past response time');
    const download = page.waitForEvent('download');
    await tap('defect-record');
    expect((await pagesOfPdf(await readFile(await (await download).path()))).join(' ')).toMatch(
      /D-1 .*Severity 2 → 5/,
    );
    await tap('page-back');
    await expectPage(shown('today-past-response')).toContainText(
      '1 defect should have been repaired',
    );

    await tap('tab-findings', 'findings-review');
    await expectPage(shown(`review-finding-${rising}`)).toContainText('4');
    await tap('review-skip');
    await expectPage(shown('review-twin')).toContainText('13 m');
    await tap('review-same', 'page-back');
    await expect.poll(async () => (await stored(kept)).photos.length).toBe(2);
    await expectPage(shown(`defect-row-${twin}`)).toContainText('Withdrawn');

    await page.context().setOffline(true);
    await find('D-6', wrong);
    await tap('defect-update', 'update-correct', 'update-save');
    await expectPage(shown('save-obstacle')).toContainText('Change the type');
    await tap('update-type-crack', 'update-severity-4', 'update-save');
    await expectPage(shown('defect-history')).toContainText('Pothole → Crack');
    await tap('defect-update', 'update-confirm');
    await choosePhotos(page, [await testJpeg(frames++)]);
    await tap('update-save', 'defect-update', 'update-mistake', 'update-save');
    await expectPage(shown('defect-withdrawn')).toContainText('Filed by mistake');
    await tap('defect-restore', 'page-back');
    await find('5', doubled);
    await tap('defect-update', 'update-duplicate', `update-keep-${faded}`, 'update-save');
    await expectPage(shown('defect-status')).toContainText('Withdrawn');
    expect((await stored(wrong)).type).toBe('pothole');
    await page.context().setOffline(false);
    await expectPage(shown('defect-open-kept')).toContainText('D-4');
    await expect
      .poll(async () => (await stored(wrong)).history.map(({ action }) => action).slice(2))
      .toEqual(['corrected', 'confirmed', 'withdrawn', 'restored']);
    expect(await stored(wrong)).toMatchObject({
      type: 'crack',
      severity: 4,
      withdrawn: null,
      sightingCount: 2,
    });

    await page.goto('/defects/new');
    await choosePhotos(page, [await testJpeg(frames++)]);
    await tap('new-defect-type-pothole', 'duplicate-this-one');
    await page.waitForURL(`**/defects/${faded}`);
    await expect.poll(async () => (await stored(faded)).photos.length).toBe(3);
    await tap('defect-update', 'update-gone', 'update-save');
    await expect.poll(async () => (await stored(faded)).withdrawn?.reason).toBe('gone');
    expect((await org.engineer.call('getDashboard')).openDefects.total).toBe(5);
  },
);
