import { problem } from '@road-inspect/domain';
import type { FastifyInstance } from 'fastify';
import { isJsonWithin } from '../adapters/json-size';

/** A full ingest batch has about a fifth of these values. */
const BODY_LIMITS = { depth: 32, containers: 100_000, values: 500_000 };

export function registerJsonParser(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      if (isJsonWithin(body, BODY_LIMITS)) void parse(request, body.toString(), done);
      else
        done(
          problem(
            'too_large',
            'JSON may be 32 levels deep, with 100,000 objects and arrays and 500,000 values',
          ),
        );
    },
  );
}
