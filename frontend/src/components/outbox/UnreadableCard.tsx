import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnreadableWork } from '@/src/application/outbox/stored-work';
import { useConfirmedDiscard } from '@/src/hooks/outbox/use-confirmed-discard';
import { useFieldWork } from '@/src/hooks/outbox/use-field-work';
import { AppText, Button, Card, Column, IconButton, IconDisc, Row } from '../ui';
import { LocalThumbnails } from './LocalThumbnails';

export function UnreadableCard({ work }: { work: UnreadableWork }): ReactNode {
  const { t } = useTranslation();
  const fieldWork = useFieldWork();
  const confirmDiscard = useConfirmedDiscard();
  const title = t('outbox.unreadable.title');
  const [isTextShown, setTextShown] = useState(false);
  return (
    <Card padding="row" edge="warning" style={{ gap: 12 }} testID="outbox-unreadable">
      <Row gap={12}>
        <IconDisc name="archive" tone="warning" />
        <Column fill>
          <AppText variant="strong">{title}</AppText>
        </Column>
        <IconButton
          kind="bare"
          icon="trash-2"
          label={`${t('outbox.discard')}: ${title}`}
          onPress={() => void confirmDiscard('upload', () => fieldWork.discardUnreadable(work))}
          testID="outbox-discard"
        />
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
