import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LikelyDuplicate } from '@/src/application/defects/find-open-defects';
import { useUploadStatus } from '@/src/hooks/outbox/use-field-work';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { AppText, Button, Card, Column, Icon, Row, Thumbnail, Touchable } from '../ui';

/** Sits beside the Save button, where it cannot be scrolled past. Opening it leaves the draft as it is. */
export function DuplicateWarning({
  duplicate,
  onSame,
}: {
  duplicate: LikelyDuplicate;
  onSame: ((id: string) => void) | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { id, type, photo, lastSeenAt, awayM } = duplicate;
  const isUnsent = useUploadStatus(id) !== null;
  const facts = [
    t(`terms.defectType.${type}`),
    format.distance(awayM),
    lastSeenAt && format.ago(lastSeenAt, now),
  ];
  return (
    <Card padding="row" edge="warning" style={{ padding: 10, gap: 10 }}>
      <Touchable onPress={() => router.push(`/defects/${id}`)} testID="duplicate-warning">
        <Row gap={12} aria-live="polite">
          <Thumbnail photo={photo} size={56} testID="duplicate-photo" />
          <Column fill gap={2}>
            <AppText variant="label" tone="warning">
              {t('capture.duplicate.title')}
            </AppText>
            <AppText variant="small" tone="secondary">
              {facts.filter(Boolean).join(' · ')}
            </AppText>
          </Column>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Touchable>
      {!isUnsent && (
        <Button
          compact
          kind="tinted"
          tone="warning"
          icon="check"
          label={t('defects.twin.thisOne')}
          disabled={!onSame}
          onPress={() => onSame?.(id)}
          style={{ alignSelf: 'stretch' }}
          testID="duplicate-this-one"
        />
      )}
    </Card>
  );
}
