import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import {
  byIdSchema,
  idSchema,
  latSchema,
  lngSchema,
  pageOf,
  pageQuerySchema,
  timestampSchema,
} from './fields';

/** Keeps a request well under the limit on its size. A longer patrol is sent in parts. */
export const MAX_PATROL_FIXES = 10_000;

export const newPatrolSchema = z.object({
  id: idSchema,
  /** Each is a longitude, a latitude and a time in epoch milliseconds. */
  fixes: z.array(z.tuple([lngSchema, latSchema, z.int()])).max(MAX_PATROL_FIXES),
});
export type NewPatrol = z.infer<typeof newPatrolSchema>;
export type PatrolFix = NewPatrol['fixes'][number];

/** All that one vehicle or person travelled of a street on one day. */
const passSchema = z.object({
  /** When they were last on it that day. */
  passedAt: timestampSchema,
  by: z.enum(['camera', 'patrol']),
  name: z.string(),
  lengthM: z.number(),
});
export type Pass = z.infer<typeof passSchema>;

/** Lengths of road, in metres. */
export const coverageSchema = z.object({
  networkM: z.number(),
  seenIn30DaysM: z.number(),
  seenTodayM: z.number(),
  /** Not surveyed within the interval for its class, or ever. */
  overdueM: z.number(),
});
export type Coverage = z.infer<typeof coverageSchema>;

const dueStreetSchema = z.object({
  id: idSchema,
  name: z.string(),
  nearName: z.string().nullable(),
  lastSurveyedAt: timestampSchema.nullable(),
  /** To its nearest overdue road. Null when the caller gave no position. */
  distanceM: z.number().nullable(),
});
export type DueStreet = z.infer<typeof dueStreetSchema>;

export const coverageTodaySchema = coverageSchema.extend({
  /** The nearest first, or with no position, the most important. */
  dueStreets: z.array(dueStreetSchema),
  /** The camera vehicles that drove furthest today. Empty for roles that do not monitor the fleet. */
  vehicles: z.array(z.object({ id: idSchema, name: z.string(), lengthM: z.number() })),
});
export type CoverageToday = z.infer<typeof coverageTodaySchema>;

export const coverageEndpoints = {
  createPatrol: {
    method: 'POST',
    path: '/patrols',
    summary: "Takes a patrol's track, which is matched to the roads within seconds. Safe to repeat",
    access: 'patrol',
    body: newPatrolSchema,
    response: byIdSchema,
  },
  listPasses: {
    method: 'GET',
    path: '/streets/:id/passes',
    summary: 'Who or what travelled along a street on each day, newest first',
    access: 'view',
    params: byIdSchema,
    query: pageQuerySchema,
    response: pageOf(passSchema),
  },
} as const satisfies EndpointTable;
