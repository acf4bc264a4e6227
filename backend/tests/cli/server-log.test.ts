import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { clientOf } from '../support/client';
import { commandLine } from '../support/command-line';
import { testJpeg } from '../support/photos';
import { PASSWORD, startTestServer, TOWN_CENTRE } from '../support/test-server';

test('the log names each request, but no password, token, API key, signature or search text', async () => {
  const setup = await startTestServer();
  const { inspector, ingest } = await setup.organization();
  await setup.stop();
  const { url, log } = await commandLine(setup).serve('--log-level', 'debug');
  const key = ingest.token!;

  const visitor = clientOf(url);
  const { refreshToken } = await visitor.call('login', {
    email: inspector.email,
    password: PASSWORD,
  });
  const { accessToken } = await visitor.call('refresh', { refreshToken });
  const phone = clientOf(url, accessToken);
  await phone.listen();
  await phone.call('listWorkOrders', { q: 'confidential' });
  const { photos } = await phone.call('createDefect', {
    id: randomUUID(),
    type: 'crack',
    severity: 2,
    ...TOWN_CENTRE,
    photoKeys: [await clientOf(url, key).upload(await testJpeg())],
  });
  const photoUrl = new URL(photos[0]!.url, url);
  await (await fetch(photoUrl)).arrayBuffer();
  // A tracker carries its key in the path, and its owner may mistype the rest.
  for (const path of [`osmand/${key}?id=van`, `osmand/${key}/`, `osmnad/${key}`, `osmand/${key}%`])
    await (await fetch(`${url}/api/ingest/${path}`)).arrayBuffer();
  await visitor.call('health');

  await expect.poll(() => log.join()).toContain('/api/health');
  expect(log.join()).toContain('/api/ingest/osmand/:key');
  const signature = photoUrl.searchParams.get('signature');
  for (const secret of [PASSWORD, accessToken, refreshToken, key, signature, 'confidential'])
    expect(log.join()).not.toContain(secret);
});
