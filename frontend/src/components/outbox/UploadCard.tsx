import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ATTEMPTS } from '@/src/application/outbox/outbox-state';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { useConfirmedDiscard } from '@/src/hooks/use-confirmed-discard';
import { useFieldWork, useUploadStatus } from '@/src/hooks/use-field-work';
import { AppText, Card, SeverityBadge } from '../ui';
import { FailureRemedy } from './FailureRemedy';
import { UploadProgress } from './UploadProgress';
import { WorkHeading } from './WorkHeading';

function wordsOf(
  { kind, payload }: PendingUpload,
  t: TFunction,
): { title: string | undefined; note: string | undefined } {
  if (kind === 'defect')
    return { title: t(`terms.defectType.${payload.type}`), note: payload.note };
  if (kind === 'inspection')
    return { title: t(`terms.inspectionResult.${payload.result}`), note: payload.notes };
  return { title: payload.status && t(`terms.orderStatus.${payload.status}`), note: payload.note };
}

export function UploadCard({ upload }: { upload: PendingUpload }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useFieldWork();
  const confirmDiscard = useConfirmedDiscard();
  const status = useUploadStatus(upload.id);
  const { title, note } = wordsOf(upload, t);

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
