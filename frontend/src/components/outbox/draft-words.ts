import { defectTypeSchema, inspectionResultSchema } from '@road-inspect/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { StoredDraft } from '@/src/application/outbox/stored-work';
import { orderRecords } from '@/src/application/work-orders/order-records';
import { useAssetTypeName } from '@/src/hooks/assets/use-asset-type-name';
import { useRecord } from '@/src/hooks/use-records';
import type { CardWords } from './kind-cards';

const optional = <Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> =>
  schema.optional().catch(undefined);

/** Whichever of these the draft's form has, and its user has filled in. */
const tellingFieldsSchema = z
  .object({
    subject: optional(
      z
        .object({ name: z.string(), type: z.string(), roadName: z.string().nullable() })
        .or(z.literal('free')),
    ),
    name: optional(z.string()),
    type: optional(defectTypeSchema),
    result: optional(inspectionResultSchema),
    note: optional(z.string()),
    notes: optional(z.string()),
  })
  .partial()
  .catch({});

const ORDER_ROUTE = /^\/work-orders\/([^/]+)\//;

/** What tells a draft from others of its kind. */
export function useDraftWords({ href, fields }: StoredDraft): CardWords {
  const { t } = useTranslation();
  const typeName = useAssetTypeName();
  const { record: order } = useRecord(orderRecords, href.match(ORDER_ROUTE)?.[1] ?? null);
  const { subject, name, type, result, note, notes } = tellingFieldsSchema.parse(fields);
  const asset = subject === 'free' ? undefined : subject;
  const titles = [
    order && `${t('orders.numbered', { number: order.number })} · ${order.title}`,
    asset && (asset.name || typeName(asset.type)),
    subject === 'free' && t('capture.inspection.free'),
    name,
    type && t(`terms.defectType.${type}`),
  ];
  const road = asset?.roadName && !asset.name.includes(asset.roadName) && asset.roadName;
  const details = [road, result && t(`terms.inspectionResult.${result}`), note, notes];
  return { title: titles.find(Boolean) || undefined, note: details.filter(Boolean).join(' · ') };
}
