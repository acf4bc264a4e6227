import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ATTEMPTS } from '@/src/application/outbox/outbox-state';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { useAssetTypeName } from '@/src/hooks/map/use-asset-type-name';
import { useAsset } from '@/src/hooks/use-asset';
import { useConfirmedDiscard } from '@/src/hooks/use-confirmed-discard';
import { useFieldWork, useUploadStatus } from '@/src/hooks/use-field-work';
import { AppText, Card, SeverityBadge } from '../ui';
import { FailureRemedy } from './FailureRemedy';
import { UploadProgress } from './UploadProgress';
import { WorkHeading } from './WorkHeading';

function useWordsOf({ kind, payload }: PendingUpload): { title?: string; note?: string } {
  const { t } = useTranslation();
  const typeName = useAssetTypeName();
  const inspected = kind === 'inspection' ? payload : null;
  const { data: asset } = useAsset(
    inspected?.assetId ?? null,
    inspected && { lat: inspected.lat, lng: inspected.lng },
  );
  if (kind === 'defect')
    return { title: t(`terms.defectType.${payload.type}`), note: payload.note };
  if (kind === 'milestone')
    return {
      title: payload.status && t(`terms.orderStatus.${payload.status}`),
      note: payload.note,
    };
  const title = payload.assetId
    ? asset && (asset.name || typeName(asset.type))
    : t('capture.inspection.free');
  return {
    title,
    note: [t(`terms.inspectionResult.${payload.result}`), payload.notes]
      .filter(Boolean)
      .join(' · '),
  };
}

export function UploadCard({ upload }: { upload: PendingUpload }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useFieldWork();
  const confirmDiscard = useConfirmedDiscard();
  const status = useUploadStatus(upload.id);
  const { title, note } = useWordsOf(upload);

  return (
    <Card
      padding="row"
      edge={upload.failure ? 'danger' : undefined}
      style={{ gap: 12 }}
      testID="outbox-item"
    >
      <WorkHeading
        work={upload}
        title={title}
        leading={
          upload.kind === 'defect' ? (
            <SeverityBadge severity={upload.payload.severity} size={40} />
          ) : undefined
        }
        onDiscard={() => void confirmDiscard('upload', () => outbox.discard(upload.id))}
      />
      {/* In full once it has failed, so that the words can be copied before it is discarded. */}
      {note ? (
        <AppText
          variant="small"
          tone="secondary"
          selectable
          numberOfLines={upload.failure ? undefined : 2}
        >
          {note}
        </AppText>
      ) : null}
      <UploadProgress upload={upload} />
      {(status === 'retrying' || status === 'held') && (
        <AppText variant="small" tone="warning">
          {t(`outbox.${status}`, { attempt: upload.attempts, most: MAX_ATTEMPTS })}
        </AppText>
      )}
      {upload.failure && <FailureRemedy upload={upload} failure={upload.failure} />}
    </Card>
  );
}
