import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectHttpApi } from '@/src/api/http-api';
import { Unreachable } from '@/src/application/unreachable';
import { describeContract } from '../support/contract';

async function apiBehind(status: number, contentType: string, body: string) {
  const impostor = createServer((_request, response) =>
    response.writeHead(status, { 'content-type': contentType }).end(body),
  );
  await new Promise<void>((resolve) => impostor.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void impostor.close().closeAllConnections());
  const link = {
    accessToken: () => 'token',
    renewToken: vi.fn(),
    onRefusal: vi.fn(),
    onReply: vi.fn(),
    onNoReply: vi.fn(),
    onCall: vi.fn(),
    onServerError: (error: Error) => error,
  };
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
