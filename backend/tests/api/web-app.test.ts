import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/test-server';

test('screens get the page, hashed files come gzipped and last, and nothing outside the build is served', async () => {
  const folder = await scratchFolder();
  const webFolder = join(folder, 'web');
  const script = `/app-${'a'.repeat(32)}.js`;
  await mkdir(webFolder);
  await writeFile(join(folder, 'private.txt'), 'private');
  await writeFile(join(webFolder, 'index.html'), 'page');
  await writeFile(join(webFolder, script), 'plain');
  await writeFile(join(webFolder, `${script}.gz`), gzipSync('packed'));
  const { url } = await startTestServer({ webFolder });
  const get = async (path: string, headers = {}) => {
    const reply = await fetch(url + path, { headers });
    return { status: reply.status, text: await reply.text(), ...Object.fromEntries(reply.headers) };
  };

  for (const path of ['/', '/defects/1?from=a.b'])
    expect(await get(path)).toMatchObject({
      status: 200,
      text: 'page',
      'cache-control': 'no-cache',
    });
  expect(await get(script)).toMatchObject({
    text: 'packed',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(await get(script, { 'accept-encoding': 'identity' })).toMatchObject({ text: 'plain' });
  for (const path of ['/gone.js', '/api/gone', '/..%2fprivate.txt', '/%00.js'])
    expect(await get(path)).toMatchObject({ status: 404 });
});
