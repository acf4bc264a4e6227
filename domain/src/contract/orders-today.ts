import { z } from 'zod';
import { backlogTotalsSchema } from './planning';
import { workOrderSchema } from './work-order';
import { teamMemberSchema, teamSchema } from './work-orders';

/** How many there are, and the first few, with one order for a whole job. */
const orderDigestSchema = z.object({ count: z.int(), items: z.array(workOrderSchema) });
export type OrderDigest = z.infer<typeof orderDigestSchema>;

/** Operations' figures cover the whole organization, and an engineer's their own team. */
export const ordersTodaySchema = z.object({
  /** The caller's open orders that are overdue or due within a week. */
  mineDue: orderDigestSchema,
  mineOpenCount: z.int(),
  overdue: orderDigestSchema.nullable(),
  backlog: backlogTotalsSchema.nullable(),
  /** The members of the caller's own team. */
  teamLoad: z.array(teamMemberSchema).nullable(),
  /** The caller's own comes first. */
  teams: z.array(teamSchema).nullable(),
  /** Open orders that need an assignee, urgent ones first. */
  unassigned: orderDigestSchema.nullable(),
  /** Open urgent orders that have someone to do them. */
  urgent: orderDigestSchema.nullable(),
});
export type OrdersToday = z.infer<typeof ordersTodaySchema>;
