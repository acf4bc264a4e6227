import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import multipart from '@fastify/multipart';
import { LIMITS, mediaKeySchema, problem, uploadedMediaSchema } from '@road-inspect/domain';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { withoutMetadata } from '../adapters/media/jpeg-metadata';
import { storePhoto } from '../application/media/photos';
import type { Services } from '../application/services';
import { authorizeUserOrKey } from '../http/authorize';

const CONTENT_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.glb': 'model/gltf-binary',
  '.pdf': 'application/pdf',
};

export async function registerMediaRoutes(app: FastifyInstance, services: Services): Promise<void> {
  // One byte over, so that a file cut off at the parser's limit is still seen to be too large.
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes + 1, files: 1, fields: 10 },
  });
  const typed = app.withTypeProvider<ZodTypeProvider>();

  typed.post(
    '/media',
    {
      schema: {
        operationId: 'uploadPhoto',
        summary: 'Upload a JPEG as the multipart field "file", with an access token or an API key',
        security: [{ accessToken: [] }, { apiKey: [] }],
        consumes: ['multipart/form-data'],
        response: { 200: uploadedMediaSchema },
      },
    },
    async (request) => {
      const { orgId } = await authorizeUserOrKey(services, request);
      let content: Buffer | undefined;
      try {
        const part = await request.file();
        content = part?.fieldname === 'file' ? await part.toBuffer() : undefined;
      } catch (error) {
        if (error instanceof app.multipartErrors.RequestFileTooLargeError) {
          throw problem('too_large', 'A photo may be at most 15 MB');
        }
      }
      if (!content) throw problem('invalid_input', 'Send the photo as the multipart field "file"');
      return { key: await storePhoto(services, orgId, content) };
    },
  );

  typed.get(
    '/media/:orgId/:file',
    {
      compress: false,
      schema: {
        operationId: 'downloadMedia',
        summary: 'A photo, thumbnail, mesh or PDF, by the signed URL that its record gives',
        params: z.object({ orgId: z.string(), file: z.string() }),
        querystring: z.object({
          expires: z.string().default(''),
          signature: z.string().default(''),
        }),
      },
    },
    async ({ params, query }, reply) => {
      const key = `${params.orgId}/${params.file}`;
      const isSigned =
        mediaKeySchema.safeParse(key).success &&
        services.urls.accepts(key, Number(query.expires), query.signature);
      if (!isSigned) throw problem('link_expired');
      const path = services.media.pathOf(key);
      const file = await stat(path).catch(() => null);
      if (!file) throw problem('not_found');
      reply
        .header('content-type', CONTENT_TYPES[extname(key)])
        .header('cache-control', 'private, max-age=43200, immutable');
      // Release 1.0.0 stored small photos as they came.
      if (extname(key) === '.jpg') return reply.send(withoutMetadata(await readFile(path)));
      return reply.header('content-length', file.size).send(createReadStream(path));
    },
  );
}
