import fastifyStatic from '@fastify/static';
import { problem } from '@road-inspect/domain';
import type { FastifyInstance } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}\b/;

/** Serves the browser build. Any path that is not a file or under `/api` is one of the app's screens. */
export async function registerWebApp(
  app: FastifyInstance,
  folder: string | undefined,
): Promise<void> {
  if (folder) {
    await app.register(fastifyStatic, { root: folder, preCompressed: true, cacheControl: false });
    app.addHook('onSend', async (request, reply) => {
      if (request.url.startsWith('/api/')) return;
      const isHashedFile = reply.statusCode === 200 && CONTENT_HASH.test(request.url);
      reply.header(
        'cache-control',
        isHashedFile ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/api\/|^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!folder || !isScreen) throw problem('not_found');
    return reply.sendFile('index.html');
  });
}
