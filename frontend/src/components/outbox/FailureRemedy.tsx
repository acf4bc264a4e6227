import { Problem } from '@road-inspect/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UPLOAD_KINDS } from '@/src/application/outbox/kinds';
import type { PendingUpload, UploadFailure } from '@/src/application/outbox/stored-work';
import type { PhotoSource } from '@/src/application/photos/photo-ports';
import { useErrorText } from '@/src/hooks/use-error-text';
import { useFieldWork } from '@/src/hooks/outbox/use-field-work';
import { PhotoErrorNotice } from '../capture/PhotoErrorNotice';
import { AppText, Button, Column, ErrorNotice } from '../ui';

/** Why an item was not sent, and what can be done about that. */
export function FailureRemedy({
  upload,
  failure,
}: {
  upload: PendingUpload;
  failure: UploadFailure;
}): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const work = useFieldWork();
  const { id, kind, localPhotoPaths } = upload;
  const { reason, problem, photo } = failure;
  const mend = useMutation({
    async mutationFn(source: PhotoSource | null) {
      if (source) return work.retakePhoto(id, source);
      await work.outbox.replaceFaultyPhoto(id, []);
      return null;
    },
  });
  const cause = t(`outbox.failure.${reason}`, {
    position: localPhotoPaths.indexOf(photo ?? '') + 1,
  });
  const canGoWithout = localPhotoPaths.length > UPLOAD_KINDS[kind].minPhotos;

  return (
    <Column>
      <AppText variant="small" tone="danger" testID="outbox-reason">
        {problem ? `${cause} ${errorText(new Problem(problem.status, problem))}` : cause}
      </AppText>
      {photo !== null && (
        <>
          <Button
            kind="tinted"
            tone="action"
            icon="camera"
            label={t('outbox.retake')}
            disabled={mend.isPending}
            onPress={() => mend.mutate('camera')}
            testID="outbox-retake"
          />
          <Button
            kind="tinted"
            icon="image"
            label={t('outbox.chooseAnother')}
            disabled={mend.isPending}
            onPress={() => mend.mutate('library')}
          />
          {canGoWithout && (
            <Button
              kind="tinted"
              icon="upload-cloud"
              label={t('outbox.sendWithout')}
              disabled={mend.isPending}
              onPress={() => mend.mutate(null)}
              testID="outbox-send-without"
            />
          )}
          <PhotoErrorNotice trouble={mend.data ?? null} />
          <ErrorNotice error={mend.error} />
        </>
      )}
      {reason !== 'photo_missing' && (
        <Button
          kind="tinted"
          tone={photo === null ? 'action' : 'secondary'}
          icon="rotate-cw"
          label={t('outbox.retry')}
          onPress={() => void work.outbox.retry(id)}
          testID="outbox-retry"
        />
      )}
    </Column>
  );
}
