import { LIMITS, problem, uploadedMediaSchema, type scanEndpoints } from '@road-inspect/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { KeyHolder } from '../application/accounts/callers';
import { storeMesh } from '../application/scans/meshes';
import { ingestScans } from '../application/scans/scan-ingest';
import { loadScan } from '../application/scans/scan-records';
import type { Services } from '../application/services';
import { authorize } from '../http/authorize';
import type { Handlers } from './handler';

export const scanHandlers: Handlers<typeof scanEndpoints> = {
  getScan: (services, caller, { id }) => loadScan(services, caller, id),
  ingestScans: async (services, { orgId }, { items }) => ({
    results: await ingestScans(services, orgId, items),
  }),
};

export async function registerMeshUpload(app: FastifyInstance, services: Services): Promise<void> {
  const holders = new WeakMap<FastifyRequest, KeyHolder>();
  // The bytes decide what a file is, whatever content type the scanner's HTTP client gives it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.post(
    '/ingest/meshes',
    {
      bodyLimit: LIMITS.meshBytes,
      schema: {
        operationId: 'uploadMesh',
        summary: 'Upload a GLB mesh of up to 50 MB as the request body',
        tags: ['ingest'],
        security: [{ apiKey: [] }],
        consumes: ['model/gltf-binary'],
        response: { 200: uploadedMediaSchema },
      },
      onRequest: async (request) => {
        holders.set(request, (await authorize(services, request, 'api_key')) as KeyHolder);
      },
    },
    async (request) => {
      const holder = holders.get(request);
      if (!holder || !(request.body instanceof Buffer)) throw problem('invalid_mesh');
      return { key: await storeMesh(services, holder.orgId, request.body) };
    },
  );
}
