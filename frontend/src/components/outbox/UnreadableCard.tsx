import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnreadableWork } from '@/src/application/outbox/stored-work';
import { AppText, Button, Card, IconDisc, Row } from '../ui';
import { LocalThumbnails } from './LocalThumbnails';

export function UnreadableCard({ work }: { work: UnreadableWork }): ReactNode {
  const { t } = useTranslation();
  const [isTextShown, setTextShown] = useState(false);
  return (
    <Card padding="row" edge="warning" style={{ gap: 12 }} testID="outbox-unreadable">
      <Row gap={12}>
        <IconDisc name="archive" tone="warning" />
        <AppText variant="strong">{t('outbox.unreadable.title')}</AppText>
      </Row>
      <AppText variant="small" tone="secondary">
        {t('outbox.unreadable.hint')}
      </AppText>
      <LocalThumbnails names={work.localPhotoPaths} />
      {isTextShown ? (
        <AppText variant="caption" tone="muted" selectable>
          {work.text}
        </AppText>
      ) : (
        work.text !== '' && (
          <Button
            compact
            kind="tinted"
            label={t('outbox.unreadable.show')}
            onPress={() => setTextShown(true)}
            testID="outbox-show-text"
          />
        )
      )}
    </Card>
  );
}
