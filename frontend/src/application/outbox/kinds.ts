import {
  defectReportSchema,
  defectUpdateSchema,
  idSchema,
  newInspectionSchema,
  newMilestoneSchema,
  type InputOf,
  type OutputOf,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Api } from '@/src/api/api';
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
  /** Items that give the same answer are sent in the order in which they were saved. */
  sequenceOf?(payload: PayloadOf<Kind>): string;
}

export const UPLOAD_KINDS: { [Kind in UploadKind]: KindRules<Kind> } = {
  defect: {
    schema: z.object(defectReportSchema.shape).omit({ photoKeys: true }),
    minPhotos: 1,
    send: (api, payload, photoKeys) => api.createDefect({ ...payload, photoKeys }),
    onSent: (session, defect) => defectRecords(session).accept([defect]),
  },
  defect_update: {
    schema: z
      .object(defectUpdateSchema.shape)
      .omit({ photoKeys: true })
      .extend({ defectId: idSchema }),
    minPhotos: 0,
    send: (api, payload, photoKeys) => api.addDefectUpdate({ ...payload, photoKeys }),
    onSent: (session, defect) => defectRecords(session).accept([defect]),
    sequenceOf: ({ defectId }) => defectId,
  },
  inspection: {
    schema: z.object(newInspectionSchema.shape).omit({ photoKeys: true }),
    minPhotos: 1,
    send: (api, payload, photoKeys) => api.createInspection({ ...payload, photoKeys }),
    onSent: (session, inspection) => inspectionRecords(session).accept([inspection]),
  },
  milestone: {
    schema: z
      .object(newMilestoneSchema.shape)
      .omit({ photoKeys: true })
      .extend({ workOrderId: idSchema }),
    minPhotos: 0,
    send: (api, payload, photoKeys) => api.addMilestone({ ...payload, photoKeys }),
    onSent(session, { workOrder, ...milestone }) {
      session.queryClient.setQueryData(timelineKey(workOrder.id), (held) =>
        mergeTimelines(held, [milestone]),
      );
      orderRecords(session).accept([workOrder]);
    },
    sequenceOf: ({ workOrderId }) => workOrderId,
  },
};

export function isUploadKind(value: unknown): value is UploadKind {
  return typeof value === 'string' && Object.hasOwn(UPLOAD_KINDS, value);
}
