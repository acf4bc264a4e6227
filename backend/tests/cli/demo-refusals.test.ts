import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { refusalOfDemo } from '../support/demo';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/test-server';

async function refusal(...args: string[]) {
  return refusalOfDemo(['--data', await scratchFolder(), ...args]);
}

test.each([
  [['--defects', 'many'], /--defects.*whole number/],
  [['--center', '40.6'], /--center.*LAT,LNG/],
  [['--roads', 'missing.geojson'], /missing.geojson.*no such file/],
])('demo %j is refused in one line', async (args, message) => {
  expect(await refusal(...args)).toMatch(message);
});

test('a file that is not what its flag says is named in the refusal', async () => {
  const folder = await scratchFolder();
  await writeFile(join(folder, 'roads.geojson'), '{"type": "Feat');
  await writeFile(join(folder, 'hole.jpg'), 'not a photo');
  expect(await refusal('--roads', join(folder, 'roads.geojson'))).toMatch(
    /^error: .*roads.geojson/,
  );
  expect(await refusal('--photos', folder)).toMatch(/^error: .*hole.jpg/);
});

test('a busy port is refused', async () => {
  const { port } = new URL((await startTestServer()).url);
  expect(await refusal('--port', port)).toBe(
    `error: Port ${port} is in use. Stop what is using it, or give another --port.`,
  );
});
