import { existsSync } from 'node:fs';
import { join } from 'node:path';
import send from '@fastify/send';
import { problem } from '@road-inspect/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

const CONTENT_HASH = /[.-][0-9a-f]{32}\b/;
const FILE_EXTENSION = /\.\w+$/;

/** The build keeps these copies beside each large text file. The smaller comes first. */
const COPIES = [
  { encoding: 'br', suffix: '.br' },
  { encoding: 'gzip', suffix: '.gz' },
];

async function sendFile(
  folder: string,
  path: string,
  { raw, headers }: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const accepted = (headers['accept-encoding'] ?? '').split(/[,;] */);
  const copy = COPIES.find(
    ({ encoding, suffix }) =>
      accepted.includes(encoding) && existsSync(join(folder, path + suffix)),
  );
  const file = await send(raw, path + (copy?.suffix ?? ''), {
    root: folder,
    cacheControl: false,
  });
  if (file.type !== 'file') throw problem('not_found');
  reply.status(file.statusCode).headers(file.headers).header('vary', 'accept-encoding');
  if (copy) reply.header('content-encoding', copy.encoding).type(send.mime.getType(path) ?? '');
  return reply
    .header(
      'cache-control',
      CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    )
    .send(file.stream);
}

/** Serves the browser build. Any path that is not a file or under `/api` is one of the app's screens. */
export function registerWebApp(app: FastifyInstance, folder: string | undefined): void {
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    if (!folder || !['GET', 'HEAD'].includes(request.method) || path.startsWith('/api/'))
      throw problem('not_found');
    return sendFile(folder, FILE_EXTENSION.test(path) ? path : '/index.html', request, reply);
  });
}
