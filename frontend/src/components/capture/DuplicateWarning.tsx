import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LikelyDuplicate } from '@/src/application/defects/find-open-defects';
import { useFormat } from '@/src/hooks/use-format';
import { useNow } from '@/src/hooks/use-now';
import { AppText, Card, Column, Icon, Row, Thumbnail } from '../ui';

/** Sits beside the Save button, where it cannot be scrolled past. Opening it leaves the draft as it is. */
export function DuplicateWarning({ duplicate }: { duplicate: LikelyDuplicate }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { id, type, photo, lastSeenAt, awayM } = duplicate;
  const facts = [
    t(`terms.defectType.${type}`),
    format.distance(awayM),
    lastSeenAt && format.ago(lastSeenAt, now),
  ];
  return (
    <Card
      padding="row"
      edge="warning"
      onPress={() => router.push(`/defects/${id}`)}
      style={{ padding: 10 }}
      testID="duplicate-warning"
    >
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
    </Card>
  );
}
