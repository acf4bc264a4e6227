import type { FastifyRequest, FastifyServerOptions } from 'fastify';

const MAX_UNWRITTEN_BYTES = 8 * 1024 * 1024;

// Query strings hold URL signatures and search text, and a tracker's path holds its API key,
// so both stay out of the log.
function describeRequest({ method, url, ip }: FastifyRequest): Record<string, string | undefined> {
  return { method, url: url.split('?')[0]?.replace(/rik_[\w-]+/g, ':key'), remoteAddress: ip };
}

function ignore(): void {}

/** Drops the lines that cannot be written. The logger's own stream would retry a full disk for ever. */
export function logOptions(level: string): FastifyServerOptions['logger'] {
  const { stdout } = process;
  stdout.off('error', ignore).on('error', ignore);
  const write = (line: string): void => {
    if (stdout.writableLength < MAX_UNWRITTEN_BYTES) stdout.write(line);
  };
  return { level, serializers: { req: describeRequest }, stream: { write } };
}
