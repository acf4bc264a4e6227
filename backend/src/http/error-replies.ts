import { isProblem, problem, type Problem } from '@road-inspect/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDiskFullError } from '../adapters/disk-watch';

function asProblem(error: FastifyError): Problem {
  if (isProblem(error)) return error;
  if (isDiskFullError(error)) return problem('disk_full');
  if (error.validation) {
    const issues = error.validation.slice(0, 5).map(({ instancePath, message = 'Invalid' }) => {
      const field = instancePath.slice(1).replaceAll('/', '.');
      return field ? `${field}: ${message}` : message;
    });
    return problem('invalid_input', issues.join('; '));
  }
  const status = error.statusCode ?? 500;
  if (status === 404) return problem('not_found');
  if (status === 413) return problem('too_large');
  if (status === 415) return problem('unsupported_type');
  return status < 500 ? problem('invalid_input', error.message) : problem('internal');
}

export function replyWithProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asProblem(error);
  if (refusal.status >= 500) request.log.error(error);
  void reply.status(refusal.status).type('application/json').send(refusal.toBody());
}
