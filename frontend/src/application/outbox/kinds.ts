import {
  assetCorrectionSchema,
  defectReportSchema,
  defectUpdateSchema,
  idSchema,
  newAssetSchema,
  newInspectionSchema,
  newJobMilestoneSchema,
  newMilestoneSchema,
  newPatrolSchema,
  type InputOf,
  type OutputOf,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Api } from '@/src/api/api';
import { assetRecords } from '../assets/asset-records';
import { defectRecords } from '../defects/defect-records';
import { inspectionRecords } from '../inspections/inspection-records';
import type { Session } from '../session/session';
import { orderRecords, timelineKey } from '../work-orders/order-records';
import { mergeTimelines } from '../work-orders/timeline';

/** The endpoint that each kind of queued work goes to. */
interface UploadEndpoints {
  defect: 'createDefect';
  defect_update: 'addDefectUpdate';
  inspection: 'createInspection';
  milestone: 'addMilestone';
  job_milestone: 'addJobMilestone';
  patrol: 'createPatrol';
  asset: 'createAsset';
  asset_correction: 'correctAsset';
}

export type UploadKind = keyof UploadEndpoints;
type Payloads = { [Kind in UploadKind]: Omit<InputOf<UploadEndpoints[Kind]>, 'photoKeys'> };
type Records = { [Kind in UploadKind]: OutputOf<UploadEndpoints[Kind]> };
export type PayloadOf<Kind extends UploadKind> = Payloads[Kind];
export type RecordOf<Kind extends UploadKind> = Records[Kind];

interface KindRules<Kind extends UploadKind> {
  /** The body of the create call, without its photo keys. */
  schema: z.ZodType<PayloadOf<Kind>>;
  minPhotos: number;
  /** Must be safe to repeat: the same payload gives the same record. */
  send(api: Api, payload: PayloadOf<Kind>, photoKeys: string[]): Promise<RecordOf<Kind>>;
  /** Puts the server's record into the cache, without waiting for its event. */
  onSent(session: Session, record: RecordOf<Kind>): void;
  /** The records that it changes. Items that change one record go in the order in which they were saved. */
  changes?(payload: PayloadOf<Kind>): string[];
  /** A record that it refers to, whose own queued changes go first. */
  needs?(payload: PayloadOf<Kind>): string | null | undefined;
}

function acceptMilestones(session: Session, replies: OutputOf<'addMilestone'>[]): void {
  for (const { workOrder, ...milestone } of replies)
    session.queryClient.setQueryData(timelineKey(workOrder.id), (held) =>
      mergeTimelines(held, [milestone]),
    );
  orderRecords(session).accept(replies.map(({ workOrder }) => workOrder));
}

export const UPLOAD_KINDS: { [Kind in UploadKind]: KindRules<Kind> } = {
  defect: {
    schema: z.object(defectReportSchema.shape).omit({ photoKeys: true }),
    minPhotos: 1,
    send: (api, payload, photoKeys) => api.createDefect({ ...payload, photoKeys }),
    onSent: (session, defect) => defectRecords(session).accept([defect]),
    needs: ({ assetId, inspectionId }) => assetId ?? inspectionId,
  },
  defect_update: {
    schema: z
      .object(defectUpdateSchema.shape)
      .omit({ photoKeys: true })
      .extend({ defectId: idSchema }),
    minPhotos: 0,
    send: (api, payload, photoKeys) => api.addDefectUpdate({ ...payload, photoKeys }),
    onSent: (session, defect) => defectRecords(session).accept([defect]),
    changes: ({ defectId }) => [defectId],
  },
  patrol: {
    schema: newPatrolSchema,
    minPhotos: 0,
    send: (api, payload) => api.createPatrol(payload),
    // The server tells every phone to fetch again once it has matched the track.
    onSent: () => undefined,
  },
  inspection: {
    schema: z.object(newInspectionSchema.shape).omit({ photoKeys: true }),
    minPhotos: 1,
    send: (api, payload, photoKeys) => api.createInspection({ ...payload, photoKeys }),
    onSent: (session, inspection) => inspectionRecords(session).accept([inspection]),
    changes: ({ id }) => [id],
    needs: ({ assetId }) => assetId,
  },
  milestone: {
    schema: z
      .object(newMilestoneSchema.shape)
      .omit({ photoKeys: true })
      .extend({ workOrderId: idSchema }),
    minPhotos: 0,
    send: (api, payload, photoKeys) => api.addMilestone({ ...payload, photoKeys }),
    onSent: (session, reply) => acceptMilestones(session, [reply]),
    changes: ({ workOrderId }) => [workOrderId],
  },
  job_milestone: {
    schema: newJobMilestoneSchema.omit({ photoKeys: true }).extend({ jobId: idSchema }),
    minPhotos: 0,
    send: (api, payload, photoKeys) => api.addJobMilestone({ ...payload, photoKeys }),
    onSent: (session, { milestones }) => acceptMilestones(session, milestones),
    changes: ({ milestones }) => milestones.map(({ workOrderId }) => workOrderId),
  },
  asset: {
    schema: newAssetSchema,
    minPhotos: 0,
    send: (api, payload) => api.createAsset(payload),
    onSent: (session, asset) => assetRecords(session).accept([asset]),
    changes: ({ id }) => [id],
  },
  asset_correction: {
    schema: assetCorrectionSchema.extend({ assetId: idSchema }),
    minPhotos: 0,
    send: (api, payload) => api.correctAsset(payload),
    onSent: (session, asset) => assetRecords(session).accept([asset]),
    changes: ({ assetId }) => [assetId],
  },
};

export function isUploadKind(value: unknown): value is UploadKind {
  return typeof value === 'string' && Object.hasOwn(UPLOAD_KINDS, value);
}
