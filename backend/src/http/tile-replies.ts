import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

const NOT_MODIFIED = 304;
const GZIPPED_BYTES_KEPT = 16 * 1024 * 1024;
const SMALLEST_WORTH_GZIP = 1024;

/** A tile that is kept in memory is checked and written out once. */
const encodedTiles = new WeakMap<object, { json: string; etag: string }>();

const gzippedByEtag = new LRUCache<string, Buffer, string>({
  maxSize: GZIPPED_BYTES_KEPT,
  sizeCalculation: ({ length }) => length,
  ignoreFetchAbort: true,
  fetchMethod: (_etag, _stale, { context: json }) => promisify(gzip)(json),
});

/**
 * Sends a tile with an ETag, or 304 to a phone that holds it. The app keeps tiles itself, and
 * clears them at sign-out, so they stay out of HTTP caches.
 */
export async function sendTile(
  { headers }: FastifyRequest,
  reply: FastifyReply,
  tile: object,
): Promise<FastifyReply> {
  let encoded = encodedTiles.get(tile);
  if (!encoded) {
    const json = reply.serialize(tile) as string;
    encodedTiles.set(tile, (encoded = { json, etag: `W/"${hash('sha1', json, 'base64url')}"` }));
  }
  const { json, etag } = encoded;
  reply.header('etag', etag);
  if (headers['if-none-match'] === etag) {
    // The security headers guard a body, and would be most of this reply.
    for (const name of reply.raw.getHeaderNames()) reply.raw.removeHeader(name);
    return reply.status(NOT_MODIFIED).send();
  }
  reply.type('application/json');
  if (json.length < SMALLEST_WORTH_GZIP || !headers['accept-encoding']?.includes('gzip'))
    return reply.send(json);
  return reply
    .header('content-encoding', 'gzip')
    .send(await gzippedByEtag.forceFetch(etag, { context: json }));
}
