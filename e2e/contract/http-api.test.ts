import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tileAt, type DefectTile } from '@road-inspect/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectHttpApi } from '@/src/api/http-api';
import { tileStoreIn } from '@/src/application/map/tile-store';
import { Unreachable } from '@/src/application/unreachable';
import type { FileFolder } from '@/src/services/file-folder';
import { startTestServer, TOWN_CENTRE } from '../../backend/tests/support/test-server';
import { describeContract } from '../support/contract';

function linkWith(token: string) {
  return {
    accessToken: () => token,
    renewToken: vi.fn(),
    onRefusal: vi.fn(),
    onReply: vi.fn(),
    onNoReply: vi.fn(),
    onCall: vi.fn(),
    onServerError: (error: Error) => error,
  };
}

async function apiBehind(status: number, contentType: string, body: string) {
  const impostor = createServer((_request, response) =>
    response.writeHead(status, { 'content-type': contentType }).end(body),
  );
  await new Promise<void>((resolve) => impostor.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void impostor.close().closeAllConnections());
  const link = linkWith('token');
  return {
    api: connectHttpApi(`http://127.0.0.1:${(impostor.address() as AddressInfo).port}`, link),
    link,
  };
}

test.each([
  [200, 'text/html', '<h1>Welcome to the depot Wi-Fi</h1>'],
  [200, 'application/json', '{"key":"accept the terms"}'],
  [401, 'text/html', '<h1>Sign in to the proxy</h1>'],
  [502, 'text/html', '<h1>Bad gateway</h1>'],
])("B4: a portal's or proxy's %d %s counts as no reply", async (status, contentType, body) => {
  const { api, link } = await apiBehind(status, contentType, body);
  await expect(api.getAccount()).rejects.toBeInstanceOf(Unreachable);
  await expect(
    api.uploadPhoto({ uri: 'data:image/jpeg;base64,AAAA', sizeBytes: 3 }),
  ).rejects.toBeInstanceOf(Unreachable);
  expect(link.onReply).not.toHaveBeenCalled();
  expect(link.renewToken).not.toHaveBeenCalled();
});

describeContract('refreshing', (open) => {
  test('B2: ten parallel 401s share one refresh', async () => {
    const world = await open();
    const { api } = await world.signIn('inspector');
    const refresh = vi.spyOn(api, 'refresh');
    world.expireAccessTokens();
    await Promise.all(Array.from({ length: 10 }, () => api.getAccount()));
    expect(refresh).toHaveBeenCalledTimes(1);
  });
});

test('a stored tile is not fetched again until it changes, and a changed copy is never vouched for', async () => {
  const server = await startTestServer();
  const org = await server.organization();
  await org.seedDefects({});
  const api = connectHttpApi(server.url, linkWith(org.inspector.token!));
  const files = new Map<string, string>();
  const store = tileStoreIn({
    readText: async (name) => files.get(name) ?? null,
    writeText: async (name, text) => void files.set(name, text),
  } as FileFolder);
  const tile = tileAt(TOWN_CENTRE, 15);
  await store.write('tile', { savedAt: 1, content: await api.getDefectTile(tile) });
  const held = (await store.read<DefectTile>('tile'))!.content;

  expect(await api.getDefectTile(tile, { held })).toBe(held);
  expect((await api.getDefectTile(tile, { held: { ...held, pins: [] } })).pins).toHaveLength(1);
  await org.seedDefects({});
  expect((await api.getDefectTile(tile, { held })).pins).toHaveLength(2);
});
