import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readOwnPhotos } from '../../src/demo/photos/own-photos';
import { testJpeg } from '../support/photos';
import { scratchFolder } from '../support/scratch';

test('own photos are found in subfolders, and take their type and box from annotations.json', async () => {
  const folder = await scratchFolder();
  await mkdir(join(folder, 'north'));
  const annotations = [];
  for (const [seed, w] of [32, 160].entries()) {
    await writeFile(join(folder, `north/${seed}.JPG`), await testJpeg(seed));
    const boxes = [w, 8].map((width) => ({ label: 'rutting', x: 80, y: 60, w: width, h: 120 }));
    annotations.push({ file: `north/${seed}.JPG`, width: 320, height: 240, boxes });
  }
  await writeFile(join(folder, 'annotations.json'), JSON.stringify(annotations));

  const boxes = Object.fromEntries(
    (await readOwnPhotos(folder)).map(({ subject, photos }) => [subject, photos[0]!.box]),
  );
  expect(Object.keys(boxes)).toEqual([
    'rutting 1',
    'rutting 2',
    'rutting 3',
    'rutting 4',
    'rutting 5',
  ]);
  expect(boxes['rutting 1']).toEqual({ x: 0.25, y: 0.25, width: 0.1, height: 0.5 });
  expect(boxes['rutting 5']!.width).toBe(0.5);

  await writeFile(join(folder, 'annotations.json'), '{}');
  await expect(readOwnPhotos(folder)).rejects.toThrow(/annotations.json is not a list/);
});
