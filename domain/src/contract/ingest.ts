import { z } from 'zod';
import { LIMITS } from '../limits';

/** Rows are validated one by one, so that a bad row is refused and the others are kept. */
export function ingestBatchOf(row: z.ZodType): z.ZodObject<{ items: z.ZodArray<z.ZodUnknown> }> {
  const { $schema: _dialect, ...rowShape } = z.toJSONSchema(row, {
    io: 'input',
    unrepresentable: 'any',
  });
  return z.object({ items: z.array(z.unknown().meta(rowShape)).max(LIMITS.ingestRows) });
}

/** One result for each row, in the order sent. */
export const ingestReplySchema = z.object({
  results: z.array(
    z.object({
      outcome: z.enum(['created', 'updated', 'duplicate', 'refused']),
      id: z.string().optional(),
      reason: z.string().optional(),
    }),
  ),
});
export type IngestReply = z.infer<typeof ingestReplySchema>;
export type IngestResult = IngestReply['results'][number];
