import { z } from 'zod';
import { defectSchema } from './defect';
import {
  dateSchema,
  idSchema,
  latSchema,
  lngSchema,
  timestampSchema,
  versionSchema,
} from './fields';
import { photoSchema } from './media';
import { assetSchema } from './network';

export const ORDER_STATUSES = ['open', 'in_progress', 'on_hold', 'done', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export const orderStatusSchema = z.enum(ORDER_STATUSES);
export const OPEN_ORDER_STATUSES: readonly OrderStatus[] = ['open', 'in_progress', 'on_hold'];

export const PRIORITIES = ['low', 'medium', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];
export const prioritySchema = z.enum(PRIORITIES);

/** Enough of its defect for an order to be worked with no connection. */
const orderSiteSchema = defectSchema.pick({
  id: true,
  number: true,
  type: true,
  severity: true,
  lat: true,
  lng: true,
  roadName: true,
  streetId: true,
  nearName: true,
  note: true,
  photos: true,
  scanId: true,
});
export type OrderSite = z.infer<typeof orderSiteSchema>;

const orderAssetSchema = assetSchema.pick({
  id: true,
  type: true,
  name: true,
  externalId: true,
  lat: true,
  lng: true,
  roadName: true,
  streetId: true,
  nearName: true,
});
export type OrderAsset = z.infer<typeof orderAssetSchema>;

/** The position is a point on the street, near its middle. */
const orderStreetSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: latSchema,
  lng: lngSchema,
});

const orderJobSchema = z.object({ id: idSchema, name: z.string(), orderCount: z.int() });
export type OrderJob = z.infer<typeof orderJobSchema>;

export const workOrderSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  number: z.int(),
  title: z.string(),
  description: z.string(),
  defectId: idSchema.nullable(),
  defect: orderSiteSchema.nullable(),
  /** The asset that it was issued for, or that its defect was reported on. */
  assetId: idSchema.nullable(),
  asset: orderAssetSchema.nullable(),
  /** Only of an order for a whole street. */
  streetId: idSchema.nullable(),
  street: orderStreetSchema.nullable(),
  jobId: idSchema.nullable(),
  job: orderJobSchema.nullable(),
  priority: prioritySchema,
  dueDate: dateSchema.nullable(),
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  /** Open, and assigned to someone who is suspended or no longer in its team. */
  isStranded: z.boolean(),
  teamId: idSchema,
  teamName: z.string(),
  status: orderStatusSchema,
  createdBy: idSchema,
  createdByName: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
  /** The date of `closedAt` in the organization's time zone. */
  closedOn: dateSchema.nullable(),
  /** Grows by one with each milestone, and only then. */
  version: versionSchema,
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

const EDITED_FIELDS = ['title', 'description', 'priority', 'dueDate', 'team', 'assignee'] as const;

/** One field of an edit. A team or an assignee is given by name, as it was at the time. */
const orderEditSchema = z.object({
  field: z.enum(EDITED_FIELDS),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type OrderEdit = z.infer<typeof orderEditSchema>;

/** What can happen to an order while a milestone is on its way, and then stands. */
const OVERTAKING_CHANGES = ['closing', 'reopening', 'hold', 'handover'] as const;
export type OvertakingChange = (typeof OVERTAKING_CHANGES)[number];

export const milestoneSchema = z.object({
  id: idSchema,
  workOrderId: idSchema,
  /** The version that this milestone gave its order, and so its place in the timeline. */
  orderVersion: versionSchema,
  previousStatus: orderStatusSchema,
  status: orderStatusSchema,
  /** A change that its author had not seen, because of which this milestone moved nothing. */
  overtakenBy: z.enum(OVERTAKING_CHANGES).nullable(),
  /** The status that the author of an overtaken milestone meant to set. Null for a note alone. */
  intendedStatus: orderStatusSchema.nullable(),
  /** The team that the order left, if this edit handed it to another. */
  previousTeamId: idSchema.nullable(),
  /** True when overtaken by a closing or a reopening. */
  arrivedAfterClosing: z.boolean(),
  note: z.string(),
  photoKeys: z.array(z.string()),
  photos: z.array(photoSchema),
  edits: z.array(orderEditSchema),
  authorId: idSchema,
  authorName: z.string(),
  createdAt: timestampSchema,
});
export type Milestone = z.infer<typeof milestoneSchema>;
