import { ENDPOINTS, isProblem, problem, type EndpointName, type User } from '@road-inspect/domain';
import type { Api, ApiCalls, ApiLink, SocketListener } from '@/src/api/api';
import { Unreachable } from '@/src/application/unreachable';
import type { FakeBackend, FakeSocket, Outage } from './fake-backend';
import type { CallName } from './script';

async function failDuring(outage: Outage, name: CallName): Promise<never> {
  if (outage === 'failing') throw problem('internal');
  // As long as the HTTP client waits.
  if (outage === 'hanging')
    await new Promise((resolve) => setTimeout(resolve, name === 'health' ? 8000 : 20_000));
  throw new Unreachable();
}

/** The `Api` of one phone, served by the fake. */
export function fakeApi(backend: FakeBackend, link: ApiLink): Api {
  async function call(
    name: CallName,
    input: unknown,
    serve: (user: User) => unknown,
    isRetry = false,
  ): Promise<unknown> {
    await Promise.resolve();
    const token =
      name !== 'uploadPhoto' && ENDPOINTS[name].access === 'public' ? null : link.accessToken();
    try {
      const replying = backend.outage
        ? failDuring(backend.outage, name)
        : backend.script.run(name, input, () =>
            serve(token === null ? backend.users.inspector : backend.userOfAccessToken(token)),
          );
      if (name !== 'uploadPhoto') link.onCall(replying);
      const reply = await replying;
      link.onReply(backend.now());
      return reply;
    } catch (error) {
      if (error instanceof Unreachable) link.onNoReply();
      if (!isProblem(error)) throw error;
      if (error.status >= 500) throw link.onServerError(error);
      link.onReply(backend.now());
      if (error.status === 401 && token !== null && !isRetry) {
        await link.renewToken(token);
        return call(name, input, serve, true);
      }
      link.onRefusal(error);
      throw error;
    }
  }

  function openEvents(accessToken: string, listener: SocketListener) {
    let socket: FakeSocket | undefined;
    let isClosed = false;
    void Promise.resolve().then(() => {
      if (isClosed || backend.outage === 'hanging') return;
      if (backend.outage) return listener.onClose();
      try {
        socket = { ...listener, user: backend.userOfAccessToken(accessToken), received: [] };
      } catch (error) {
        if (!isProblem(error)) throw error;
        return listener.onMessage({
          type: 'refused',
          status: error.status,
          problem: error.toBody(),
        });
      }
      backend.sockets.add(socket);
      listener.onMessage({ type: 'ready', serverTime: backend.now() });
    });
    return {
      send: (message: object) => void socket?.received.push(message),
      close() {
        isClosed = true;
        if (socket) backend.sockets.delete(socket);
      },
    };
  }

  const calls = (Object.keys(ENDPOINTS) as EndpointName[]).map((name) => [
    name,
    (input: never) => call(name, input, (user) => backend.callAs(user, name, input)),
  ]);
  return {
    ...(Object.fromEntries(calls) as ApiCalls),
    async uploadPhoto(photo, options) {
      const key = await call('uploadPhoto', photo, () => backend.storePhoto(photo.uri));
      options?.onProgress?.(1);
      return key as string;
    },
    openEvents,
    mediaUrl: (path) => (path.startsWith('/') ? `https://roads.test${path}` : path),
  };
}
