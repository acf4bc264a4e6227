import { z } from 'zod';
import { assetsTodaySchema } from './assets';
import { coverageTodaySchema } from './coverage';
import { findingsTodaySchema } from './defect-endpoints';
import type { EndpointTable } from './endpoint';
import { latSchema, lngSchema, timestampSchema } from './fields';
import { fleetTodaySchema } from './fleet';
import { ordersTodaySchema } from './orders-today';

/** A section is null for a role that has no use for it. */
const todaySchema = z.object({
  asOf: timestampSchema,
  findings: findingsTodaySchema.nullable(),
  coverage: coverageTodaySchema.nullable(),
  fleet: fleetTodaySchema.nullable(),
  orders: ordersTodaySchema,
  assets: assetsTodaySchema,
});
export type Today = z.infer<typeof todaySchema>;

export const todayEndpoints = {
  getToday: {
    method: 'GET',
    path: '/today',
    summary: "What needs the caller's attention, by role and, when given, by position",
    access: 'view',
    query: z.object({ lat: latSchema.optional(), lng: lngSchema.optional() }),
    response: todaySchema,
  },
} as const satisfies EndpointTable;
