import { z } from 'zod';
import { boundsSchema, roadGeometrySchema } from '../geo/geometry';
import { defectTypeSchema } from './defect';
import type { EndpointTable } from './endpoint';
import {
  byIdSchema,
  idSchema,
  latSchema,
  lngSchema,
  pageOf,
  pageQuerySchema,
  searchSchema,
  timestampSchema,
} from './fields';
import { roadConditionSchema } from './map';
import { networkQuerySchema, roadSchema } from './network';
import { workOrderSchema } from './work-order';

export const TREND_DAYS = 90;
export const STREET_RANKINGS = ['worst', 'worsening'] as const;
export type StreetRanking = (typeof STREET_RANKINGS)[number];

const streetSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Empty when its road has neither a name nor a route number. */
  name: z.string(),
  /** A cross street, given only where the name does not tell the street from every other. */
  nearName: z.string().nullable(),
  lengthM: z.number(),
  /** A point on it, about halfway along. */
  lat: latSchema,
  lng: lngSchema,
  bounds: boundsSchema,
  openBySeverity: roadSchema.shape.openBySeverity,
  /** Open defects now, less those open 90 days ago. */
  openChange: z.int(),
  condition: roadConditionSchema,
  /** The latest time since which 80% of its length has been surveyed. */
  lastSurveyedAt: timestampSchema.nullable(),
});
export type Street = z.infer<typeof streetSchema>;

const streetSectionSchema = streetSchema
  .pick({
    lat: true,
    lng: true,
    nearName: true,
    lengthM: true,
    openBySeverity: true,
    condition: true,
  })
  .extend({ geometry: roadGeometrySchema });
export type StreetSection = z.infer<typeof streetSectionSchema>;

const streetDetailSchema = streetSchema.extend({
  /** The most important among its roads. */
  roadClass: roadSchema.shape.roadClass,
  roads: z.array(
    roadSchema.pick({ id: true, roadClass: true, lengthM: true, lastSurveyedAt: true }),
  ),
  /** Pieces of about 200 m, from one end to the other. */
  sections: z.array(streetSectionSchema),
  /** The commonest first. */
  openByType: z.array(z.object({ type: defectTypeSchema, count: z.int() })),
  pendingCount: z.int(),
  /** Validated defects that have no open order. */
  backlogCount: z.int(),
  /** This month and the eleven before it, oldest first, as YYYY-MM in the organization's time zone. */
  months: z.array(z.object({ month: z.string(), found: z.int(), repaired: z.int() })),
  openOrderCount: z.int(),
  /** The twenty most urgent. */
  openOrders: z.array(
    workOrderSchema
      .pick({
        id: true,
        number: true,
        title: true,
        status: true,
        priority: true,
        dueDate: true,
      })
      .extend({ nearName: z.string().nullable() }),
  ),
  /** The commonest first. */
  assetsByType: z.array(z.object({ type: z.string(), count: z.int(), failedCount: z.int() })),
});
export type StreetDetail = z.infer<typeof streetDetailSchema>;

export const streetEndpoints = {
  listStreets: {
    method: 'GET',
    path: '/streets',
    summary: 'Whole streets by name or nearest first, with their open defects and condition',
    access: 'view',
    query: networkQuerySchema,
    response: pageOf(streetSchema),
  },
  rankStreets: {
    method: 'GET',
    path: '/streets/ranked',
    summary: 'Streets with open defects: the worst first, or those that worsened most in 90 days',
    access: 'view_dashboard',
    query: pageQuerySchema.extend({
      by: z.enum(STREET_RANKINGS).optional(),
      q: searchSchema.optional(),
    }),
    response: pageOf(streetSchema),
  },
  listStreetDetails: {
    method: 'GET',
    path: '/streets/details',
    summary: 'The details of every street that reaches into an area, for use offline',
    access: 'view',
    query: pageQuerySchema.extend({
      bounds: z.array(z.number().min(-360).max(360)).length(4).optional(),
    }),
    response: pageOf(streetDetailSchema),
  },
  getStreet: {
    method: 'GET',
    path: '/streets/:id',
    summary: "A street with its roads, sections, year's history, open orders and assets",
    access: 'view',
    params: byIdSchema,
    response: streetDetailSchema,
  },
} as const satisfies EndpointTable;
