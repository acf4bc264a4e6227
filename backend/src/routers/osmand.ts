import { ingestReplySchema, problem } from '@road-inspect/domain';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { holderOfApiKey } from '../application/accounts/callers';
import { ingestTrackerReport, reportOfJson, reportOfParameters } from '../application/fleet/osmand';
import type { Services } from '../application/services';

const MAX_REPORT_BYTES = 16 * 1024;

/** Tracker apps can be given an address but no header, so the API key is part of the path. */
export async function registerOsmAndRoute(app: FastifyInstance, services: Services): Promise<void> {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  app.route<{ Params: { key: string } }>({
    method: ['GET', 'POST'],
    url: '/ingest/osmand/:key',
    bodyLimit: MAX_REPORT_BYTES,
    schema: {
      summary: 'One position from a GPS tracker app, in the OsmAnd protocol',
      tags: ['ingest'],
      params: z.object({ key: z.string() }),
      response: { 200: ingestReplySchema },
    },
    async handler({ params, url, body = '' }) {
      const { orgId, vehicleId } = await holderOfApiKey(services, params.key);
      // An address ends up in logs and on lost phones, so its key must be able to do little.
      if (!vehicleId)
        throw problem(
          'forbidden',
          'This address takes only a key made with "key add NAME --vehicle VEHICLE"',
        );
      const query = url.split('?')[1] ?? '';
      const report =
        typeof body === 'string'
          ? reportOfParameters(new URLSearchParams(`${query}&${body}`), services.now())
          : reportOfJson(body, services.now());
      return ingestTrackerReport(services, { orgId, vehicleId }, report);
    },
  });
}
