import AxeBuilder from '@axe-core/playwright';
import { chromium, type Page } from '@playwright/test';
import { ROLES } from '@road-inspect/domain';
import { expect, onTestFinished, test } from 'vitest';
import { runDemoCommand } from '../../backend/tests/support/demo';
import { scratchFolder } from '../../backend/tests/support/scratch';
import { CHROMIUM_OPTIONS } from '../../scripts/lib/chromium';
import { openDemo, signInToDemo, tourOf, visit } from '../../scripts/lib/screen-tour';
import { textFaultsOn } from '../support/text-faults';

async function seriousFaultsOn(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]!.html.slice(0, 300)}`);
}

test(
  'at 360×640, in Greek and in Ukrainian, no screen clips or overlaps text, throws, or fails axe seriously',
  { timeout: 900_000 },
  async () => {
    const { url } = await runDemoCommand(['--data', await scratchFolder(), '--defects', '600']);
    const { stops, place } = await tourOf(url);
    const browser = await chromium.launch(CHROMIUM_OPTIONS);
    onTestFinished(() => browser.close());
    const faults: string[] = [];

    async function travel(locale: string, appearance: string) {
      const check = async (page: Page, name: string) => {
        for (const fault of [...(await textFaultsOn(page)), ...(await seriousFaultsOn(page))])
          faults.push(`${name} (${locale}): ${fault}`);
      };
      for (const role of ROLES) {
        const page = await openDemo(browser, url, {
          place,
          locale,
          appearance,
          viewport: { width: 360, height: 640 },
        });
        page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));
        if (role === 'inspector') await check(page, 'sign-in');
        await signInToDemo(page, role);
        for (const stop of stops.filter((candidate) => candidate.role === role)) {
          await visit(page, stop);
          await check(page, stop.name);
        }
        await page.context().close();
      }
    }

    await Promise.all([travel('el-GR', 'dark'), travel('uk-UA', 'daylight')]);
    expect(faults).toEqual([]);
  },
);
