import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { newsOf } from '@/src/application/news/news';
import { MAX_ATTEMPTS } from '@/src/application/outbox/outbox-state';
import type { PendingUpload } from '@/src/application/outbox/stored-work';
import { useConfirmedDiscard } from '@/src/hooks/outbox/use-confirmed-discard';
import { useFieldWork, useUploadStatus } from '@/src/hooks/outbox/use-field-work';
import { useSession } from '@/src/hooks/use-session';
import { AppText, Card } from '../ui';
import { FailureRemedy } from './FailureRemedy';
import { useCardWords } from './kind-cards';
import { UploadProgress } from './UploadProgress';
import { WorkHeading } from './WorkHeading';

export function UploadCard({ upload }: { upload: PendingUpload }): ReactNode {
  const { t } = useTranslation();
  const { outbox } = useFieldWork();
  const confirmDiscard = useConfirmedDiscard();
  const status = useUploadStatus(upload.id);
  const { note, ...heading } = useCardWords(upload);

  const name = heading.title ?? t(`outbox.kind.${upload.kind}`);
  const session = useSession();

  function discard(): Promise<void> {
    const asked = outbox.whereaboutsOf(upload.id);
    return confirmDiscard(asked === 'unsent' ? 'upload' : 'maybeSent', async () => {
      // Sending goes on while the question is open.
      const whereabouts = outbox.whereaboutsOf(upload.id);
      await outbox.discard(upload.id);
      if (whereabouts !== 'unsent')
        void newsOf(session).tell({
          id: upload.id,
          message: `${name}: ${t(`outbox.discarded.${whereabouts}`)}`,
        });
    });
  }

  return (
    <Card
      padding="row"
      edge={upload.failure ? 'danger' : undefined}
      style={{ gap: 12 }}
      testID="outbox-item"
    >
      <WorkHeading work={upload} {...heading} onDiscard={() => void discard()} />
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
