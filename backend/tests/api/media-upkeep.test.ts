import { randomUUID } from 'node:crypto';
import { readdir, utimes } from 'node:fs/promises';
import { DAY_MS } from '@road-inspect/domain';
import { expect, test } from 'vitest';
import { tidyMedia } from '../../src/application/media/media-upkeep';
import { testJpeg } from '../support/photos';
import { startTestServer, TOWN_CENTRE } from '../support/test-server';

async function setUp() {
  const server = await startTestServer();
  const org = await server.organization();
  const { media } = server.services;
  const files = () => readdir(media.pathOf(org.id));
  return {
    server,
    org,
    files,
    report: (key: string) =>
      org.inspector.call('createDefect', {
        id: randomUUID(),
        type: 'crack',
        severity: 2,
        ...TOWN_CENTRE,
        photoKeys: [key],
      }),
    async ageFiles(days: number) {
      const then = new Date(Date.now() - days * DAY_MS);
      for (const name of await files()) await utimes(media.pathOf(`${org.id}/${name}`), then, then);
    },
  };
}

test('a photo that no record uses goes after 90 days, and one in use never', async () => {
  const { server, org, files, report, ageFiles } = await setUp();
  const used = await org.inspector.upload(await testJpeg(1));
  const { id: defectId } = await report(used);
  const later = await org.inspector.upload(await testJpeg(3));
  await org.inspector.call('addDefectUpdate', {
    id: randomUUID(),
    defectId,
    kind: 'confirm',
    photoKeys: [later],
  });
  const unused = await org.inspector.upload(await testJpeg(2));

  await ageFiles(89);
  await tidyMedia(server.services);
  expect(await files()).toHaveLength(6);

  await ageFiles(91);
  await tidyMedia(server.services);
  expect((await files()).map((name) => `${org.id}/${name}`).sort()).toEqual(
    [used, later].sort().flatMap((key) => [key, key.replace('.jpg', '.thumb.jpg')]),
  );
  await expect(report(unused)).rejects.toMatchObject({ code: 'unknown_media' });
});

test('uploading an old photo again starts its wait anew', async () => {
  const { server, org, files, ageFiles } = await setUp();
  await org.inspector.upload(await testJpeg());
  await ageFiles(91);

  await org.inspector.upload(await testJpeg());
  await tidyMedia(server.services);

  expect(await files()).toHaveLength(2);
});

test('a missing photo is named, however many records come before its own', async () => {
  const { server, org, report } = await setUp();
  await org.seedDefects(...Array.from({ length: 2500 }, () => ({})));
  const key = await org.inspector.upload(await testJpeg());
  await report(key);
  await server.services.media.remove(key);

  await expect(tidyMedia(server.services)).rejects.toThrow(
    new RegExp(`^1 file .* missing .*${key}`),
  );
});
