import {
  defectReportSchema,
  idSchema,
  newInspectionSchema,
  newMilestoneSchema,
  type InputOf,
  type OutputOf,
} from '@road-inspect/domain';
import { z } from 'zod';
import type { Api } from '@/src/api/api';

/** The endpoint that each kind of queued work goes to. */
interface UploadEndpoints {
  defect: 'createDefect';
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
  /** Items that give the same answer are sent in the order in which they were saved. */
  sequenceOf?(payload: PayloadOf<Kind>): string;
}

export const UPLOAD_KINDS: { [Kind in UploadKind]: KindRules<Kind> } = {
  defect: {
    schema: z.object(defectReportSchema.shape).omit({ photoKeys: true }),
    minPhotos: 1,
    send: (api, payload, photoKeys) => api.createDefect({ ...payload, photoKeys }),
  },
  inspection: {
    schema: z.object(newInspectionSchema.shape).omit({ photoKeys: true }),
    minPhotos: 1,
    send: (api, payload, photoKeys) => api.createInspection({ ...payload, photoKeys }),
  },
  milestone: {
    schema: z
      .object(newMilestoneSchema.shape)
      .omit({ photoKeys: true })
      .extend({ workOrderId: idSchema }),
    minPhotos: 0,
    send: (api, payload, photoKeys) => api.addMilestone({ ...payload, photoKeys }),
    sequenceOf: ({ workOrderId }) => workOrderId,
  },
};

export function isUploadKind(value: unknown): value is UploadKind {
  return typeof value === 'string' && Object.hasOwn(UPLOAD_KINDS, value);
}
