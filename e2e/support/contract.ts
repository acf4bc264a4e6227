import type { Role } from '@road-inspect/domain';
import { describe, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import type { LocalPhoto } from '@/src/api/api';
import { connectHttpApi } from '@/src/api/http-api';
import { FakeBackend } from '@/tests/fake/fake-backend';
import { memoryPhone } from '@/tests/support/memory-device';
import { testJpeg } from '../../backend/tests/support/photos';
import { startTestServer } from '../../backend/tests/support/test-server';

vi.stubGlobal('WebSocket', WebSocket);

function worldAround(connect: Parameters<typeof memoryPhone>[0], address?: string) {
  function newPhone() {
    const phone = memoryPhone(connect, address);
    onTestFinished(phone.kill);
    return phone;
  }
  return {
    newPhone,
    /** A session on a phone of its own. */
    signIn: (role: Role) => newPhone().signIn(role),
    async photo(seed = 0): Promise<LocalPhoto> {
      const content = await testJpeg(seed);
      return {
        uri: `data:image/jpeg;base64,${content.toString('base64')}`,
        sizeBytes: content.length,
      };
    },
  };
}

/** Figures are tested here alone, since the fake gives canned ones. */
export async function openReal() {
  const server = await startTestServer();
  const org = await server.organization();
  return {
    ...worldAround(connectHttpApi, server.url),
    real: { server, org },
    fake: undefined,
    expireAccessTokens: () => void (server.clock.offsetMs += 16 * 60_000),
  };
}

async function openFake() {
  const backend = new FakeBackend();
  return {
    ...worldAround(backend.connectApi),
    real: undefined,
    fake: backend,
    expireAccessTokens: () => backend.expireAccessTokens(),
  };
}

export type ContractWorld = Awaited<ReturnType<typeof openReal | typeof openFake>>;

/** Runs the same tests against the fake Api, and against axios and the real backend. */
export function describeContract(
  subject: string,
  defineTests: (open: () => Promise<ContractWorld>) => void,
) {
  describe(`${subject}, on the fake`, () => defineTests(openFake));
  describe(`${subject}, on the real backend`, () => defineTests(openReal));
}
