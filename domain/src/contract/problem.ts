import { z } from 'zod';

/** Every error that the API answers with: its HTTP status and its default message. */
export const PROBLEMS = {
  invalid_input: [400, 'The request is not valid'],
  invalid_photo: [400, 'The file is not a complete JPEG photo'],
  invalid_mesh: [400, 'The file is not a GLB mesh'],
  unknown_media: [400, 'A photo was not uploaded by this organization'],
  wrong_current_password: [400, 'The current password is wrong'],
  not_in_team: [400, "The assignee is not an active member of the order's team"],
  wrong_credentials: [401, 'Wrong email or password'],
  unauthenticated: [401, 'Sign in again'],
  invalid_api_key: [401, 'The API key is missing, unknown or revoked'],
  account_suspended: [403, 'Your account is suspended'],
  access_ended: [403, "Your organization's access has ended"],
  forbidden: [403, 'Your role may not do this'],
  link_expired: [403, 'This link has expired or was altered'],
  not_found: [404, 'Not found'],
  id_conflict: [409, 'This id already belongs to a record with other content'],
  already_decided: [409, 'Someone has already decided on this finding'],
  undo_expired: [
    409,
    'Only your own decision can be undone, for 30 seconds and before any work order',
  ],
  open_order_exists: [409, 'This defect already has an open work order'],
  defect_not_validated: [409, 'Only a validated defect can have a work order'],
  not_allowed_now: [409, 'The record is not in a state that allows this'],
  too_large: [413, 'The request is too large'],
  unsupported_type: [415, 'This content type is not accepted here'],
  too_many_attempts: [429, 'Too many failed attempts. Try again in 15 minutes'],
  internal: [500, 'Something went wrong on the server'],
  busy: [503, 'The server is busy. Try again'],
  disk_full: [503, "The server's disk is full"],
} as const satisfies Record<string, readonly [number, string]>;

export type ProblemCode = keyof typeof PROBLEMS;

export const problemBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});
export type ProblemBody = z.infer<typeof problemBodySchema>;

/** An error reply. The code is a plain string, since a newer server may send one that is unknown here. */
export class Problem extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: Record<string, unknown> | undefined;

  constructor(status: number, body: ProblemBody) {
    super(body.message);
    this.name = 'Problem';
    this.status = status;
    this.code = body.code;
    this.details = body.details;
  }

  toBody(): ProblemBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function problem(
  code: ProblemCode,
  message?: string,
  details?: Record<string, unknown>,
): Problem {
  const [status, defaultMessage] = PROBLEMS[code];
  return new Problem(status, { code, message: message ?? defaultMessage, details });
}

export function isProblem(error: unknown, ...codes: ProblemCode[]): error is Problem {
  return (
    error instanceof Problem && (codes.length === 0 || codes.some((code) => code === error.code))
  );
}

/** One line that names each bad field and says what is wrong with it. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw problem('invalid_input', describeIssues(result.error));
  return result.data;
}
