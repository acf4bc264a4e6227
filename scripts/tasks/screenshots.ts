// Makes the manual's pictures from the generated demo. With a folder as its argument, it also saves every screen there.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { ROLES } from '@road-inspect/domain';
import sharp from 'sharp';
import { buildBackend } from '../lib/build-backend';
import { buildWeb } from '../lib/build-web';
import { startServer } from '../lib/built-command';
import { CHROMIUM_OPTIONS } from '../lib/chromium';
import { ROOT } from '../lib/run';
import { openDemo, signInToDemo, tourOf, visit } from '../lib/screen-tour';

const PICTURES: Record<string, string[]> = {
  overview: ['map', 'review', 'street', 'vehicle'],
  inspector: ['today-inspector', 'findings', 'defect', 'run'],
  engineer: ['today-engineer', 'planning', 'job', 'scan'],
  operations: ['fleet', 'today-operations', 'devices', 'dashboard'],
};
const PICTURE_FOLDER = join(ROOT, 'docs/images');
const GAP = 24;
/** Tiles, photos and the camera's movement have no one signal that says they are done. */
const SETTLE_MS = 2500;

async function saveSideBySide(name: string, shots: Buffer[]): Promise<void> {
  await sharp(shots, { join: { across: shots.length, shim: GAP, background: '#1A2436' } })
    .webp({ quality: 86 })
    .toFile(join(PICTURE_FOLDER, `${name}.webp`));
}

const everyScreenFolder = process.argv[2];
await buildBackend();
await buildWeb();
const dataFolder = mkdtempSync(join(tmpdir(), 'road-inspect-screenshots-'));
const demo = await startServer({ dataFolder, databaseUrl: undefined }, 'demo');
const browser = await chromium.launch(CHROMIUM_OPTIONS);
try {
  const { stops, place } = await tourOf(demo.url);
  const wanted = stops.filter(
    ({ name }) => everyScreenFolder ?? Object.values(PICTURES).flat().includes(name),
  );
  const shots = new Map<string, Buffer>();
  for (const role of ROLES) {
    const page = await openDemo(browser, demo.url, {
      place,
      appearance: 'dark',
      deviceScaleFactor: 1.5,
    });
    await signInToDemo(page, role);
    for (const stop of wanted.filter((candidate) => candidate.role === role)) {
      await visit(page, stop);
      await page.waitForTimeout(SETTLE_MS);
      shots.set(
        stop.name,
        await page.screenshot({
          path: everyScreenFolder && join(everyScreenFolder, `${stop.name}.png`),
        }),
      );
    }
    await page.context().close();
  }
  mkdirSync(PICTURE_FOLDER, { recursive: true });
  for (const [name, screens] of Object.entries(PICTURES))
    await saveSideBySide(
      name,
      screens.flatMap((screen) => shots.get(screen) ?? []),
    );
} finally {
  await browser.close();
  await demo.stop();
  rmSync(dataFolder, { recursive: true, force: true });
}
